import Hash from 'lucide-react-native/icons/hash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Theme } from '../../constants/theme';
import {
  COLOR_KEYS,
  COLOR_LABELS,
  getContrastWarning,
  parseHexColor,
  type ColorKey,
  type StageColors,
} from '../../domain/style/colors';
import { useStyles } from '../../hooks/useStyles';
import {
  AppText,
  Banner,
  Button,
  Card,
  TextPrompt,
  Touchable,
} from '../Common';
import { ColorDot } from './ColorDot';
import { ProChip } from './ProChip';
import { SwatchGrid } from './SwatchGrid';

type ColorsCardProps = {
  colors: StageColors;
  hasPro: boolean;
  onChange(colors: Partial<StageColors>): void;
  /** The user has turned to this color, so the preview should show it. */
  onFocusColor(key: ColorKey): void;
};

export const ColorsCard = ({
  colors,
  hasPro,
  onChange,
  onFocusColor,
}: ColorsCardProps) => {
  const styles = useStyles(createStyles);
  const [selectedKey, setSelectedKey] = useState<ColorKey>('fg');
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const contrastWarning = getContrastWarning(colors);

  const setColor = (color: string) => {
    onChange({ [selectedKey]: color });
    onFocusColor(selectedKey);
    setIsPromptOpen(false);
  };

  return (
    <Card overline="Colours" headerRight={!hasPro && <ProChip />}>
      <View role="tablist" aria-label="Colour to change" style={styles.tabs}>
        {COLOR_KEYS.map(key => (
          <Touchable
            key={key}
            role="tab"
            aria-label={`${COLOR_LABELS[key]} colour`}
            aria-selected={key === selectedKey}
            onPress={() => {
              setSelectedKey(key);
              onFocusColor(key);
            }}
            style={[styles.tab, key === selectedKey && styles.selectedTab]}
          >
            <ColorDot color={colors[key]} size={22} />
            <AppText
              variant="labelSmall"
              tone={key === selectedKey ? 'onPrimaryContainer' : 'text'}
              style={styles.tabLabel}
            >
              {COLOR_LABELS[key]}
            </AppText>
          </Touchable>
        ))}
      </View>
      <SwatchGrid
        colorKey={selectedKey}
        value={colors[selectedKey]}
        onChange={setColor}
      />
      <Button
        label={`Hex code: ${colors[selectedKey].slice(1).toUpperCase()}`}
        icon={Hash}
        variant="tertiary"
        size="compact"
        onPress={() => setIsPromptOpen(true)}
      />
      {contrastWarning !== null && (
        <Banner
          icon={TriangleAlert}
          title="These colours are too alike"
          message={contrastWarning}
        />
      )}
      {isPromptOpen && (
        <TextPrompt
          title={`${COLOR_LABELS[selectedKey]} colour`}
          label="Hex code"
          hint="Such as #FBBF24 or #FB2"
          confirmLabel="Use colour"
          autoCapitalize="characters"
          initialText={colors[selectedKey]}
          parse={parseHexColor}
          renderLeading={text => {
            const result = parseHexColor(text);
            const color = result.ok ? result.value : 'transparent';
            return <ColorDot color={color} size={24} />;
          }}
          onSubmit={setColor}
          onCancel={() => setIsPromptOpen(false)}
        />
      )}
    </Card>
  );
};

const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    tab: {
      flexGrow: 1,
      minWidth: '48%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      minHeight: sizes.touchTarget,
      paddingLeft: spacing.sm,
      borderRadius: radius.input,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    selectedTab: {
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
    tabLabel: { flexShrink: 1 },
  });
