import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { IconButton } from '../../components/buttons/IconButton';
import { CountBadge } from '../../components/feedback/CountBadge';
import { useTable } from '../../contexts/AccountContext';

const BadgeSlot = styled.View`
  position: absolute;
  top: 2px;
  left: 26px;
  pointer-events: none;
`;

export function NotificationsButton(): ReactElement {
  const navigation = useNavigation();
  const table = useTable('notification');
  const unreadCount = useMemo(
    () => table.listAll().filter(notification => !notification.read).length,
    [table],
  );
  return (
    <>
      <IconButton
        icon="bell-outline"
        label={
          unreadCount > 0
            ? `Notifications, ${unreadCount} unread`
            : 'Notifications'
        }
        onPress={() => navigation.navigate('Notifications')}
      />
      <BadgeSlot>
        <CountBadge count={unreadCount} />
      </BadgeSlot>
    </>
  );
}
