import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { TextField } from '../../components/inputs/TextField';
import { ActionBar } from '../../components/layout/ActionBar';
import { EditorScreen } from '../../components/layout/EditorScreen';
import { useRecordEditor } from '../../contexts/editing/useRecordEditor';
import { useSaveIfConfirmed } from '../../contexts/lineup/useSaveIfConfirmed';
import { buildDelete } from '../../model/sync/change';
import type { ScreenProps } from '../../navigation/routes';

export function BandEditScreen({
  navigation,
  route,
}: ScreenProps<'BandEdit'>): ReactElement {
  const saveIfConfirmed = useSaveIfConfirmed();
  const editor = useRecordEditor({
    type: 'band',
    recordId: route.params.bandId,
    defaults: { name: '', ownerName: '' },
  });

  const createBand = async (): Promise<void> => {
    if (await editor.saveDraft()) {
      editor.leaveScreen(() =>
        navigation.replace('Band', { bandId: editor.id }),
      );
    }
  };

  const deleteBand = async (): Promise<void> => {
    const isDeleted = await saveIfConfirmed(
      {
        title: 'Delete this band?',
        message:
          'It goes for every member, with its chat. Lineups that it filled stay as they are.',
        confirmLabel: 'Delete',
      },
      [buildDelete('band', editor.id)],
    );
    if (isDeleted) {
      // The screen below this one is the deleted band's.
      editor.leaveScreen(() => navigation.pop(2));
    }
  };

  return (
    <EditorScreen
      title={editor.isNew ? 'New Band' : 'Edit Band'}
      hasErrors={editor.hasErrors}
      onDelete={editor.isNew ? undefined : deleteBand}
      footer={
        <ActionBar>
          <Button
            label="Save"
            variant="primary"
            onPress={editor.isNew ? createBand : editor.saveAndLeave}
          />
        </ActionBar>
      }
    >
      <TextField
        label="Band name"
        autoCapitalize="words"
        {...editor.bindField('name')}
      />
    </EditorScreen>
  );
}
