import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { useAccount, useRecordState } from '../../contexts/AccountContext';
import { WalkthroughContext } from '../../contexts/learn/WalkthroughContext';
import { useSubscription } from '../../contexts/subscription/useSubscription';
import { formatCount } from '../../formatters/text';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../theme/metrics';
import type { ColorName } from '../../theme/themes';
import { LinkButton } from '../buttons/LinkButton';
import { Icon, type IconName } from '../Icon';
import { Row } from '../layout/containers';
import { Caption } from '../text';

const CenteredRow = styled(Row)`
  justify-content: center;
  padding: ${SPACING.tiny}px ${SPACING.medium}px;
`;

const StatusText = styled(Caption)`
  flex-shrink: 1;
`;

interface LineProps {
  icon: IconName;
  color: ColorName;
  text: string;
  children?: ReactNode;
}

function StatusLine({ icon, color, text, children }: LineProps): ReactElement {
  return (
    <CenteredRow>
      <Icon name={icon} color={color} size={18} />
      <StatusText $color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {text}
      </StatusText>
      {children}
    </CenteredRow>
  );
}

/** Says whether the server has every change: gold while connecting, and red with Retry. */
export function SyncStatusIndicator(): ReactElement | null {
  const navigation = useNavigation();
  const { retrySync } = useAccount();
  const status = useRecordState(state => state.connectionStatus);
  const unsentCount = useRecordState(state => state.unsentCount);
  const rejectionCount = useRecordState(state => state.rejections.length);
  const unsentChanges = formatCount(unsentCount, 'change');
  const isExpired = useSubscription()?.state === 'expired';
  const isPractice = useContext(WalkthroughContext) !== null;

  if (isPractice) {
    return null;
  }
  if (rejectionCount > 0) {
    return (
      <StatusLine
        icon="alert-circle-outline"
        color="danger"
        text={`Couldn’t save ${formatCount(rejectionCount, 'change')}`}
      >
        <LinkButton
          label="Review"
          onPress={() => navigation.navigate('RejectedChanges')}
        />
      </StatusLine>
    );
  }
  if (status === 'offline' || status === 'failed') {
    const problem = status === 'offline' ? 'Offline' : 'Can’t sync';
    return (
      <StatusLine
        icon="cloud-off-outline"
        color="danger"
        text={
          unsentCount > 0
            ? `${problem} · ${unsentChanges} on this phone`
            : problem
        }
      >
        <LinkButton label="Retry" onPress={retrySync} />
      </StatusLine>
    );
  }
  if (status === 'connecting') {
    return (
      <StatusLine
        icon="cloud-sync-outline"
        color="warning"
        text="Connecting…"
      />
    );
  }
  return unsentCount > 0 ? (
    <StatusLine
      icon="cloud-sync-outline"
      color="warning"
      text={
        isExpired
          ? `${unsentChanges} to send once you subscribe`
          : `${unsentChanges} to send`
      }
    />
  ) : (
    <StatusLine
      icon="cloud-check-outline"
      color="textSecondary"
      text="All changes saved"
    />
  );
}
