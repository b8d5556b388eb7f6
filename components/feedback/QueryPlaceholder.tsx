import type { ReactElement } from 'react';
import type { ServerQuery } from '../../contexts/useServerQuery';
import { Button } from '../buttons/Button';
import { PaddedStack } from '../layout/containers';
import { LoadingList } from './LoadingList';
import { StatusMessage } from './StatusMessage';

/** The loading and error states of a server query. It renders nothing once the data is loaded. */
export function QueryPlaceholder({
  query,
}: {
  query: ServerQuery<unknown>;
}): ReactElement | null {
  if (query.status === 'failed') {
    return (
      <PaddedStack>
        <StatusMessage tone="error" title={query.errorMessage} />
        <Button label="Retry" onPress={query.reload} />
      </PaddedStack>
    );
  }
  return query.status === 'loading' ? <LoadingList rowCount={3} /> : null;
}
