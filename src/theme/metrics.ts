/** Each is also a class name: `rounded-card`. */
export const RADII = {
  header: 32,
  sheet: 28,
  tabBar: 24,
  card: 22,
  button: 18,
  input: 16,
  tile: 14,
  badge: 10,
};

export const SCREEN_MARGIN = 16;
export const TAB_BAR_HEIGHT = 66;

export const DURATIONS_MS = { press: 110, entrance: 260, longest: 420 };
