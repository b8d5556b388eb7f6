import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { Columns } from '../../../components/layout/Columns';
import { ExpandableRow } from '../../../components/lists/ExpandableRow';
import { useSaveIfConfirmed } from '../../../contexts/lineup/useSaveIfConfirmed';
import { describeJoinRequest } from '../../../formatters/lineup';
import type { JoinRequest } from '../../../model/lineup/joinRequest';
import { buildUpsert } from '../../../model/sync/change';
import { STATUS_ICONS } from '../memberRows';

interface Props {
  request: JoinRequest;
  /** The show to preselect when confirming. */
  showId?: string;
}

/** An open request as its leader sees it. */
export function IncomingRequestRow({ request, showId }: Props): ReactElement {
  const navigation = useNavigation();
  const saveIfConfirmed = useSaveIfConfirmed();
  const { id: requestId, playerName } = request;

  const declineRequest = (): Promise<boolean> =>
    saveIfConfirmed(
      {
        title: 'Decline this request?',
        message: `${playerName} is told, but not whether you have a show that day.`,
        confirmLabel: 'Decline',
      },
      [buildUpsert('joinRequest', requestId, { status: 'declined' })],
    );

  return (
    <ExpandableRow
      {...STATUS_ICONS.requested}
      title={playerName}
      subtitle={describeJoinRequest(request)}
      warning="Asks to join"
    >
      <Columns>
        <Button
          label="Confirm"
          accessibilityLabel={`Confirm ${playerName}`}
          variant="primary"
          onPress={() =>
            navigation.navigate('JoinRequestConfirm', { requestId, showId })
          }
        />
        <Button
          label="Decline"
          accessibilityLabel={`Decline ${playerName}`}
          variant="destructive"
          onPress={declineRequest}
        />
      </Columns>
    </ExpandableRow>
  );
}
