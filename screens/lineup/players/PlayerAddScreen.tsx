import type { ReactElement } from 'react';
import { LabeledValue } from '../../../components/feedback/LabeledValue';
import { useDraft } from '../../../contexts/editing/useDraft';
import { useRoster } from '../../../contexts/lineup/useRoster';
import { isSamePlayer } from '../../../model/lineup/player';
import { DEFAULT_TERMS, termsSchema } from '../../../model/lineup/terms';
import type { ScreenProps } from '../../../navigation/routes';
import { TermsEditor } from './TermsEditor';

/** Sets the terms of the musician or contact chosen in the picker. */
export function PlayerAddScreen({
  route,
}: ScreenProps<'PlayerAdd'>): ReactElement {
  const { rosterKey, player, instrument } = route.params;
  const { activeMembers, buildInvitation } = useRoster(rosterKey);
  const draft = useDraft({ ...DEFAULT_TERMS, instrument });

  return (
    <TermsEditor
      title="Part and Pay"
      saveLabel={player.userId === null ? 'Add' : 'Invite'}
      draft={draft}
      schema={termsSchema}
      otherMembers={activeMembers.filter(
        member => !isSamePlayer(member, player),
      )}
      buildChanges={terms => [buildInvitation(player, terms)]}
    >
      <LabeledValue label="Player" value={player.name} size="large" />
    </TermsEditor>
  );
}
