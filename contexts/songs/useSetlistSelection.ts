import { useState } from 'react';
import { buildSetlistAdditions } from '../../model/songs/setlistChanges';
import { buildDelete, buildUpsert } from '../../model/sync/change';
import { useAccount } from '../AccountContext';
import { useDiscardGuard } from '../editing/useDiscardGuard';
import { useSaveChanges } from '../useSaveChanges';
import { useSetlistEntries } from './useSetlistEntries';

interface SetlistSelection {
  songIds: string[];
  setSongIds(songIds: string[]): void;
  /** Saves a song to the library and selects it. Resolves to whether it was saved. */
  createSong(title: string): Promise<boolean>;
  saveAndLeave(): Promise<void>;
}

/**
 * Holds a draft of which songs are in the setlist of `showId`. It saves only the user's own
 * additions and removals, so edits that arrive from another device meanwhile are kept.
 */
export function useSetlistSelection(showId: string): SetlistSelection {
  const { generateId } = useAccount();
  const saveChanges = useSaveChanges();
  const entries = useSetlistEntries(showId);
  const [initialSongIds] = useState(() => entries.map(entry => entry.songId));
  const [songIds, setSongIds] = useState(initialSongIds);

  const addedSongIds = songIds.filter(id => !initialSongIds.includes(id));
  const removedSongIds = initialSongIds.filter(id => !songIds.includes(id));
  const leaveScreen = useDiscardGuard(
    addedSongIds.length + removedSongIds.length > 0,
  );

  return {
    songIds,
    setSongIds,
    async createSong(title) {
      const songId = generateId();
      const isSaved = await saveChanges([
        buildUpsert('song', songId, { title }),
      ]);
      if (isSaved) {
        setSongIds(currentIds => [...currentIds, songId]);
      }
      return isSaved;
    },
    async saveAndLeave() {
      const removals = entries
        .filter(entry => removedSongIds.includes(entry.songId))
        .map(entry => buildDelete('setlistEntry', entry.id));
      const additions = buildSetlistAdditions(showId, entries, addedSongIds);
      if (await saveChanges([...removals, ...additions])) {
        leaveScreen();
      }
    },
  };
}
