import { memo, useState, type ReactElement } from 'react';
import { Body, Caption } from '../../components/text';
import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/AppContext';
import { formatMessageTime } from '../../formatters/chats';
import type { Message } from '../../model/chats/message';
import type { IsoDate } from '../../model/common/isoDate';
import { ReportAndBlockActions } from '../moderation/ReportAndBlockActions';
import {
  MessageContainer,
  OwnMessageBox,
  ReceivedMessageBox,
} from './messageLayout';

interface Props {
  message: Message;
  today: IsoDate;
}

/** A stored message. A tap on another member's reveals Report and Block. */
export const MessageRow = memo(function MessageRowContent({
  message,
  today,
}: Props): ReactElement {
  const { userId } = useAccount();
  const { clock } = useServices();
  const [isExpanded, setIsExpanded] = useState(false);
  const { id, senderId, senderName, text } = message;
  const time = formatMessageTime(message.sentAt, today, clock.getTimeZone());

  if (senderId === userId) {
    return (
      <MessageContainer>
        <OwnMessageBox
          accessible
          aria-label={`You: ${text}, ${time}`}
          $color="accent"
        >
          <Body>{text}</Body>
          <Caption $align="right">{time}</Caption>
        </OwnMessageBox>
      </MessageContainer>
    );
  }
  return (
    <MessageContainer>
      <ReceivedMessageBox
        label={`${senderName}: ${text}, ${time}`}
        accessibilityHint="Shows Report and Block"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Caption $color="accent" numberOfLines={1}>
          {senderName}
        </Caption>
        <Body>{text}</Body>
        <Caption>{time}</Caption>
      </ReceivedMessageBox>
      {isExpanded && (
        <ReportAndBlockActions
          target={{ kind: 'message', id }}
          author={{ id: senderId, name: senderName }}
        />
      )}
    </MessageContainer>
  );
});
