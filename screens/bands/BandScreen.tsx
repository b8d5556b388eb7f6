import type { ReactElement } from 'react';
import { MissingRecordScreen } from '../../components/feedback/MissingRecordScreen';
import { useAccount, useRecord, useTable } from '../../contexts/AccountContext';
import { listBandMembers } from '../../model/bands/bandRoster';
import type { ScreenProps } from '../../navigation/routes';
import { BandMemberView } from './BandMemberView';
import { BandOwnerView } from './BandOwnerView';

export function BandScreen({ route }: ScreenProps<'Band'>): ReactElement {
  const { bandId } = route.params;
  const { userId } = useAccount();
  const band = useRecord('band', bandId);
  const members = listBandMembers(useTable('bandMember'), bandId);
  const ownMember = members.find(member => member.userId === userId);

  if (band?.ownerId === userId) {
    return <BandOwnerView band={band} members={members} />;
  }
  return band && ownMember ? (
    <BandMemberView band={band} members={members} ownMember={ownMember} />
  ) : (
    <MissingRecordScreen title="Band" />
  );
}
