/** Compares by UTF-16 code unit, which orders ISO dates and clock times. */
export function compareStrings(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Compares two JSON values by content. Key order is ignored. */
export function isDeepEqual(left: unknown, right: unknown): boolean {
  if (left === right || !isObject(left) || !isObject(right)) {
    return left === right;
  }
  const keys = Object.keys(left);
  return (
    keys.length === Object.keys(right).length &&
    keys.every(key => isDeepEqual(left[key], right[key]))
  );
}

/** Returns the properties of `next` whose value differs in `previous`. */
export function pickChangedFields<Fields extends object>(
  previous: object,
  next: Fields,
): Partial<Fields> {
  const previousValues = previous as Record<string, unknown>;
  return Object.fromEntries(
    Object.entries(next).filter(
      ([name, value]) => !isDeepEqual(previousValues[name], value),
    ),
  ) as Partial<Fields>;
}
