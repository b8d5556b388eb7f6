import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { Stack } from '../../components/layout/containers';
import { ExpandableRow } from '../../components/lists/ExpandableRow';
import type { ListRowProps } from '../../components/lists/ListRow';
import { Body, Caption } from '../../components/text';
import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/AppContext';
import { useToday } from '../../contexts/useNow';
import { describeGearDeadline } from '../../formatters/gear';
import { formatCount, joinDetails } from '../../formatters/text';
import type { GearPost, GearPostStatus } from '../../model/gear/gearPost';
import { ReportAndBlockActions } from '../moderation/ReportAndBlockActions';
import { GearReplyItem } from './GearReplyItem';
import { OwnPostActions } from './OwnPostActions';

// A row's title can truncate a longer item on a narrow phone.
const MAX_TITLE_LENGTH = 28;

const APPEARANCES: Record<
  GearPostStatus,
  Pick<ListRowProps, 'icon' | 'iconColor'>
> = {
  open: { icon: 'guitar-electric', iconColor: 'accent' },
  resolved: { icon: 'check-circle-outline', iconColor: 'income' },
  expired: { icon: 'clock-outline', iconColor: 'textSecondary' },
};

interface Props {
  post: GearPost;
  isInitiallyExpanded: boolean;
  /** Called after the user resolves or deletes the post. */
  onChange(): void;
}

export function GearPostRow({
  post,
  isInitiallyExpanded,
  onChange,
}: Props): ReactElement {
  const navigation = useNavigation();
  const { clock } = useServices();
  const today = useToday();
  const isOwn = post.authorId === useAccount().userId;
  const { id, item, replies } = post;
  const subtitleLines = [
    joinDetails(
      describeGearDeadline(post, today, clock.getTimeZone()),
      replies.length > 0 && formatCount(replies.length, 'reply', 'replies'),
    ),
    joinDetails(isOwn ? 'You' : post.authorName, post.areaName),
  ];

  return (
    <ExpandableRow
      {...APPEARANCES[post.status]}
      title={item}
      subtitle={subtitleLines.join('\n')}
      isInitiallyExpanded={isInitiallyExpanded}
    >
      {item.length > MAX_TITLE_LENGTH && <Body>{item}</Body>}
      {replies.length === 0 && <Caption>No replies.</Caption>}
      {replies.map(reply => (
        <GearReplyItem key={reply.id} reply={reply} />
      ))}
      <Stack>
        {post.status === 'open' && (
          <Button
            label="Reply"
            icon="reply-outline"
            variant={isOwn ? 'secondary' : 'primary'}
            onPress={() =>
              navigation.navigate('GearReplyCreate', { postId: id, item })
            }
          />
        )}
        {isOwn && <OwnPostActions post={post} onChange={onChange} />}
        <ReportAndBlockActions
          target={{ kind: 'gearPost', id }}
          author={{ id: post.authorId, name: post.authorName }}
        />
      </Stack>
    </ExpandableRow>
  );
}
