/** Keeps a receipt's small print legible at a few hundred kilobytes. */
export const MAX_PHOTO_EDGE_PIXELS = 2_000;
export const JPEG_QUALITY = 0.7;
