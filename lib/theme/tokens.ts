export const colors = {
  page: '#1a1a1a',
  card: '#2d2d2d',
  border: '#3d3d3d',
  text: '#e5e5e5',
  secondary: '#b0b0b0',
  accent: '#c88bf4',
  accentFill: '#892cdc',
  /** The fill at 22% and 45% over the page, for "selected" and "mine". Solid, so a pin hides the rows beneath. */
  tint: '#321e45',
  outline: '#632ba0',
  onFill: '#ffffff',
  up: '#22c55e',
  down: '#f87171',
  warning: '#f59e0b',
  destructive: '#b91c3c',
  offline: '#4a1d24',
  gold: '#fbbf24',
  silver: '#b0b0b0',
  bronze: '#e09a55',
  backdrop: 'rgba(0, 0, 0, 0.65)',
} as const;

/** The colours that text takes on the page, a card or the tint. */
export const TONES = ['text', 'secondary', 'accent', 'up', 'down', 'warning'] as const;
export type Tone = (typeof TONES)[number];

export const MEDALS = [colors.gold, colors.silver, colors.bronze] as const;
export const LOGO_PASTELS = [
  '#a5d8ff',
  '#ffc9de',
  '#b2f2bb',
  '#ffe8a3',
  '#d8c2ff',
  '#ffd0a8',
  '#a8ece7',
  '#dde3ea',
] as const;

export const radius = { row: 10, card: 12, button: 14, pill: 999 } as const;
export const space = { tight: 4, gap: 8, loose: 12, gutter: 16, form: 20 } as const;

export const TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 48;
export const MAX_PAGE_WIDTH = 640;
/** Rows of a fixed height grow with the reader's text size up to this much. */
export const MAX_ROW_TEXT_SCALE = 1.5;
