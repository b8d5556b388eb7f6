import type { ReactElement, ReactNode } from 'react';
import type { z } from 'zod';
import { Button } from '../../../components/buttons/Button';
import { ActionBar } from '../../../components/layout/ActionBar';
import { EditorScreen } from '../../../components/layout/EditorScreen';
import { useDiscardGuard } from '../../../contexts/editing/useDiscardGuard';
import type { Draft } from '../../../contexts/editing/useDraft';
import type { RosterMember } from '../../../contexts/lineup/useRoster';
import { useSaveChanges } from '../../../contexts/useSaveChanges';
import { describePayerConflict, type Terms } from '../../../model/lineup/terms';
import type { Change } from '../../../model/sync/change';
import { TermsFields } from './TermsFields';

interface Props<Values extends Terms, Output> {
  title: string;
  saveLabel: string;
  draft: Draft<Values>;
  schema: z.ZodType<Output>;
  /** The active members other than the one being edited. */
  otherMembers: readonly RosterMember[];
  buildChanges(values: Output): Change[];
  /** Displayed above the terms. */
  children: ReactNode;
}

/** The form of every screen that sets a player's instrument, payment role and pay. */
export function TermsEditor<Values extends Terms, Output>({
  title,
  saveLabel,
  draft,
  schema,
  otherMembers,
  buildChanges,
  children,
}: Props<Values, Output>): ReactElement {
  const saveChanges = useSaveChanges();
  const leaveScreen = useDiscardGuard(draft.isDirty);
  const payerConflict = describePayerConflict(draft.values, otherMembers);

  const saveAndLeave = async (): Promise<void> => {
    const values = draft.parseValues(schema);
    if (values && !payerConflict && (await saveChanges(buildChanges(values)))) {
      leaveScreen();
    }
  };

  return (
    <EditorScreen
      title={title}
      hasErrors={draft.hasErrors || payerConflict !== undefined}
      footer={
        <ActionBar>
          <Button label={saveLabel} variant="primary" onPress={saveAndLeave} />
        </ActionBar>
      }
    >
      {children}
      <TermsFields bindField={draft.bindField} payerConflict={payerConflict} />
    </EditorScreen>
  );
}
