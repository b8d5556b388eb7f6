import type { ReactElement } from 'react';
import { HeaderPanel } from '../layout/HeaderPanel';
import { Screen } from '../layout/Screen';
import { EmptyState } from './EmptyState';

/** Replaces a screen whose record was deleted, or is no longer shared with the user. */
export function MissingRecordScreen({
  title,
}: {
  title: string;
}): ReactElement {
  return (
    <Screen>
      <HeaderPanel title={title} />
      <EmptyState
        icon="file-hidden"
        title="No longer available"
        message="It was deleted, or it isn’t shared with you any more. Go back to continue."
      />
    </Screen>
  );
}
