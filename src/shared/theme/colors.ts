export const colors = {
  primary: '#0E6B50',
  primaryTint: '#E3F1EB',
  /** Decorative only: too light for text or behind text. */
  accent: '#D9873E',
  canvas: '#F5F4F1',
  surface: '#FFFFFF',
  border: '#D1D5DB',
  controlBorder: '#858D9A',
  divider: '#EEECE8',
  disabled: '#E4E2DD',
  text: '#111827',
  textSecondary: '#4B5563',
  placeholder: '#6B7280',
  onPrimary: '#FFFFFF',
  headerButton: 'rgba(255, 255, 255, 0.12)',
  headerButtonBorder: 'rgba(255, 255, 255, 0.3)',
  headerTrack: 'rgba(0, 0, 0, 0.2)',
  scrim: 'rgba(17, 24, 39, 0.55)',
  inverseSurface: '#111827',
  transparent: 'transparent',
} as const;

export const headerGradient = {
  colors: ['#0A5C45', '#12785A', '#5F6B38'],
  locations: [0, 0.6, 1],
} as const;

/** From least to most. */
export const heatColors = ['#FCEBCB', '#FAD592', '#F09E3A', '#B3430D'] as const;

export const tones = {
  ok: { text: '#14632F', background: '#DCF5E6', graphic: '#37A874' },
  corrective: { text: '#8A4307', background: '#FEF0D3', graphic: '#F59E0B' },
  critical: { text: '#A31818', background: '#FDE3E1', graphic: '#DC2626' },
  info: { text: '#14588A', background: '#E0EFF9', graphic: '#2C91C8' },
  neutral: { text: '#374151', background: '#ECEAE5', graphic: '#9CA3AF' },
} as const;

export type Tone = keyof typeof tones;
