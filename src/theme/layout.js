export const spacing = {
  xxxs: 2,
  xxs: 4,
  xs: 6,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
};

export const radii = { input: 12, icon: 12, card: 20, sheet: 28, pill: 999 };

export const sizes = {
  touchTarget: 48,
  navigationHeader: 52,
  button: 52,
  compactButton: 36,
  iconButton: 44,
  textField: 52,
  searchField: 44,
  chip: 36,
  badge: 22,
  avatar: 40,
  listItem: 60,
  headerOverlap: 36,
};

/** Milliseconds. */
export const durations = {
  press: 100,
  selection: 180,
  sheet: 280,
  progress: 600,
  skeleton: 1200,
  celebration: 1400,
};
