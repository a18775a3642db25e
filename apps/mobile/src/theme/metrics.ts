export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { control: 8, card: 12, chip: 20 } as const;

/** The least size of anything that is tapped: inspectors wear gloves. */
export const TARGET = 48;

/** From this window width there is a side bar, and lists are tables. */
export const WIDE = 900;
export const MAX_WIDTH = { card: 400, reading: 760, table: 1160, sheet: 1680 } as const;
