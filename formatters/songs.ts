import type { SetlistLength } from '../model/songs/setlistLength';
import type { SongFields } from '../model/songs/song';
import { formatCount, joinDetails } from './text';

/** Returns `3:45`. */
export function formatSongLength(lengthSec: number): string {
  const seconds = String(lengthSec % 60).padStart(2, '0');
  return `${Math.floor(lengthSec / 60)}:${seconds}`;
}

/** Returns `2 h 10 min`, to the nearest minute. */
export function formatDuration(durationSec: number): string {
  const totalMinutes = Math.round(durationSec / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export function formatTempo(bpm: number): string {
  return `${bpm} bpm`;
}

/** Returns `B♭ · 120 bpm · 3:45`, without the values that are null. */
export function describeSong({ key, bpm, lengthSec }: SongFields): string {
  return joinDetails(
    key,
    bpm !== null && formatTempo(bpm),
    lengthSec !== null && formatSongLength(lengthSec),
  );
}

/** Returns `2 songs have no length`, or null if every song has one. */
export function describeUntimedSongs({
  untimedSongCount,
}: SetlistLength): string | null {
  return untimedSongCount === 0
    ? null
    : `${formatCount(untimedSongCount, 'song has', 'songs have')} no length`;
}
