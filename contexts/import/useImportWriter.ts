import { chunkArray } from '../../model/common/collections';
import {
  buildImportChange,
  type ImportCandidate,
} from '../../model/import/importPreview';
import type { PastImport } from '../../model/import/pastImports';
import { buildDelete, type Change } from '../../model/sync/change';
import { generateId } from '../../services/generateId';
import { useSaveChanges } from '../useSaveChanges';
import { useProgress } from './useProgress';

const BATCH_CHANGE_COUNT = 1_000;

/** Each action resolves to the number of entries written, which is lower if a batch could not be saved. */
interface ImportWriter {
  progressFraction: number | null;
  saveImport(candidates: readonly ImportCandidate[]): Promise<number>;
  undoImport(pastImport: PastImport): Promise<number>;
}

export function useImportWriter(): ImportWriter {
  const saveChanges = useSaveChanges();
  const { fraction, trackProgress } = useProgress();

  const saveInBatches = <Item>(
    items: readonly Item[],
    buildChange: (item: Item) => Change,
  ): Promise<number> =>
    trackProgress(async reportProgress => {
      let savedCount = 0;
      for (const batch of chunkArray(items, BATCH_CHANGE_COUNT)) {
        await reportProgress(savedCount / items.length);
        if (!(await saveChanges(batch.map(buildChange)))) {
          break;
        }
        savedCount += batch.length;
      }
      return savedCount;
    });

  return {
    progressFraction: fraction,
    saveImport(candidates) {
      const importId = generateId();
      return saveInBatches(candidates, candidate =>
        buildImportChange(candidate, importId),
      );
    },
    undoImport: ({ entries }) =>
      saveInBatches(entries, entry => buildDelete('moneyEntry', entry.id)),
  };
}
