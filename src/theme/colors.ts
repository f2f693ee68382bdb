const light = {
  background: '#F6F5F2',
  card: '#FFFFFF',
  input: '#ECEAE5',
  border: '#E2DFD8',
  /** The selected segment of a segmented control. */
  raised: '#FFFFFF',
  /** Outlines of controls, at 3:1 against `card`. */
  outline: '#8A8C93',
  text: '#16171A',
  textSecondary: '#62646B',
  /** Selected chips, toasts and the centre tab. */
  inverse: '#16171A',
  onInverse: '#FFFFFF',
  accentOnInverse: '#FF9B70',
  accent: '#BF3808',
  onAccent: '#FFFFFF',
  accentSubtle: '#FDEBE2',
  success: '#0B7343',
  successSubtle: '#E0F4E8',
  warning: '#8A5200',
  warningSubtle: '#FDF0D5',
  error: '#B3261E',
  errorSubtle: '#FBE6E4',
  imageBackground: '#EFEDE8',
  imagePlaceholder: '#B9B5AB',
  switchThumb: '#FFFFFF',
  /** A translucent surface over the camera or a picture. */
  scrim: 'rgba(0, 0, 0, 0.55)',
  shadow: 'rgba(22, 23, 26, 0.18)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...light,
  background: '#0F1114',
  card: '#1A1D22',
  input: '#24282F',
  border: '#2C3038',
  raised: '#3A3F49',
  outline: '#6F747E',
  text: '#F4F2EE',
  textSecondary: '#A0A4AD',
  inverse: '#F4F2EE',
  onInverse: '#16171A',
  accentOnInverse: '#BF3808',
  accent: '#FF7A45',
  onAccent: '#1A0A02',
  accentSubtle: '#38211A',
  success: '#4FD48E',
  successSubtle: '#14301F',
  warning: '#F5BE55',
  warningSubtle: '#352A12',
  error: '#FF8A80',
  errorSubtle: '#3A1D1B',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

const amoled: Colors = {
  ...dark,
  background: '#000000',
  card: '#111317',
  input: '#1D2026',
  border: '#25282F',
};

export const palettes = { light, dark, amoled };

/** The ink-to-ember gradient of featured cards. Their content uses the dark theme. */
export const heroGradient = ['#16171A', '#2A1A16', '#BF3808'] as const;
