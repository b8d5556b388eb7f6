export const SPACING = { tiny: 4, small: 8, medium: 16, large: 32 };

/** React Native multiplies these by the user's font scale. */
export const FONT_SIZES = {
  musicStand: 34,
  title: 30,
  figure: 24,
  body: 20,
  caption: 16,
  tab: 13,
};

/** The largest font scale of text in a bar that does not scroll, which must leave room for the content. */
export const MAX_BAR_FONT_SCALE = 1.2;

export const MIN_TOUCH_SIZE = 48;
