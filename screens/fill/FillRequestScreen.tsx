import type { ReactElement } from 'react';
import { FigureRow } from '../../components/feedback/LabeledValue';
import { MissingRecordScreen } from '../../components/feedback/MissingRecordScreen';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import { SyncStatusIndicator } from '../../components/feedback/SyncStatusIndicator';
import { PaddedStack } from '../../components/layout/containers';
import { HeaderPanel } from '../../components/layout/HeaderPanel';
import { Screen } from '../../components/layout/Screen';
import { SummaryPanel } from '../../components/layout/SummaryPanel';
import { ListRow } from '../../components/lists/ListRow';
import { VirtualList } from '../../components/lists/VirtualList';
import { Body } from '../../components/text';
import { useRecord } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/AppContext';
import { useNow, useToday } from '../../contexts/useNow';
import { formatAge } from '../../formatters/dates';
import { describeFillProgress, formatFillTitle } from '../../formatters/fill';
import { formatCentsCompact } from '../../formatters/money';
import { formatSetTimes, formatShowDate } from '../../formatters/shows';
import { joinDetails } from '../../formatters/text';
import type { ScreenProps } from '../../navigation/routes';
import { SentRequestActions } from './SentRequestActions';
import { getStatusAppearance, STATUS_APPEARANCES } from './statusAppearances';

/** A request that the user sent, with its responses. */
export function FillRequestScreen({
  route,
}: ScreenProps<'FillRequest'>): ReactElement {
  const request = useRecord('fillRequest', route.params.fillRequestId);
  const timeZone = useServices().clock.getTimeZone();
  const now = useNow();
  const today = useToday();
  if (request?.role !== 'sender') {
    return <MissingRecordScreen title="Fill Request" />;
  }
  const status = getStatusAppearance(request, now);
  const responses = request.responses
    .map(response => ({ ...response, id: response.userId }))
    .reverse();

  return (
    <Screen>
      <HeaderPanel title="Fill Request" />
      <VirtualList
        items={responses}
        getSectionTitle={() => 'Responses'}
        renderItem={({ name, answer, at }) => {
          const { label, icon, color } = STATUS_APPEARANCES[answer];
          return (
            <ListRow
              icon={icon}
              iconColor={color}
              title={name}
              subtitle={joinDetails(label, formatAge(at, now))}
            />
          );
        }}
        header={
          <>
            <SummaryPanel>
              <Body $align="center" numberOfLines={2}>
                {joinDetails(
                  formatFillTitle(request),
                  formatShowDate(request.date, today),
                )}
              </Body>
              <Body $align="center">{formatSetTimes(request, timeZone)}</Body>
              <FigureRow
                figures={[
                  { label: 'Status', value: status.label, color: status.color },
                  { label: 'Asked', value: String(request.recipientCount) },
                  { label: 'Pay', value: formatCentsCompact(request.payCents) },
                ]}
              />
            </SummaryPanel>
            <PaddedStack>
              <StatusMessage
                tone={request.status === 'filled' ? 'success' : 'info'}
                {...describeFillProgress(request, now)}
              />
              {request.message !== '' && <Body>“{request.message}”</Body>}
            </PaddedStack>
          </>
        }
      />
      <SyncStatusIndicator />
      <SentRequestActions request={request} now={now} />
    </Screen>
  );
}
