/** A receipt image is base64 text on the device and in transit, and bytes in PostgreSQL. */

const MAX_RECEIPT_BYTE_COUNT = 10 * 1024 * 1024;
export const MAX_RECEIPT_BASE64_LENGTH =
  Math.ceil(MAX_RECEIPT_BYTE_COUNT / 3) * 4;

export const UNSUPPORTED_IMAGE_MESSAGE = 'Choose a JPEG, PNG or WebP photo.';

/** Each format's file signature, as it appears in base64. */
const SIGNATURE_PATTERNS = {
  'image/jpeg': /^\/9j\//,
  'image/png': /^iVBORw0KGg/,
  'image/webp': /^UklGR.{6}XRUJQ/,
};

/** Returns the MIME type of `base64`, or undefined if it is not a supported image. */
export function detectImageType(base64: string): string | undefined {
  return Object.entries(SIGNATURE_PATTERNS).find(([, pattern]) =>
    pattern.test(base64),
  )?.[0];
}

export function buildImageDataUri(base64: string): string {
  return `data:${detectImageType(base64)};base64,${base64}`;
}
