import { StyleSheet } from 'react-native';
import type { Theme } from '../../constants/theme';

const CONTROL_HEIGHT = 56;
const EXIT_BUTTON_WIDTH = 84;

export const createStyles = ({ colors, fixedColors, radius, spacing }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: fixedColors.black },
    stage: { flex: 1 },
    // Keeps the stage's content clear of the labels that the zones draw.
    controlArea: { height: CONTROL_HEIGHT, marginTop: spacing.sm },
    zones: {
      position: 'absolute',
      width: '100%',
      height: '100%',
      flexDirection: 'row',
    },
    zone: { flex: 1, justifyContent: 'flex-end' },
    previousZone: { paddingRight: EXIT_BUTTON_WIDTH / 2 + spacing.md },
    nextZone: { paddingLeft: EXIT_BUTTON_WIDTH / 2 + spacing.md },
    zoneLabel: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      height: CONTROL_HEIGHT,
      borderRadius: radius.pill,
      backgroundColor: colors.primaryContainer,
    },
    disabledZoneLabel: { backgroundColor: colors.disabledFill },
    exitButton: {
      position: 'absolute',
      alignSelf: 'center',
      width: EXIT_BUTTON_WIDTH,
      height: CONTROL_HEIGHT,
      paddingHorizontal: 0,
      gap: spacing.xs,
    },
  });
