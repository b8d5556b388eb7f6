import type { Musician } from '../model/network/musician';
import { formatInstrument, joinDetails } from './text';

/** Returns `Drums, Percussion · Nashville, TN`. */
export function describeMusician({ instruments, areaName }: Musician): string {
  return joinDetails(instruments.map(formatInstrument).join(', '), areaName);
}
