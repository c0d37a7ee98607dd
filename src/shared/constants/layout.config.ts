// In points.
export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  section: 32,
  page: 40,
} as const;
export const radius = {
  field: 8,
  tile: 10,
  group: 12,
  card: 16,
  bubble: 18,
  chip: 20,
  sheet: 24,
  pill: 999,
} as const;

export const touchTarget = 44;
export const headerHeight = 56;
/** From this window width, the portal's layout takes over from the phone's. */
export const wideBreakpoint = 900;
export const readingWidth = 760;

export const elevation = {
  low: '0px 1px 3px rgba(0, 0, 0, 0.08)',
  middle: '0px 4px 8px rgba(0, 0, 0, 0.12)',
  high: '0px 10px 20px rgba(0, 0, 0, 0.15)',
} as const;
