export const KEY_MODES = ['major', 'minor'] as const;
export type KeyMode = (typeof KEY_MODES)[number];

/** The keys of each mode in their usual spelling. Equal indexes have the same tonic. */
export const SONG_KEYS: Record<KeyMode, string[]> = {
  major: 'C D♭ D E♭ E F F♯ G A♭ A B♭ B'.split(' '),
  minor: 'Cm C♯m Dm E♭m Em Fm F♯m Gm G♯m Am B♭m Bm'.split(' '),
};

export function getKeyMode(key: string | null): KeyMode {
  return key?.endsWith('m') ? 'minor' : 'major';
}

/** Returns the key in `mode` with the tonic of `key`, or `key` itself if SONG_KEYS lacks it. */
export function getParallelKey(key: string, mode: KeyMode): string {
  const tonicIndex = SONG_KEYS[getKeyMode(key)].indexOf(key);
  return SONG_KEYS[mode][tonicIndex] ?? key;
}
