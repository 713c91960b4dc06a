export const TOUCH_TARGET = 48;
export const GUTTER = 16;
export const COLUMN_WIDTH = 480;
export const RADIUS = { control: 12, card: 16, sheet: 24, pill: 999 } as const;
/** Room under a list for the floating button. */
export const FLOATING_CLEARANCE = 96;
