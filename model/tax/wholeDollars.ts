const RATE_SCALE = 1_000_000;

/**
 * Multiplies non-negative `cents` by each of `rates`, rounds half up to whole dollars, and returns cents.
 * Rates are scaled to integers, because a floating-point product can fall just short of an exact half.
 */
export function multiplyToWholeDollars(
  cents: number,
  ...rates: number[]
): number {
  let numerator = BigInt(cents);
  let denominator = 100n;
  for (const rate of rates) {
    numerator *= BigInt(Math.round(rate * RATE_SCALE));
    denominator *= BigInt(RATE_SCALE);
  }
  return Number((numerator + denominator / 2n) / denominator) * 100;
}
