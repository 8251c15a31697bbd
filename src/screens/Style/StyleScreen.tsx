import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner, DiscardDialog, Screen } from '../../components/Common';
import { LogoCard } from '../../components/Logo/LogoCard';
import { ColorsCard } from '../../components/Style/ColorsCard';
import { LayoutCard } from '../../components/Style/LayoutCard';
import { PresetsCard } from '../../components/Style/PresetsCard';
import { StylePreview } from '../../components/Style/StylePreview';
import { WarningCard } from '../../components/Style/WarningCard';
import type { ColorKey } from '../../domain/style/colors';
import type { PreviewMode } from '../../domain/style/preview';
import { useAppSelector } from '../../hooks/useRedux';
import { useSessionHasPro } from '../../hooks/useSessionHasPro';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import type { ScreenProps } from '../../navigation/types';
import { selectIsOnline } from '../../redux/session/selectors';
import { SaveButton } from './SaveButton';
import { createStyles } from './StyleScreen.styles';
import { useStyleDraft } from './useStyleDraft';

const PREVIEW_MODES: Record<ColorKey, PreviewMode> = {
  fg: 'live',
  bg: 'live',
  warn: 'warning',
  overrun: 'overrun',
};

export const StyleScreen = ({ navigation }: ScreenProps<'Style'>) => {
  const styles = useStyles(createStyles);
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isOnline = useAppSelector(selectIsOnline);
  const { saved, draft, hasChanges, editDraft, saveDraft } = useStyleDraft();
  const [previewMode, setPreviewMode] = useState<PreviewMode>('live');
  const hasPro = useSessionHasPro();
  const isLandscape = width > height;
  const { warnAtMs, ...style } = draft;
  const openUpgrade = () => navigation.navigate('Upgrade');

  return (
    <Screen
      title="Style"
      subtitle={hasChanges ? 'Not saved yet' : 'How the stage looks'}
      onBack={navigation.goBack}
      circle={false}
      scroll={false}
      wide={isLandscape}
      contentStyle={isLandscape ? styles.columns : styles.rows}
      footer={
        !isOnline && (
          <Banner
            icon={WifiOff}
            title="Offline"
            message="Your changes stay here. Save when you’re reconnected."
          />
        )
      }
      headerRight={
        <SaveButton
          saved={saved}
          draft={draft}
          hasPro={hasPro}
          isOnline={isOnline}
          onSave={saveDraft}
          onUpgrade={openUpgrade}
        />
      }
    >
      <View style={isLandscape && styles.previewColumn}>
        <StylePreview
          draft={draft}
          mode={previewMode}
          onChangeMode={setPreviewMode}
        />
      </View>
      <ScrollView
        style={styles.list}
        contentContainerStyle={[
          styles.cards,
          { paddingBottom: insets.bottom + spacing.gutter },
        ]}
      >
        <LayoutCard style={style} onChange={editDraft} />
        <PresetsCard
          style={style}
          hasPro={hasPro}
          onChange={editDraft}
          onUpgrade={openUpgrade}
        />
        <ColorsCard
          colors={style}
          hasPro={hasPro}
          onChange={editDraft}
          onFocusColor={key => setPreviewMode(PREVIEW_MODES[key])}
        />
        <WarningCard
          warnAtMs={warnAtMs}
          onChange={newWarnAtMs => editDraft({ warnAtMs: newWarnAtMs })}
        />
        <LogoCard />
      </ScrollView>
      <DiscardDialog
        hasChanges={hasChanges}
        message="They haven’t been saved, so the stage keeps its current style."
      />
    </Screen>
  );
};
