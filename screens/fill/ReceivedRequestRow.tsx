import type { ReactElement } from 'react';
import { LabeledValue } from '../../components/feedback/LabeledValue';
import { ExpandableRow } from '../../components/lists/ExpandableRow';
import { Body } from '../../components/text';
import { useServices } from '../../contexts/AppContext';
import { formatFullDate, formatShortDate } from '../../formatters/dates';
import { formatFillTitle } from '../../formatters/fill';
import { formatCentsCompact } from '../../formatters/money';
import { formatSetTimes } from '../../formatters/shows';
import { joinDetails } from '../../formatters/text';
import {
  getFillStatus,
  type ReceivedFillRequest,
} from '../../model/fill/fillRequest';
import { ReportAndBlockActions } from '../moderation/ReportAndBlockActions';
import { OpenShowButton } from '../payouts/OpenShowButton';
import { AnswerActions } from './AnswerActions';
import { getStatusAppearance } from './statusAppearances';

interface Props {
  request: ReceivedFillRequest;
  now: number;
  isInitiallyExpanded: boolean;
}

export function ReceivedRequestRow({
  request,
  now,
  isInitiallyExpanded,
}: Props): ReactElement {
  const { senderId, senderName, message } = request;
  const timeZone = useServices().clock.getTimeZone();
  const status = getStatusAppearance(request, now);
  const statusLine = joinDetails(status.label, formatShortDate(request.date));
  const isOpen = getFillStatus(request, now) === 'open';

  return (
    <ExpandableRow
      icon={status.icon}
      iconColor={status.color}
      title={formatFillTitle(request)}
      subtitle={`${statusLine}\n${senderName}`}
      value={formatCentsCompact(request.payCents)}
      isInitiallyExpanded={isInitiallyExpanded}
    >
      <LabeledValue
        label={formatFullDate(request.date)}
        value={formatSetTimes(request, timeZone)}
      />
      {message !== '' && <Body>{message}</Body>}
      {isOpen && <AnswerActions request={request} />}
      <OpenShowButton showId={request.showId} />
      <ReportAndBlockActions
        target={{ kind: 'fillRequest', id: request.id }}
        author={{ id: senderId, name: senderName }}
      />
    </ExpandableRow>
  );
}
