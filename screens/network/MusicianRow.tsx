import type { ReactElement } from 'react';
import { ExpandableRow } from '../../components/lists/ExpandableRow';
import type { ListRowProps } from '../../components/lists/ListRow';
import { describeMusician } from '../../formatters/musicians';
import type {
  NetworkEntry,
  Relation,
} from '../../model/network/networkEntries';
import { ReportAndBlockActions } from '../moderation/ReportAndBlockActions';
import { ConnectionActions } from './ConnectionActions';

const APPEARANCES: Record<
  Relation,
  Pick<ListRowProps, 'icon' | 'iconColor' | 'warning'>
> = {
  incoming: {
    icon: 'account-question-outline',
    iconColor: 'warning',
    warning: 'Wants to connect',
  },
  connected: { icon: 'account-check-outline', iconColor: 'income' },
  outgoing: {
    icon: 'clock-outline',
    iconColor: 'warning',
    warning: 'Request sent',
  },
  contact: { icon: 'account-outline' },
  none: { icon: 'account-outline' },
};

export function MusicianRow({ entry }: { entry: NetworkEntry }): ReactElement {
  return (
    <ExpandableRow
      {...APPEARANCES[entry.relation]}
      title={entry.name}
      subtitle={describeMusician(entry)}
      isInitiallyExpanded={entry.relation === 'incoming'}
    >
      <ConnectionActions entry={entry} />
      <ReportAndBlockActions
        target={{ kind: 'profile', id: entry.id }}
        author={entry}
      />
    </ExpandableRow>
  );
}
