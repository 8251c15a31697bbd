import { StyleSheet } from 'react-native';
import { MAX_SCALE, MIN_SCALE } from '../../domain/limits';
import type { StageStyle } from '../../domain/session/types';
import { Card, Field, SegmentedTabs, Stepper } from '../Common';
import { LayoutSample } from './LayoutSample';
import { TileGroup } from './TileGroup';

const SCALE_STEP = 10;

const LAYOUT_OPTIONS = [
  { value: 'timer', label: 'Timer focus' },
  { value: 'page', label: 'Page focus' },
  { value: 'split', label: 'Split' },
] as const;

const WEIGHT_OPTIONS = [
  { value: 'regular', label: 'Regular' },
  { value: 'bold', label: 'Bold' },
] as const;

type LayoutCardProps = {
  style: StageStyle;
  onChange(style: Partial<StageStyle>): void;
};

export const LayoutCard = ({ style, onChange }: LayoutCardProps) => (
  <Card overline="Layout and text" style={styles.card}>
    <TileGroup
      label="Layout"
      tiles={LAYOUT_OPTIONS.map(({ value, label }) => ({
        label,
        thumbnail: <LayoutSample layout={value} />,
        selected: value === style.layout,
        onPress: () => onChange({ layout: value }),
      }))}
    />
    <SegmentedTabs
      role="radio"
      label="Font weight"
      options={WEIGHT_OPTIONS}
      value={style.weight}
      onChange={weight => onChange({ weight })}
    />
    <Field
      label="Text size"
      hint="Text grows until it fills its part of the screen."
    >
      <Stepper
        label="text size"
        value={style.scale}
        min={MIN_SCALE}
        max={MAX_SCALE}
        step={SCALE_STEP}
        formatValue={scale => `${scale}%`}
        onChange={scale => onChange({ scale })}
      />
    </Field>
  </Card>
);

const styles = StyleSheet.create({ card: { gap: 12 } });
