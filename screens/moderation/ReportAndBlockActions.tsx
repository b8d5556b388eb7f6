import { useState, type ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { AlertCaption } from '../../components/feedback/AlertCaption';
import { Columns } from '../../components/layout/Columns';
import { Stack } from '../../components/layout/containers';
import { useAccount, useRecord } from '../../contexts/AccountContext';
import { useSaveIfConfirmed } from '../../contexts/lineup/useSaveIfConfirmed';
import type { ReportTarget } from '../../model/moderation/report';
import { getBlockId } from '../../model/network/block';
import { buildUpsert } from '../../model/sync/change';
import { ReportSheet } from './ReportSheet';

interface Props {
  target: ReportTarget;
  author: { id: string; name: string };
}

/** Reports `target` or blocks its author. It renders nothing for the user's own content. */
export function ReportAndBlockActions({
  target,
  author,
}: Props): ReactElement | null {
  const { userId } = useAccount();
  const saveIfConfirmed = useSaveIfConfirmed();
  const [reportState, setReportState] = useState<'none' | 'editing' | 'sent'>(
    'none',
  );
  const blockId = getBlockId(userId, author.id);
  const isBlocked = useRecord('block', blockId) !== undefined;
  if (author.id === userId) {
    return null;
  }

  const blockAuthor = (): Promise<boolean> =>
    saveIfConfirmed(
      {
        title: `Block ${author.name}?`,
        message:
          'You won’t get their messages, invitations, requests or gear posts. They aren’t told, and you can unblock them later.',
        confirmLabel: 'Block',
      },
      [
        buildUpsert('block', blockId, {
          blockedUserId: author.id,
          name: author.name,
        }),
      ],
    );

  return (
    <Stack>
      <Columns>
        <Button
          label="Report"
          accessibilityLabel={`Report ${author.name}`}
          icon="flag-outline"
          variant="muted"
          disabled={reportState === 'sent'}
          onPress={() => setReportState('editing')}
        />
        <Button
          label={isBlocked ? 'Blocked' : 'Block'}
          accessibilityLabel={`${isBlocked ? 'Blocked' : 'Block'} ${author.name}`}
          icon="cancel"
          variant="muted"
          disabled={isBlocked}
          onPress={blockAuthor}
        />
      </Columns>
      {reportState === 'sent' && (
        <AlertCaption>Report sent. Thanks for telling us.</AlertCaption>
      )}
      {reportState === 'editing' && (
        <ReportSheet
          target={target}
          onSent={() => setReportState('sent')}
          onClose={() => setReportState('none')}
        />
      )}
    </Stack>
  );
}
