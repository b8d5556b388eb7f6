import { useState } from 'react';
import type { z } from 'zod';
import { buildDelete, buildUpsert, type Change } from '../../model/sync/change';
import {
  EDITABLE_SCHEMAS,
  type EditableFields,
  type EditableType,
  type RecordMap,
} from '../../model/sync/recordTypes';
import type { AlertContent } from '../../services/device/Dialogs';
import { useAccount, useRecord } from '../AccountContext';
import { useServices } from '../AppContext';
import { useSaveChanges } from '../useSaveChanges';
import { useDiscardGuard, type LeaveScreen } from './useDiscardGuard';
import { useDraft, type Draft } from './useDraft';

interface EditorOptions<Type extends EditableType> {
  type: Type;
  /** The record to edit, or undefined to create one. */
  recordId: string | undefined;
  /** The values of a new record. */
  defaults: EditableFields<Type>;
  /** Set when `defaults` holds the user's input from another screen, so that leaving asks first. */
  hasUnsavedDefaults?: boolean;
  /** A stricter schema than the type's own. */
  schema?: z.ZodType<EditableFields<Type>>;
}

/** Changes to other records that are saved together with the draft. */
interface RelatedChanges {
  before?: readonly Change[];
  after?: readonly Change[];
}

export interface RecordEditor<Type extends EditableType> extends Draft<
  EditableFields<Type>
> {
  id: string;
  isNew: boolean;
  /** The saved record, which follows edits from other devices. */
  record: RecordMap[Type] | undefined;
  /** Returns the parsed values, or displays their errors and returns null. */
  validateDraft(): EditableFields<Type> | null;
  /** Validates and saves the changed fields, and resolves to whether it did. */
  saveDraft(related?: RelatedChanges): Promise<boolean>;
  saveAndLeave(): Promise<void>;
  /** Deletes the record and leaves the screen, if the user confirms `question`. */
  deleteAndLeave(question: AlertContent): Promise<void>;
  leaveScreen: LeaveScreen;
}

export function useRecordEditor<Type extends EditableType>({
  type,
  recordId,
  defaults,
  hasUnsavedDefaults = false,
  schema = EDITABLE_SCHEMAS[type] as unknown as z.ZodType<EditableFields<Type>>,
}: EditorOptions<Type>): RecordEditor<Type> {
  const { generateId } = useAccount();
  const { dialogs } = useServices();
  const saveChanges = useSaveChanges();
  const [id] = useState(() => recordId ?? generateId());
  const record = useRecord(type, id);
  const [isNew] = useState(record === undefined);
  const draft = useDraft<EditableFields<Type>>({ ...defaults, ...record });
  const leaveScreen = useDiscardGuard(draft.isDirty || hasUnsavedDefaults);

  const validateDraft = (): EditableFields<Type> | null =>
    draft.parseValues(schema);

  const buildDraftChanges = (fields: EditableFields<Type>): Change[] => {
    if (isNew) {
      return [buildUpsert(type, id, fields)];
    }
    const dirtyEntries = draft.dirtyFields.map(name => [name, fields[name]]);
    return draft.isDirty
      ? [buildUpsert(type, id, Object.fromEntries(dirtyEntries))]
      : [];
  };

  const saveDraft = async ({
    before = [],
    after = [],
  }: RelatedChanges = {}): Promise<boolean> => {
    if (!isNew && !record) {
      dialogs.showAlert({
        title: 'Couldn’t save',
        message: 'This was deleted on another device.',
      });
      return false;
    }
    const fields = validateDraft();
    return (
      fields !== null &&
      saveChanges([...before, ...buildDraftChanges(fields), ...after])
    );
  };

  return {
    ...draft,
    id,
    isNew,
    record,
    validateDraft,
    saveDraft,
    leaveScreen,
    async saveAndLeave() {
      if (await saveDraft()) {
        leaveScreen();
      }
    },
    async deleteAndLeave(question) {
      const isConfirmed = await dialogs.requestConfirmation({
        ...question,
        confirmLabel: 'Delete',
        cancelLabel: 'Keep',
        confirmStyle: 'destructive',
      });
      if (isConfirmed && (await saveChanges([buildDelete(type, id)]))) {
        leaveScreen();
      }
    },
  };
}
