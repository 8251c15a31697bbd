import { createContext, useMemo, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { OverlayLayer, type OverlayContent } from './OverlayLayer';
import { ToastHost } from './Toast';

type OverlayHost = {
  /** Adds a layer on top, or updates the layer with this `id` in place. */
  setLayer(id: string, content: OverlayContent): void;
  removeLayer(id: string): void;
};

export const OverlayHostContext = createContext<OverlayHost | null>(null);

type OverlayProviderProps = { children: ReactNode };

/**
 * Draws dialogs, sheets and toasts as plain views above `children`. A native
 * Modal would hide toasts, and iOS drops one that opens while another closes.
 */
export const OverlayProvider = ({ children }: OverlayProviderProps) => {
  const [layers, setLayers] = useState(() => new Map<string, OverlayContent>());
  const isAnimated = !useReduceMotion();
  const insets = useSafeAreaInsets();

  const host = useMemo<OverlayHost>(
    () => ({
      setLayer: (id, content) =>
        setLayers(current => new Map(current).set(id, content)),
      removeLayer: id =>
        setLayers(
          current =>
            new Map([...current].filter(([layerId]) => layerId !== id)),
        ),
    }),
    [],
  );

  return (
    <OverlayHostContext value={host}>
      <View style={styles.root}>
        <View
          aria-hidden={layers.size > 0}
          collapsable={false}
          style={styles.root}
        >
          {children}
        </View>
        {/* Always mounted: it would miss a keyboard that is already open. */}
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.layers}
        >
          {layers.size > 0 && (
            <View style={styles.fill}>
              {[...layers].map(([id, content], index) => (
                <OverlayLayer
                  key={id}
                  {...content}
                  isCovered={index < layers.size - 1}
                  isAnimated={isAnimated}
                />
              ))}
            </View>
          )}
        </KeyboardAvoidingView>
        <ToastHost isAnimated={isAnimated} />
      </View>
    </OverlayHostContext>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  layers: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
