// Sizes, in points, that every screen shares.
export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { control: 10, card: 15, round: 999 };
export const TOUCH = 44;
export const ADD_BUTTON = 60;
export const COLUMN = { share: 0.92, max: 520 };

// Text inside a box of fixed size grows this much at most with the system's text size.
export const TIGHT_TEXT_SCALE = 1.2;
