export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24};

export const RADII = {panel: 24, card: 16, tile: 14, chip: 8, round: 999};

export const MIN_TOUCH_SIZE = 48;

/** Side of the square icon at the start of a row. */
export const TILE_SIZE = 44;

export const DISABLED_OPACITY = 0.45;

/** A button's label stays on one line, which larger text would overflow. */
export const MAX_BUTTON_FONT_SCALE = 1.5;
