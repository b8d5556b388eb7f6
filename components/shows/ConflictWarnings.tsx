import type { ReactElement } from 'react';
import { useServices } from '../../contexts/AppContext';
import { describeConflict } from '../../formatters/shows';
import { groupItems } from '../../model/common/collections';
import type { Conflict } from '../../model/shows/findConflicts';
import { StatusMessage } from '../feedback/StatusMessage';

/** One warning for each kind of conflict, naming the shows. */
export function ConflictWarnings({
  conflicts,
}: {
  conflicts: Conflict[];
}): ReactElement {
  const timeZone = useServices().clock.getTimeZone();
  const descriptions = conflicts.map(conflict =>
    describeConflict(conflict, timeZone),
  );
  return (
    <>
      {[...groupItems(descriptions, ({ title }) => title)].map(
        ([title, group]) => (
          <StatusMessage
            key={title}
            tone="warning"
            title={title}
            detail={group.map(({ detail }) => detail).join('\n')}
          />
        ),
      )}
    </>
  );
}
