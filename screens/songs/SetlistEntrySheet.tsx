import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { BottomSheet } from '../../components/layout/BottomSheet';
import { Columns } from '../../components/layout/Columns';
import { useRecord } from '../../contexts/AccountContext';
import { useSaveChanges } from '../../contexts/useSaveChanges';
import type { SetlistEntry } from '../../model/songs/setlistEntry';
import { buildDelete } from '../../model/sync/change';

interface Props {
  entry: SetlistEntry;
  onClose(): void;
}

export function SetlistEntrySheet({ entry, onClose }: Props): ReactElement {
  const navigation = useNavigation();
  const saveChanges = useSaveChanges();
  const isInLibrary = useRecord('song', entry.songId) !== undefined;

  const editSong = (): void => {
    onClose();
    navigation.navigate('SongEdit', { songId: entry.songId });
  };
  const removeEntry = async (): Promise<void> => {
    if (await saveChanges([buildDelete('setlistEntry', entry.id)])) {
      onClose();
    }
  };

  return (
    <BottomSheet title={entry.title} onClose={onClose}>
      <Columns>
        <Button
          label="Remove"
          accessibilityLabel="Remove from setlist"
          variant="destructive"
          onPress={removeEntry}
        />
        {isInLibrary && <Button label="Edit song" onPress={editSong} />}
      </Columns>
    </BottomSheet>
  );
}
