import { useMemo, type ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import { PaddedStack } from '../../components/layout/containers';
import { HeaderPanel } from '../../components/layout/HeaderPanel';
import { Screen } from '../../components/layout/Screen';
import { VirtualList } from '../../components/lists/VirtualList';
import { useTable } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/AppContext';
import { useImportWriter } from '../../contexts/import/useImportWriter';
import { useAsyncAction } from '../../contexts/useAsyncAction';
import {
  assertFileSizeAllowed,
  parseCsvTable,
} from '../../model/import/csvTable';
import {
  listPastImports,
  type PastImport,
} from '../../model/import/pastImports';
import { formatEntryCount } from './formatEntryCount';
import type { ImportResult } from './ImportEditor';
import type { ImportFile } from './MappingStep';
import { PastImportRow } from './PastImportRow';
import { ProgressFooter } from './ProgressFooter';

function ResultMessage({
  savedCount,
  unsavedCount,
}: ImportResult): ReactElement {
  const title = `Imported ${formatEntryCount(savedCount)}`;
  return unsavedCount === 0 ? (
    <StatusMessage
      tone="success"
      title={title}
      detail="Your totals on the Money tab are up to date."
    />
  ) : (
    <StatusMessage
      tone="warning"
      title={title}
      detail={`${formatEntryCount(unsavedCount)} couldn’t be saved. Import the file again to add the rest.`}
    />
  );
}

interface Props {
  result: ImportResult | null;
  onClearResult(): void;
  onOpenFile(file: ImportFile): void;
}

export function StartStep({
  result,
  onClearResult,
  onOpenFile,
}: Props): ReactElement {
  const { filePicker, dialogs } = useServices();
  const entries = useTable('moneyEntry');
  const pastImports = useMemo(
    () => listPastImports(entries.listAll()),
    [entries],
  );
  const { runAction, errorMessage } = useAsyncAction();
  const { undoImport, progressFraction } = useImportWriter();

  const openFile = async (): Promise<void> => {
    onClearResult();
    const pickedFile = await filePicker.pickCsvFile();
    if (pickedFile) {
      assertFileSizeAllowed(pickedFile.sizeBytes ?? 0);
      const table = parseCsvTable(await pickedFile.readText());
      onOpenFile({ name: pickedFile.name, table });
    }
  };

  const confirmUndo = async (pastImport: PastImport): Promise<void> => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Undo this import?',
      message: `This deletes its ${formatEntryCount(pastImport.entries.length)}, with any changes you’ve made since.`,
      confirmLabel: 'Undo import',
      cancelLabel: 'Keep',
      confirmStyle: 'destructive',
    });
    if (isConfirmed) {
      onClearResult();
      await undoImport(pastImport);
    }
  };

  return (
    <Screen>
      <HeaderPanel title="Import" />
      <VirtualList
        items={pastImports}
        getSectionTitle={() => 'Past imports'}
        renderItem={pastImport => (
          <PastImportRow
            pastImport={pastImport}
            onUndo={() => confirmUndo(pastImport)}
          />
        )}
        header={
          (result || errorMessage) && (
            <PaddedStack>
              {result && <ResultMessage {...result} />}
              {errorMessage && (
                <StatusMessage
                  tone="error"
                  title="Couldn’t open that file"
                  detail={errorMessage}
                />
              )}
            </PaddedStack>
          )
        }
        empty={
          <EmptyState
            icon="file-import-outline"
            title="Bring in your books"
            message="Choose a CSV file of your own spreadsheet, or a statement from PayPal, Cash App, Venmo, Chase or Bank of America. You check it before anything is added."
          />
        }
      />
      <ProgressFooter label="Undoing" fraction={progressFraction}>
        <Button
          label="Choose a CSV file"
          variant="primary"
          onPress={() => runAction(openFile)}
        />
      </ProgressFooter>
    </Screen>
  );
}
