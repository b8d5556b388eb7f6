import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { LinkButton } from '../../../components/buttons/LinkButton';
import { FigureRow } from '../../../components/feedback/LabeledValue';
import { StatusMessage } from '../../../components/feedback/StatusMessage';
import { EditorScreen } from '../../../components/layout/EditorScreen';
import { ListRow } from '../../../components/lists/ListRow';
import { Caption } from '../../../components/text';
import { formatSignedCents } from '../../../formatters/money';
import { formatCount, joinDetails } from '../../../formatters/text';
import {
  isIncludedByDefault,
  type ImportCandidate,
  type ImportPreview,
} from '../../../model/import/importPreview';
import { sumAmounts } from '../../../model/money/amounts';
import type { EntryKind } from '../../../model/money/moneyEntry';
import { formatEntryCount } from '../formatEntryCount';
import { ProgressFooter } from '../ProgressFooter';
import { CandidateRow } from './CandidateRow';
import {
  listCandidateSections,
  type CandidateSection,
} from './candidateSections';
import { PreviewSection } from './PreviewSection';

function SelectionSummary({
  selection,
}: {
  selection: Set<ImportCandidate>;
}): ReactElement {
  const figures = useMemo(() => {
    const entries = [...selection].map(candidate => candidate.fields);
    const formatTotal = (kind: EntryKind): string =>
      formatSignedCents(
        kind,
        sumAmounts(entries.filter(entry => entry.kind === kind)),
      );
    return [
      { label: 'To import', value: formatEntryCount(entries.length) },
      {
        label: 'Income',
        value: formatTotal('income'),
        color: 'income' as const,
      },
      {
        label: 'Expenses',
        value: formatTotal('expense'),
        color: 'expense' as const,
      },
    ];
  }, [selection]);

  return selection.size > 0 ? (
    <FigureRow figures={figures} />
  ) : (
    <StatusMessage
      tone="info"
      title="Nothing to import"
      detail="Every row is left out or skipped. The reasons are below."
    />
  );
}

function describeOmissions(
  { candidates, skippedRows }: ImportPreview,
  includedCount: number,
): string {
  const excludedCount = candidates.length - includedCount;
  return joinDetails(
    excludedCount > 0 ? `${formatCount(excludedCount, 'row')} left out` : null,
    skippedRows.length > 0
      ? `${formatCount(skippedRows.length, 'row')} skipped`
      : null,
  );
}

interface Props {
  preview: ImportPreview;
  progressFraction: number | null;
  onBack(): void;
  onImport(candidates: ImportCandidate[]): Promise<void>;
}

export function PreviewStep({
  preview,
  progressFraction,
  onBack,
  onImport,
}: Props): ReactElement {
  const sections = useMemo(
    () => listCandidateSections(preview.candidates),
    [preview],
  );
  const [selection, setSelection] = useState(
    () => new Set(preview.candidates.filter(isIncludedByDefault)),
  );

  const setIncluded = (
    candidates: ImportCandidate[],
    isIncluded: boolean,
  ): void => {
    const nextSelection = new Set(selection);
    for (const candidate of candidates) {
      if (isIncluded) {
        nextSelection.add(candidate);
      } else {
        nextSelection.delete(candidate);
      }
    }
    setSelection(nextSelection);
  };

  const renderSection = ({
    title,
    note,
    candidates,
  }: CandidateSection): ReactElement => {
    const hasSelection = candidates.some(candidate => selection.has(candidate));
    const actionLabel = hasSelection ? 'Clear' : 'Select all';
    return (
      <PreviewSection
        key={title}
        title={title}
        note={note}
        action={
          <LinkButton
            label={actionLabel}
            accessibilityLabel={`${actionLabel}: ${title}`}
            onPress={() => setIncluded(candidates, !hasSelection)}
          />
        }
        items={candidates}
        renderItem={candidate => (
          <CandidateRow
            candidate={candidate}
            isIncluded={selection.has(candidate)}
            onChange={isIncluded => setIncluded([candidate], isIncluded)}
          />
        )}
      />
    );
  };

  const omissions = describeOmissions(preview, selection.size);
  return (
    <EditorScreen
      title="Preview"
      hasErrors={false}
      footer={
        <ProgressFooter label="Importing" fraction={progressFraction}>
          <Button label="Columns" onPress={onBack} />
          <Button
            label="Import"
            accessibilityLabel={`Import ${formatEntryCount(selection.size)}`}
            variant="primary"
            disabled={selection.size === 0}
            onPress={() => onImport([...selection])}
          />
        </ProgressFooter>
      }
    >
      <SelectionSummary selection={selection} />
      {omissions !== '' && (
        <Caption $align="center" $color="warning">
          {omissions}
        </Caption>
      )}
      {sections.map(renderSection)}
      <PreviewSection
        title="Skipped"
        items={preview.skippedRows}
        renderItem={({ rowNumber, cells, reason }) => (
          <ListRow
            title={`Row ${rowNumber}`}
            subtitle={joinDetails(...cells)}
            warning={reason}
          />
        )}
      />
    </EditorScreen>
  );
}
