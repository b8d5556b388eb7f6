import type { ReactElement } from 'react';
import { IconButton } from '../../components/buttons/IconButton';
import { ListRow } from '../../components/lists/ListRow';
import { useServices } from '../../contexts/AppContext';
import { formatMediumDate } from '../../formatters/dates';
import { listDistinct } from '../../model/common/collections';
import { getZonedIsoDate } from '../../model/common/zonedTime';
import type { PastImport } from '../../model/import/pastImports';
import { formatEntryCount } from './formatEntryCount';

interface Props {
  pastImport: PastImport;
  onUndo(): unknown;
}

export function PastImportRow({ pastImport, onUndo }: Props): ReactElement {
  const { clock } = useServices();
  const { entries, firstDate, lastDate, importedAt } = pastImport;
  const title = formatEntryCount(entries.length);
  const period = listDistinct([firstDate, lastDate])
    .map(formatMediumDate)
    .join(' to ');
  const importDate = getZonedIsoDate(importedAt, clock.getTimeZone());
  return (
    <ListRow
      title={title}
      subtitle={`${period}\nImported ${formatMediumDate(importDate)}`}
      trailing={
        <IconButton
          icon="undo-variant"
          label={`Undo the import of ${title}`}
          onPress={onUndo}
        />
      }
    />
  );
}
