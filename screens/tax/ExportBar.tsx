import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import { ActionBar } from '../../components/layout/ActionBar';
import { FooterMessages } from '../../components/layout/FooterMessages';
import { useAccount, useRecord } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/AppContext';
import { useAsyncAction } from '../../contexts/useAsyncAction';
import { buildEntriesCsv } from '../../documents/entriesCsv';
import { renderTaxReport } from '../../documents/taxReport/renderTaxReport';
import type { IsoDate } from '../../model/common/isoDate';
import type { TaxYearSummary } from '../../model/tax/summarizeTaxYear';

interface Props {
  summary: TaxYearSummary;
  today: IsoDate;
}

/** Shares the year's CSV and PDF. It saves nothing and calls no server, so it works offline and after expiry. */
export function ExportBar({ summary, today }: Props): ReactElement {
  const { sharing } = useServices();
  const userName = useRecord('user', useAccount().userId)?.name ?? '';
  const { runAction, isRunning, errorMessage } = useAsyncAction();

  const shareDocuments = async (): Promise<void> => {
    // Building the documents blocks the thread, so the progress label must render first.
    await new Promise(resolve => requestAnimationFrame(resolve));
    await sharing.shareDocuments([
      {
        name: `${userName} ${summary.year} tax report`,
        format: 'pdf',
        content: renderTaxReport(summary, userName, today),
      },
      {
        name: `${userName} ${summary.year} entries`,
        format: 'csv',
        content: buildEntriesCsv(summary.entries),
      },
    ]);
  };

  return (
    <>
      {errorMessage !== null && (
        <FooterMessages>
          <StatusMessage
            tone="error"
            title="Couldn’t export"
            detail={errorMessage}
          />
        </FooterMessages>
      )}
      <ActionBar>
        <Button
          label={isRunning ? 'Preparing your files…' : 'Export PDF and CSV'}
          icon="export-variant"
          variant="primary"
          onPress={() => runAction(shareDocuments)}
        />
      </ActionBar>
    </>
  );
}
