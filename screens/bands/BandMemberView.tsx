import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import { SyncStatusIndicator } from '../../components/feedback/SyncStatusIndicator';
import { ActionBar } from '../../components/layout/ActionBar';
import { PaddedStack } from '../../components/layout/containers';
import { HeaderPanel } from '../../components/layout/HeaderPanel';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { ListRow } from '../../components/lists/ListRow';
import { useSaveIfConfirmed } from '../../contexts/lineup/useSaveIfConfirmed';
import { useSaveChanges } from '../../contexts/useSaveChanges';
import { formatTerms } from '../../formatters/lineup';
import type { BandMember } from '../../model/bands/bandMember';
import type { BandRoster } from '../../model/bands/bandRoster';
import { buildUpsert } from '../../model/sync/change';
import { ChatButton } from '../chats/ChatButton';
import { describeLeaderRow, describeMemberRow } from '../lineup/memberRows';

interface Props extends BandRoster {
  ownMember: BandMember;
}

/** Another leader's band, which the user is invited to or belongs to. */
export function BandMemberView({
  band,
  members,
  ownMember,
}: Props): ReactElement {
  const navigation = useNavigation();
  const saveChanges = useSaveChanges();
  const saveIfConfirmed = useSaveIfConfirmed();
  const isInvited = ownMember.status === 'invited';
  const leaveLabel = isInvited ? 'Decline' : 'Leave';

  const acceptInvitation = (): Promise<boolean> =>
    saveChanges([
      buildUpsert('bandMember', ownMember.id, { status: 'accepted' }),
    ]);

  const leaveBand = async (): Promise<void> => {
    const isSaved = await saveIfConfirmed(
      {
        title: `${leaveLabel} ${band.name}?`,
        message: `You stay on any show you’re booked for. Only ${band.ownerName} can invite you back.`,
        confirmLabel: leaveLabel,
      },
      [buildUpsert('bandMember', ownMember.id, { status: 'declined' })],
    );
    if (isSaved) {
      navigation.goBack();
    }
  };

  return (
    <Screen>
      <HeaderPanel title={band.name} />
      <ScrollContent>
        {isInvited && (
          <PaddedStack>
            <StatusMessage
              tone="info"
              title={`${band.ownerName} invited you`}
              detail={formatTerms(ownMember)}
            />
          </PaddedStack>
        )}
        <SectionHeader title="Players" />
        <ListRow {...describeLeaderRow(band.ownerName)} />
        {members.map(member => (
          <ListRow key={member.id} {...describeMemberRow(member)} />
        ))}
      </ScrollContent>
      <SyncStatusIndicator />
      <ActionBar>
        {isInvited ? (
          <Button label="Accept" variant="primary" onPress={acceptInvitation} />
        ) : (
          <ChatButton type="band" parentId={band.id} />
        )}
        <Button label={leaveLabel} variant="destructive" onPress={leaveBand} />
      </ActionBar>
    </Screen>
  );
}
