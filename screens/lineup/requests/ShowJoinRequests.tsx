import type { ReactElement } from 'react';
import { useTable } from '../../../contexts/AccountContext';
import { isRequestedShow } from '../../../model/lineup/joinRequest';
import type { Show } from '../../../model/shows/show';
import { IncomingRequestRow } from './IncomingRequestRow';

/** The open requests that the owner could confirm onto `show`. */
export function ShowJoinRequests({ show }: { show: Show }): ReactElement {
  const requests = useTable('joinRequest')
    .listAll()
    .filter(
      request =>
        request.status === 'requested' && isRequestedShow(request, show),
    );
  return (
    <>
      {requests.map(request => (
        <IncomingRequestRow
          key={request.id}
          request={request}
          showId={show.id}
        />
      ))}
    </>
  );
}
