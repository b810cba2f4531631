/** A recording's screen cannot be scrolled while riding, so its small text grows only this far. */
export const MAX_LIVE_FONT_SCALE = 1.15;
