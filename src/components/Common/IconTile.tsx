import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { colorsByStatusTone, type StatusTone } from './statusTones';

type IconTileProps = { icon: LucideIcon; tone?: StatusTone; size?: number };

export const IconTile = ({
  icon: Icon,
  tone = 'positive',
  size = 44,
}: IconTileProps) => {
  const { colors, radius, sizes } = useTheme();
  const { fill, content } = colorsByStatusTone[tone];
  const scale = size / sizes.touchTarget;

  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.tile * scale,
        backgroundColor: colors[fill],
      }}
    >
      <Icon color={colors[content]} size={20 * scale} />
    </View>
  );
};
