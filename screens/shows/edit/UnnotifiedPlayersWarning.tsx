import type { ReactElement } from 'react';
import { StatusMessage } from '../../../components/feedback/StatusMessage';
import { useTable } from '../../../contexts/AccountContext';
import { describeUnnotifiedPlayers } from '../../../formatters/lineup';
import {
  listScheduleChanges,
  type ShowSchedule,
} from '../../../formatters/showChanges';
import type { Show } from '../../../model/shows/show';

interface Props {
  show: Show;
  draft: ShowSchedule;
}

/** Names the players without an account when `draft` reschedules or cancels `show`. */
export function UnnotifiedPlayersWarning({
  show,
  draft,
}: Props): ReactElement | null {
  const detail = describeUnnotifiedPlayers(
    useTable('lineupMember').listByShow(show.id),
  );
  const isLineupNotified =
    draft.status === 'cancelled'
      ? show.status !== 'cancelled'
      : listScheduleChanges(show, draft).length > 0;
  if (!isLineupNotified || detail === null) {
    return null;
  }
  return <StatusMessage tone="warning" title="Pass this on" detail={detail} />;
}
