import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { ActionBar } from '../../../components/layout/ActionBar';
import { EditorScreen } from '../../../components/layout/EditorScreen';
import { FooterMessages } from '../../../components/layout/FooterMessages';
import { SaveBar } from '../../../components/layout/SaveBar';
import { ConflictWarnings } from '../../../components/shows/ConflictWarnings';
import { useAccount } from '../../../contexts/AccountContext';
import { useServices } from '../../../contexts/AppContext';
import { useRecordEditor } from '../../../contexts/editing/useRecordEditor';
import { useToday } from '../../../contexts/useNow';
import { DEFAULT_SET_START, showFieldsSchema } from '../../../model/shows/show';
import {
  buildShowPlanChanges,
  EMPTY_SHOW_PLAN,
} from '../../../model/shows/showPlan';
import type { ScreenProps } from '../../../navigation/routes';
import { ShowFormFields } from './ShowFormFields';
import { ShowPlanFields } from './ShowPlanFields';
import { useConflictCheck } from './useConflictCheck';

export function ShowEditScreen({
  navigation,
  route,
}: ScreenProps<'ShowEdit'>): ReactElement {
  const { showId, initialFields } = route.params;
  const { generateId } = useAccount();
  const [plan, setPlan] = useState(route.params.plan ?? EMPTY_SHOW_PLAN);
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
    hasUnsavedDefaults: route.params.plan !== undefined,
  });
  const { conflicts, checkSchedule, clearConflicts } = useConflictCheck(editor);

  const saveShow = async (): Promise<void> => {
    const show = { id: editor.id, venueId: editor.values.venueId };
    if (await editor.saveDraft(buildShowPlanChanges(plan, show, generateId))) {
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
        <FooterMessages>
          <ConflictWarnings conflicts={conflicts} />
        </FooterMessages>
        <ActionBar>
          <Button label="Change time" onPress={clearConflicts} />
          <Button label="Save anyway" variant="warning" onPress={saveShow} />
        </ActionBar>
      </>
    ) : (
      <SaveBar onSave={saveUnlessConflicting} />
    );

  return (
    <EditorScreen
      title={editor.isNew ? 'New Show' : 'Edit Show'}
      hasErrors={editor.hasErrors}
      footer={footer}
    >
      <ShowFormFields editor={editor} newVenueName={plan.newVenue?.name}>
        <ShowPlanFields plan={plan} onChange={setPlan} />
      </ShowFormFields>
    </EditorScreen>
  );
}
