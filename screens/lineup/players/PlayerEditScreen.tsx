import type { ReactElement } from 'react';
import { LabeledValue } from '../../../components/feedback/LabeledValue';
import { MissingRecordScreen } from '../../../components/feedback/MissingRecordScreen';
import { useRecord } from '../../../contexts/AccountContext';
import { useDraft } from '../../../contexts/editing/useDraft';
import {
  useRoster,
  type RosterKey,
  type RosterMember,
} from '../../../contexts/lineup/useRoster';
import { pickChangedFields } from '../../../model/common/comparison';
import {
  pickTerms,
  termsSchema,
  type Terms,
} from '../../../model/lineup/terms';
import { buildUpsert, type Change } from '../../../model/sync/change';
import type { ScreenProps } from '../../../navigation/routes';
import { TermsEditor } from './TermsEditor';

interface FormProps {
  rosterKey: RosterKey;
  member: RosterMember;
}

function PlayerEditForm({ rosterKey, member }: FormProps): ReactElement {
  const { activeMembers } = useRoster(rosterKey);
  const draft = useDraft(pickTerms(member));

  const buildChanges = (terms: Terms): Change[] => {
    const fields = pickChangedFields(draft.initialValues, pickTerms(terms));
    return Object.keys(fields).length > 0
      ? [buildUpsert(rosterKey.memberType, member.id, fields)]
      : [];
  };

  return (
    <TermsEditor
      title="Edit Player"
      saveLabel="Save"
      draft={draft}
      schema={termsSchema}
      otherMembers={activeMembers.filter(({ id }) => id !== member.id)}
      buildChanges={buildChanges}
    >
      <LabeledValue label="Player" value={member.name} size="large" />
    </TermsEditor>
  );
}

export function PlayerEditScreen({
  route,
}: ScreenProps<'PlayerEdit'>): ReactElement {
  const { rosterKey, memberId } = route.params;
  const member = useRecord(rosterKey.memberType, memberId);
  return member ? (
    <PlayerEditForm rosterKey={rosterKey} member={member} />
  ) : (
    <MissingRecordScreen title="Edit Player" />
  );
}
