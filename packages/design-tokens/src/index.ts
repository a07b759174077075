export type Tone = 'neutral' | 'brand' | 'success' | 'warning' | 'danger' | 'info';

export interface Palette {
  background: string;
  surface: string;
  surfaceVariant: string;
  text: string;
  mutedText: string;
  border: string;
  fieldBorder: string;
  primary: string;
  onPrimary: string;
  /** For marks and charts. Its contrast is too low for text. */
  accent: string;
  summary: string;
  scrim: string;
  tones: Record<Tone, { text: string; background: string }>;
}

export const lightPalette: Palette = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceVariant: '#F1F5F9',
  text: '#111827',
  mutedText: '#475569',
  border: '#E2E8F0',
  fieldBorder: '#CBD5E1',
  primary: '#C84600',
  onPrimary: '#FFFFFF',
  accent: '#FF6A00',
  summary: '#111827',
  scrim: 'rgba(11, 15, 25, 0.5)',
  tones: {
    neutral: { text: '#475569', background: '#F1F5F9' },
    brand: { text: '#B43F00', background: '#FFF3EA' },
    success: { text: '#047857', background: '#ECFDF5' },
    warning: { text: '#B45309', background: '#FFFBEB' },
    danger: { text: '#B91C1C', background: '#FEF2F2' },
    info: { text: '#1D4ED8', background: '#EFF6FF' },
  },
};

export const darkPalette: Palette = {
  background: '#0B0F19',
  surface: '#111827',
  surfaceVariant: '#1F2937',
  text: '#F8FAFC',
  mutedText: '#94A3B8',
  border: '#282F3C',
  fieldBorder: '#3B4557',
  primary: '#FF8A3D',
  onPrimary: '#0B0F19',
  accent: '#FF8A3D',
  summary: '#1F2937',
  scrim: 'rgba(0, 0, 0, 0.65)',
  tones: {
    neutral: { text: '#94A3B8', background: '#1F2937' },
    brand: { text: '#FF8A3D', background: '#2E2222' },
    success: { text: '#34D399', background: '#0F3136' },
    warning: { text: '#FBBF24', background: '#2C2824' },
    danger: { text: '#F87171', background: '#2C1D2A' },
    info: { text: '#93C5FD', background: '#172542' },
  },
};

/** Content on the charcoal summary card, which is dark in both themes. */
export const summaryColors = {
  text: '#FFFFFF',
  mutedText: '#CBD5E1',
  border: '#374151',
  success: '#34D399',
  warning: '#FBBF24',
  danger: '#FCA5A5',
} as const;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typeScale = {
  display: { fontSize: 28, lineHeight: 36, fontFamily: fontFamilies.bold, letterSpacing: -0.5 },
  headline: { fontSize: 22, lineHeight: 30, fontFamily: fontFamilies.bold, letterSpacing: -0.3 },
  title: { fontSize: 18, lineHeight: 26, fontFamily: fontFamilies.semibold, letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 24, fontFamily: fontFamilies.regular, letterSpacing: 0 },
  detail: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.regular, letterSpacing: 0 },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.medium, letterSpacing: 0 },
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;

export const radii = { control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const touchTargets = { standard: 44, gloved: 56 } as const;
