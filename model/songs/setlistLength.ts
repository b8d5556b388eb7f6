import {
  getSetEndInstant,
  getSetStartInstant,
  type ShowTimes,
} from '../shows/showTimes';
import type { SongFields } from './song';

export interface SetlistLength {
  totalSec: number;
  /** The number of songs that `totalSec` omits because they have no length. */
  untimedSongCount: number;
  /** The length of the set, or null if the show has no `setEnd`. */
  setSec: number | null;
}

export function measureSetlist(
  show: ShowTimes,
  songs: readonly Pick<SongFields, 'lengthSec'>[],
): SetlistLength {
  return {
    totalSec: songs.reduce((total, song) => total + (song.lengthSec ?? 0), 0),
    untimedSongCount: songs.filter(song => song.lengthSec === null).length,
    setSec:
      show.setEnd === null
        ? null
        : (getSetEndInstant(show) - getSetStartInstant(show)) / 1_000,
  };
}

/**
 * Returns the unfilled time of a set, negative when the songs overrun it. `totalSec` is rounded
 * to minutes first, so that the displayed total and remainder add up to `setSec`.
 */
export function getRemainingSec(setSec: number, totalSec: number): number {
  return setSec - Math.round(totalSec / 60) * 60;
}
