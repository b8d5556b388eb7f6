import type { RecordTransaction, ShowChange } from '../sync/RecordTransaction';
import { notifyLineup } from './notifyLineup';
import { notifyPayees } from './notifyPayees';

/** Runs once per locked show before commit. It must not edit the show or its children. */
type ShowListener = (
  transaction: RecordTransaction,
  change: ShowChange,
) => Promise<void>;

export const SHOW_LISTENERS: ShowListener[] = [notifyLineup, notifyPayees];
