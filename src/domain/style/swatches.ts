import type { ColorKey } from './colors';

type Swatch = { label: string; color: string };

const WHITE = { label: 'White', color: '#FFFFFF' };
const BLACK = { label: 'Black', color: '#000000' };

const FOREGROUND_SWATCHES: Swatch[] = [
  WHITE,
  { label: 'Yellow', color: '#FFFF00' },
  { label: 'Amber', color: '#FBBF24' },
  { label: 'Orange', color: '#FB923C' },
  { label: 'Coral', color: '#F87171' },
  { label: 'Red', color: '#DC2626' },
  { label: 'Pink', color: '#F472B6' },
  { label: 'Sky', color: '#38BDF8' },
  { label: 'Mint', color: '#34D399' },
  { label: 'Rust', color: '#B45309' },
  { label: 'Blue', color: '#1D4ED8' },
  BLACK,
];

const BACKGROUND_SWATCHES: Swatch[] = [
  BLACK,
  { label: 'Charcoal', color: '#1F2937' },
  { label: 'Navy', color: '#0B1B3F' },
  { label: 'Forest', color: '#10302A' },
  { label: 'Plum', color: '#2E1065' },
  { label: 'Wine', color: '#450A0A' },
  WHITE,
  { label: 'Cream', color: '#FEF3C7' },
  { label: 'Mist', color: '#E5E7EB' },
  { label: 'Ice', color: '#DBEAFE' },
  { label: 'Key green', color: '#00B140' },
  { label: 'Key blue', color: '#0047BB' },
];

export const getSwatches = (key: ColorKey) =>
  key === 'bg' ? BACKGROUND_SWATCHES : FOREGROUND_SWATCHES;
