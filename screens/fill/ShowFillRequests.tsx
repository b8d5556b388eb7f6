import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { LinkRow } from '../../components/lists/ListRow';
import { useTables } from '../../contexts/AccountContext';
import { useNow } from '../../contexts/useNow';
import { formatInstrument, joinDetails } from '../../formatters/text';
import { listVacatedSlots } from '../../model/fill/fillLists';
import { canRequestFill, getFillStatus } from '../../model/fill/fillRequest';
import type { Show } from '../../model/shows/show';
import { SentRequestRow } from './SentRequestRow';

/** The open requests of the user's own show, and an offer to replace each player who dropped out. */
export function ShowFillRequests({
  show,
}: {
  show: Show;
}): ReactElement | null {
  const showId = show.id;
  const navigation = useNavigation();
  const now = useNow();
  const tables = useTables('fillRequest', 'lineupMember');
  if (!canRequestFill(show, now)) {
    return null;
  }
  const openRequests = tables.fillRequest
    .listByShow(showId)
    .filter(request => request.role === 'sender')
    .filter(request => getFillStatus(request, now) === 'open');
  const vacatedSlots = listVacatedSlots(
    tables.lineupMember.listByShow(showId),
    openRequests,
  );

  return (
    <>
      {vacatedSlots.map(({ id, name, instrument, agreedPayCents }) => (
        <LinkRow
          key={id}
          icon="account-alert-outline"
          iconColor="warning"
          title={`Find a sub for ${name}`}
          subtitle={joinDetails(
            formatInstrument(instrument),
            'Ask musicians nearby',
          )}
          onPress={() =>
            navigation.navigate('FillRequestCreate', {
              showId,
              instrument,
              payCents: agreedPayCents,
            })
          }
        />
      ))}
      {openRequests.map(request => (
        <SentRequestRow key={request.id} request={request} now={now} />
      ))}
      {vacatedSlots.length === 0 && (
        <LinkRow
          icon="bullhorn-outline"
          title={openRequests.length > 0 ? 'Find another sub' : 'Find a sub'}
          onPress={() => navigation.navigate('FillRequestCreate', { showId })}
        />
      )}
    </>
  );
}
