import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { SPACING } from '../../theme/metrics';
import type { ColorName } from '../../theme/themes';
import { Icon, type IconName } from '../Icon';
import { Fill } from '../layout/containers';
import { Caption, RowTitle } from '../text';
import { useAnnouncement } from './useAnnouncement';

type Tone = 'info' | 'success' | 'warning' | 'error';

const TONES: Record<Tone, { color: ColorName; icon: IconName }> = {
  info: { color: 'accent', icon: 'information-outline' },
  success: { color: 'income', icon: 'check-circle-outline' },
  warning: { color: 'warning', icon: 'alert-outline' },
  error: { color: 'danger', icon: 'alert-circle-outline' },
};

const Box = styled.View<{ $color: ColorName }>`
  flex-direction: row;
  align-items: flex-start;
  gap: 12px;
  padding: ${SPACING.medium}px;
  border: 1px solid ${({ theme, $color }) => theme.colors[$color]};
`;

interface Props {
  tone: Tone;
  title: string;
  detail?: string;
}

/** A bordered box with a result, a warning or an error. */
export function StatusMessage({ tone, title, detail }: Props): ReactElement {
  const { color, icon } = TONES[tone];
  useAnnouncement(
    tone === 'info' ? null : [title, detail].filter(Boolean).join('. '),
  );
  return (
    <Box accessible role="alert" $color={color}>
      <Icon name={icon} color={color} />
      <Fill>
        <RowTitle>{title}</RowTitle>
        {detail ? <Caption>{detail}</Caption> : null}
      </Fill>
    </Box>
  );
}
