import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { StatusMessage } from '../../../components/feedback/StatusMessage';
import { Stack } from '../../../components/layout/containers';
import { Caption } from '../../../components/text';
import { useShareAccountExport } from '../../../contexts/account/useShareAccountExport';
import { useAsyncAction } from '../../../contexts/useAsyncAction';

export function ExportDataButton(): ReactElement {
  const shareExport = useShareAccountExport();
  const { runAction, errorMessage } = useAsyncAction();
  return (
    <Stack>
      <Button
        label="Export all data"
        icon="export-variant"
        onPress={() => runAction(shareExport)}
      />
      {errorMessage ? (
        <StatusMessage tone="error" title={errorMessage} />
      ) : (
        <Caption>
          One JSON file with your records and messages, without receipt photos.
        </Caption>
      )}
    </Stack>
  );
}
