import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { LinkRow, ListRow } from '../../../components/lists/ListRow';
import { useAccount, useRecord } from '../../../contexts/AccountContext';
import {
  describeJoinRequest,
  MEMBER_STATUS_LABELS,
} from '../../../formatters/lineup';
import { joinDetails } from '../../../formatters/text';
import type { JoinRequest } from '../../../model/lineup/joinRequest';
import { STATUS_ICONS } from '../memberRows';

/** A confirmed or declined request, for either side. It opens its show if the user still has that. */
export function AnsweredRequestRow({
  request,
}: {
  request: JoinRequest;
}): ReactElement {
  const navigation = useNavigation();
  const isLeader = request.leaderId === useAccount().userId;
  const show = useRecord('show', request.showId);
  const RequestRow = show ? LinkRow : ListRow;
  return (
    <RequestRow
      {...STATUS_ICONS[request.status]}
      title={isLeader ? request.playerName : `You asked ${request.leaderName}`}
      subtitle={joinDetails(
        MEMBER_STATUS_LABELS[request.status],
        describeJoinRequest(request),
      )}
      onPress={
        show && (() => navigation.navigate('ShowDetail', { showId: show.id }))
      }
    />
  );
}
