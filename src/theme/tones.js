/** Pairs of color token names that have a contrast of at least 4.5:1 in both themes. */
export const tones = {
  accent: { foreground: 'textLink', background: 'accentContainer' },
  neutral: { foreground: 'onSurfaceVariant', background: 'surfaceMuted' },
  info: { foreground: 'info', background: 'infoContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
  food: { foreground: 'food', background: 'foodContainer' },
  retail: { foreground: 'retail', background: 'retailContainer' },
  health: { foreground: 'health', background: 'healthContainer' },
  multiplier: { foreground: 'onMultiplier', background: 'multiplier' },
  multiplierMuted: {
    foreground: 'onMultiplierContainer',
    background: 'multiplierContainer',
  },
  primary: { foreground: 'onPrimary', background: 'primary' },
  surface: { foreground: 'textLink', background: 'surface' },
  onGradient: { foreground: 'onGradientSurface', background: 'gradientAccent' },
};

export const categoryAppearances = {
  food: { tone: 'food', icon: 'silverware-fork-knife' },
  retail: { tone: 'retail', icon: 'shopping' },
  services: { tone: 'info', icon: 'wrench' },
  health: { tone: 'health', icon: 'heart-pulse' },
  other: { tone: 'accent', icon: 'storefront' },
};

export const statusAppearances = {
  pending: { tone: 'neutral', icon: 'clock-outline' },
  confirmed: { tone: 'info', icon: 'check' },
  paid_out: { tone: 'success', icon: 'check-all' },
  reversed: { tone: 'danger', icon: 'undo' },
  active: { tone: 'success', icon: 'check' },
  expired: { tone: 'danger', icon: 'alert-circle-outline' },
};
