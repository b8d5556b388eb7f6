import { useState, type ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { LabeledValue } from '../../components/feedback/LabeledValue';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import { EditorScreen } from '../../components/layout/EditorScreen';
import { FooterMessages } from '../../components/layout/FooterMessages';
import { useAccount, useTable } from '../../contexts/AccountContext';
import { useProgress } from '../../contexts/import/useProgress';
import { useAsyncAction } from '../../contexts/useAsyncAction';
import { formatCount, joinDetails } from '../../formatters/text';
import type { CsvTable } from '../../model/import/csvTable';
import {
  validateMapping,
  type ImportMapping,
} from '../../model/import/importMapping';
import {
  buildImportPreview,
  type ImportPreview,
} from '../../model/import/importPreview';
import { findKnownLayout } from '../../model/import/knownLayouts';
import { ColumnFields } from './ColumnFields';
import { MappingQuestions } from './MappingQuestions';
import { ProgressFooter } from './ProgressFooter';

export interface ImportFile {
  name: string;
  table: CsvTable;
}

interface Props {
  file: ImportFile;
  mapping: ImportMapping;
  onChange(mapping: ImportMapping): void;
  onPreview(preview: ImportPreview): void;
}

export function MappingStep({
  file: { name, table },
  mapping,
  onChange,
  onPreview,
}: Props): ReactElement {
  const { userId } = useAccount();
  const entries = useTable('moneyEntry');
  const { fraction, trackProgress } = useProgress();
  const { runAction, errorMessage } = useAsyncAction();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const errors = validateMapping(mapping);
  const isValid = Object.keys(errors).length === 0;

  const openPreview = async (): Promise<void> => {
    setIsSubmitted(true);
    if (isValid) {
      const preview = await trackProgress(reportProgress =>
        buildImportPreview(table, mapping, {
          userId,
          existingEntries: entries.listAll(),
          reportProgress,
        }),
      );
      onPreview(preview);
    }
  };

  const fieldProps = {
    table,
    mapping,
    onChange,
    errors: isSubmitted ? errors : {},
  };
  return (
    <EditorScreen
      title="Columns"
      hasErrors={isSubmitted && !isValid}
      footer={
        <>
          {errorMessage && (
            <FooterMessages>
              <StatusMessage
                tone="error"
                title="Couldn’t read that file"
                detail={errorMessage}
              />
            </FooterMessages>
          )}
          <ProgressFooter label="Reading rows" fraction={fraction}>
            <Button
              label="Preview"
              variant="primary"
              onPress={() => runAction(openPreview)}
            />
          </ProgressFooter>
        </>
      }
    >
      <LabeledValue
        label={joinDetails(
          findKnownLayout(table.headings)?.name ?? 'Spreadsheet',
          formatCount(table.rows.length, 'row'),
        )}
        value={name}
      />
      <MappingQuestions {...fieldProps} />
      <ColumnFields {...fieldProps} />
    </EditorScreen>
  );
}
