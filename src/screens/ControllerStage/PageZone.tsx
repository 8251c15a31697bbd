import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  AppText,
  LIMITED_FONT_SCALE,
  Touchable,
} from '../../components/Common';
import { getLastPage, turnPage } from '../../domain/changes/pageChanges';
import { useChangeSession } from '../../hooks/useChangeSession';
import { useAppSelector } from '../../hooks/useRedux';
import { useSessionState } from '../../hooks/useSessionState';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { selectIsOnline } from '../../redux/session/selectors';
import { createStyles } from './ControllerStageScreen.styles';

type PageZoneProps = { step: 1 | -1; style: StyleProp<ViewStyle> };

/** Half of the screen is the touch target; the label only marks it. */
export const PageZone = ({ step, style }: PageZoneProps) => {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const changeSession = useChangeSession();
  const isOnline = useAppSelector(selectIsOnline);
  const isNext = step === 1;
  const isAtEnd = useSessionState(
    ({ page }) => page.current === (isNext ? getLastPage(page) : 1),
  );
  const isDisabled = isAtEnd || !isOnline;
  const label = isNext ? 'Next' : 'Prev';
  const tone = isDisabled ? 'textSecondary' : 'onPrimaryContainer';

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => changeSession(turnPage(step))}
      style={[
        styles.zone,
        isNext ? styles.nextZone : styles.previousZone,
        style,
      ]}
    >
      <View style={[styles.zoneLabel, isDisabled && styles.disabledZoneLabel]}>
        {!isNext && <ChevronLeft color={colors[tone]} size={20} />}
        <AppText
          variant="label"
          tone={tone}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {label}
        </AppText>
        {isNext && <ChevronRight color={colors[tone]} size={20} />}
      </View>
    </Touchable>
  );
};
