/** Parsers of the song form's text. Each returns null for blank text, and NaN for unreadable text. */

// A phone's decimal keypad has no colon, so a point or comma also separates the seconds.
// They need two digits, because "3.5" could mean 3:05, 3:30 or 3:50.
const SEPARATED_LENGTH_PATTERN =
  /^(?:(\d):(?=[0-5]\d:))?(\d*)(?:[:.,]([0-5]\d))?$/;
const UNIT_LENGTH_PATTERN =
  /^(?:(\d) ?h ?)?(?:(\d+) ?m(?:in(?:ute)?s?)? ?)?(?:(\d+) ?s(?:ec(?:ond)?s?)?)?$/;
const OMITTED_SECONDS_UNIT_PATTERN = /m[a-z]* ?[0-5]?\d$/;

/** Returns the seconds of `3:45`, `3.45`, `3m45`, `1:02:30`, or of whole minutes such as `4`. */
export function parseSongLength(text: string): number | null {
  const input = text.trim().toLowerCase().replace(/\s+/g, ' ');
  if (input === '') {
    return null;
  }
  const match =
    SEPARATED_LENGTH_PATTERN.exec(input) ??
    UNIT_LENGTH_PATTERN.exec(
      input.replace(OMITTED_SECONDS_UNIT_PATTERN, '$&s'),
    );
  if (!match) {
    return NaN;
  }
  const [hours, minutes, seconds] = match
    .slice(1)
    .map(digits => Number(digits ?? 0));
  return hours * 3_600 + minutes * 60 + seconds;
}

/** Returns the beats per minute of `120` or `120 bpm`. */
export function parseTempo(text: string): number | null {
  const input = text.trim();
  if (input === '') {
    return null;
  }
  const match = /^(\d+)\s*(?:bpm)?$/i.exec(input);
  return match ? Number(match[1]) : NaN;
}
