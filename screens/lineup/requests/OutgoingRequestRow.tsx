import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { ExpandableRow } from '../../../components/lists/ExpandableRow';
import { useSaveIfConfirmed } from '../../../contexts/lineup/useSaveIfConfirmed';
import { describeJoinRequest } from '../../../formatters/lineup';
import type { JoinRequest } from '../../../model/lineup/joinRequest';
import { buildDelete } from '../../../model/sync/change';
import { STATUS_ICONS } from '../memberRows';

/** An open request as the player who made it sees it. */
export function OutgoingRequestRow({
  request,
}: {
  request: JoinRequest;
}): ReactElement {
  const saveIfConfirmed = useSaveIfConfirmed();

  const withdrawRequest = (): Promise<boolean> =>
    saveIfConfirmed(
      {
        title: 'Withdraw this request?',
        message: `${request.leaderName} can no longer confirm it.`,
        confirmLabel: 'Withdraw',
      },
      [buildDelete('joinRequest', request.id)],
    );

  return (
    <ExpandableRow
      {...STATUS_ICONS.requested}
      title={`You asked ${request.leaderName}`}
      subtitle={describeJoinRequest(request)}
      warning="Requested"
    >
      <Button
        label="Withdraw request"
        variant="destructive"
        onPress={withdrawRequest}
      />
    </ExpandableRow>
  );
}
