// SKELETON
import type { ReactElement } from 'react';
import type { LineupMember } from '../../model/lineup/lineupMember';

export function InvitationActions(_props: {
  member: LineupMember;
}): ReactElement | null {
  return null;
}
