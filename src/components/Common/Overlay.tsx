import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
} from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import type { OverlayContent } from './OverlayLayer';
import { OverlayHostContext } from './OverlayProvider';

/**
 * Shows `children` in the OverlayProvider while mounted. They see the contexts
 * above that provider, and the navigation contexts of this position.
 */
export const Overlay = ({ children, ...content }: OverlayContent) => {
  const id = useId();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const host = useContext(OverlayHostContext);
  if (!host) throw new Error('Overlay must be inside an OverlayProvider.');

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => host.removeLayer(id);
  }, [host, id]);

  useLayoutEffect(() => {
    host.setLayer(id, {
      ...content,
      children: (
        <NavigationContext value={navigation}>
          <NavigationRouteContext value={route}>
            {children}
          </NavigationRouteContext>
        </NavigationContext>
      ),
    });
  });

  // BackHandler calls the newest listener first, so subscribe once, on mount.
  const closeOverlay = useEffectEvent(content.onClose);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        closeOverlay();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);

  return null;
};
