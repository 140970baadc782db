import { BRAND_RED } from '@liftlane/core/brand';
import type { TextStyle, ViewStyle } from 'react-native';

export const colors = {
  brand: BRAND_RED,
  brandDeep: '#B3140C',
  brandTint: '#FFF5F5',
  brandEdge: '#F9D6D4',
  coral: '#FF6B6B',
  accent: '#FF9500',
  onBrand: '#FFFFFF',
  onBrandDisc: 'rgba(255, 255, 255, 0.2)',
  onBrandFaint: 'rgba(255, 255, 255, 0.07)',
  page: '#FFFFFF',
  muted: '#F5F5F5',
  border: '#E5E7EB',
  outline: '#8B929E',
  text: '#111111',
  secondaryText: '#4B5563',
  green: '#15803D',
  amber: '#B45309',
  blue: '#0B63C5',
  grey: '#6B7280',
  scrim: 'rgba(17, 17, 17, 0.55)',
} as const;
export type ColorName = keyof typeof colors;

/** Each ink has a contrast of at least 4.5 on its wash. */
export const tones = {
  good: { ink: 'green', wash: '#ECFDF3' },
  caution: { ink: 'amber', wash: '#FFF8EB' },
  info: { ink: 'blue', wash: '#EFF6FF' },
  neutral: { ink: 'secondaryText', wash: colors.muted },
  failure: { ink: 'brandDeep', wash: colors.brandTint },
} as const satisfies Record<string, { ink: ColorName; wash: string }>;
export type Tone = keyof typeof tones;

export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  page: 24,
} as const;
export const radius = {
  tile: 12,
  control: 16,
  card: 20,
  sheet: 28,
  round: 999,
} as const;
export const TOUCH_TARGET = 44;

// The weight is in the font's name: Android would answer `fontWeight` with its own font.
export const typography = {
  caption: { fontFamily: 'Inter-Medium', fontSize: 12, lineHeight: 16 },
  detail: { fontFamily: 'Inter-Regular', fontSize: 14, lineHeight: 20 },
  label: { fontFamily: 'Inter-SemiBold', fontSize: 14, lineHeight: 20 },
  body: { fontFamily: 'Inter-Regular', fontSize: 16, lineHeight: 24 },
  strong: { fontFamily: 'Inter-SemiBold', fontSize: 16, lineHeight: 22 },
  heading: { fontFamily: 'Inter-Bold', fontSize: 18, lineHeight: 24 },
  header: { fontFamily: 'Inter-Bold', fontSize: 20, lineHeight: 28 },
  title: { fontFamily: 'Inter-Bold', fontSize: 24, lineHeight: 30 },
  display: { fontFamily: 'Inter-Bold', fontSize: 28, lineHeight: 34 },
} as const satisfies Record<string, TextStyle>;

function gradient(degrees: number, from: string, to: string): ViewStyle {
  return {
    backgroundColor: from,
    backgroundImage: `linear-gradient(${degrees}deg, ${from}, ${to})`,
  };
}

export const gradients = {
  underText: gradient(90, colors.brandDeep, colors.brand),
  /** Too light for white text. */
  decorative: gradient(160, colors.brand, colors.coral),
};

export const shadows = {
  card: { boxShadow: '0 4px 14px rgba(218, 28, 18, 0.08)' },
  raised: { boxShadow: '0 6px 16px rgba(179, 20, 12, 0.28)' },
} as const satisfies Record<string, ViewStyle>;
