import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { IconButton } from '../../components/buttons/IconButton';
import { Fill, Row, Stack } from '../../components/layout/containers';
import { Body, Caption } from '../../components/text';
import { useAccount } from '../../contexts/AccountContext';
import { useNow } from '../../contexts/useNow';
import { formatAge } from '../../formatters/dates';
import { joinDetails } from '../../formatters/text';
import type { GearReply } from '../../model/gear/gearPost';
import { SPACING } from '../../theme/metrics';
import { ReportAndBlockActions } from '../moderation/ReportAndBlockActions';

const Quote = styled(Stack)`
  padding-left: ${SPACING.small}px;
  border-left-width: 2px;
  border-left-color: ${({ theme }) => theme.colors.border};
`;

export function GearReplyItem({ reply }: { reply: GearReply }): ReactElement {
  const now = useNow();
  const [isExpanded, setIsExpanded] = useState(false);
  const { id, authorId, authorName } = reply;
  const isOwn = authorId === useAccount().userId;

  return (
    <Quote>
      <Row>
        <Fill>
          <Caption>
            {joinDetails(
              isOwn ? 'You' : authorName,
              formatAge(reply.createdAt, now),
            )}
          </Caption>
          <Body selectable>{reply.text}</Body>
        </Fill>
        {!isOwn && (
          <IconButton
            icon="dots-vertical"
            color="textSecondary"
            label={`Options for ${authorName}’s reply`}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Row>
      {isExpanded && (
        <ReportAndBlockActions
          target={{ kind: 'gearReply', id }}
          author={{ id: authorId, name: authorName }}
        />
      )}
    </Quote>
  );
}
