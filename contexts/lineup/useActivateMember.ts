import { describePayerConflict } from '../../model/lineup/terms';
import { buildUpsert } from '../../model/sync/change';
import { useServices } from '../AppContext';
import { useSaveChanges } from '../useSaveChanges';
import { useRoster, type RosterKey, type RosterMember } from './useRoster';

/** Returns a function that invites or confirms `member`, unless that would make a second payer. */
export function useActivateMember(
  rosterKey: RosterKey,
  member: RosterMember,
): (status: 'invited' | 'confirmed') => Promise<unknown> {
  const { dialogs } = useServices();
  const saveChanges = useSaveChanges();
  const { activeMembers } = useRoster(rosterKey);
  return status => {
    const message = describePayerConflict(
      member,
      activeMembers.filter(({ id }) => id !== member.id),
    );
    return message
      ? dialogs.showAlert({ title: 'Change the payment role first', message })
      : saveChanges([buildUpsert(rosterKey.memberType, member.id, { status })]);
  };
}
