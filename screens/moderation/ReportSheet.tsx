import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import { buildOptions, OptionField } from '../../components/inputs/OptionGrid';
import { BottomSheet } from '../../components/layout/BottomSheet';
import { Columns } from '../../components/layout/Columns';
import { useDraft } from '../../contexts/editing/useDraft';
import { useSendReport } from '../../contexts/moderation/useSendReport';
import { useAsyncAction } from '../../contexts/useAsyncAction';
import {
  REPORT_REASONS,
  reportSchema,
  type ReportReason,
  type ReportTarget,
} from '../../model/moderation/report';

const TITLES: Record<ReportTarget['kind'], string> = {
  message: 'Report this message',
  gearPost: 'Report this post',
  gearReply: 'Report this reply',
  fillRequest: 'Report this request',
  profile: 'Report this profile',
};

const REASON_OPTIONS = buildOptions(REPORT_REASONS, {
  spam: 'Spam',
  harassment: 'Harassment',
  offensive: 'Offensive',
  other: 'Other',
});

interface Props {
  target: ReportTarget;
  onSent(): void;
  onClose(): void;
}

export function ReportSheet({ target, onSent, onClose }: Props): ReactElement {
  const sendReport = useSendReport();
  const { runAction, errorMessage } = useAsyncAction();
  const draft = useDraft<{ target: ReportTarget; reason: ReportReason | null }>(
    {
      target,
      reason: null,
    },
  );

  const submitReport = async (): Promise<void> => {
    const report = draft.parseValues(reportSchema);
    if (report && (await runAction(() => sendReport(report)))) {
      onSent();
    }
  };

  return (
    <BottomSheet title={TITLES[target.kind]} onClose={onClose}>
      <OptionField
        label="Reason"
        hint="They aren’t told who reported it."
        options={REASON_OPTIONS}
        columnCount={2}
        {...draft.bindField('reason')}
      />
      {errorMessage && <StatusMessage tone="error" title={errorMessage} />}
      <Columns>
        <Button label="Cancel" variant="muted" onPress={onClose} />
        <Button label="Send report" variant="primary" onPress={submitReport} />
      </Columns>
    </BottomSheet>
  );
}
