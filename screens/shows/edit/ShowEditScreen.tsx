import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/inputs/Button';
import { ActionBar } from '../../../components/layout/ActionBar';
import { PaddedStack } from '../../../components/layout/containers';
import { EditorScreen } from '../../../components/layout/EditorScreen';
import { ConflictWarnings } from '../../../components/shows/ConflictWarnings';
import { useServices } from '../../../contexts/AppContext';
import { useRecordEditor } from '../../../contexts/editing/useRecordEditor';
import { useToday } from '../../../contexts/useNow';
import { showFieldsSchema } from '../../../model/shows/show';
import type { ScreenProps } from '../../../navigation/routes';
import { ShowFormFields } from './ShowFormFields';
import { useConflictCheck } from './useConflictCheck';

const DEFAULT_SET_START = '20:00';

export function ShowEditScreen({
  navigation,
  route,
}: ScreenProps<'ShowEdit'>): ReactElement {
  const { showId, initialFields } = route.params;
  const timeZone = useServices().clock.getTimeZone();
  const emptyShow = showFieldsSchema.parse({
    date: useToday(),
    setStart: DEFAULT_SET_START,
    timeZone,
  });
  const editor = useRecordEditor({
    type: 'show',
    recordId: showId,
    defaults: { ...emptyShow, ...initialFields },
  });
  const { conflicts, checkSchedule, clearConflicts } = useConflictCheck(editor);

  const saveShow = async (): Promise<void> => {
    if (await editor.saveDraft()) {
      editor.leaveScreen(
        editor.isNew
          ? () => navigation.replace('ShowDetail', { showId: editor.id })
          : undefined,
      );
    }
  };
  const saveUnlessConflicting = async (): Promise<void> => {
    Keyboard.dismiss();
    if (editor.validateDraft() && checkSchedule()) {
      await saveShow();
    }
  };

  const footer =
    conflicts.length > 0 ? (
      <>
        <PaddedStack>
          <ConflictWarnings conflicts={conflicts} />
        </PaddedStack>
        <ActionBar>
          <Button label="Change time" onPress={clearConflicts} />
          <Button label="Save anyway" variant="warning" onPress={saveShow} />
        </ActionBar>
      </>
    ) : (
      <ActionBar>
        <Button
          label="Save"
          variant="primary"
          onPress={saveUnlessConflicting}
        />
      </ActionBar>
    );

  return (
    <EditorScreen
      title={editor.isNew ? 'New Show' : 'Edit Show'}
      hasErrors={editor.hasErrors}
      footer={footer}
    >
      <ShowFormFields editor={editor} />
    </EditorScreen>
  );
}
