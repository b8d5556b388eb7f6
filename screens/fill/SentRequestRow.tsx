import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { LinkRow } from '../../components/lists/ListRow';
import { formatShortDate } from '../../formatters/dates';
import { formatFillTitle } from '../../formatters/fill';
import { formatCentsCompact } from '../../formatters/money';
import { formatCount, joinDetails } from '../../formatters/text';
import type { SentFillRequest } from '../../model/fill/fillRequest';
import { getStatusAppearance } from './statusAppearances';

interface Props {
  request: SentFillRequest;
  now: number;
}

export function SentRequestRow({ request, now }: Props): ReactElement {
  const navigation = useNavigation();
  const status = getStatusAppearance(request, now);
  const statusLine = joinDetails(status.label, formatShortDate(request.date));
  return (
    <LinkRow
      icon={status.icon}
      iconColor={status.color}
      title={formatFillTitle(request)}
      subtitle={`${statusLine}\n${formatCount(request.recipientCount, 'musician')} asked`}
      value={formatCentsCompact(request.payCents)}
      onPress={() =>
        navigation.navigate('FillRequest', { fillRequestId: request.id })
      }
    />
  );
}
