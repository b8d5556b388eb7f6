import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';
import { formatBadgeCount } from '../components/feedback/CountBadge';
import { Icon, type IconName } from '../components/Icon';
import { Caption } from '../components/text';
import { useUnreadMessageCount } from '../contexts/chats/useUnreadMessageCount';
import { WalkthroughContext } from '../contexts/learn/WalkthroughContext';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { ChatsScreen } from '../screens/chats/ChatsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MoreScreen } from '../screens/home/MoreScreen';
import { MoneyScreen } from '../screens/money/list/MoneyScreen';
import { FONT_SIZES } from '../theme/metrics';
import { renderTabButton } from './renderTabButton';
import type { TabRoutes } from './routes';
import { useInvitationLinks } from './useInvitationLinks';
import { useNotificationTaps } from './useNotificationTaps';
import { usePushBanners } from './usePushBanners';

const TAB_BAR_HEIGHT = 58;
const BADGE_HEIGHT = 18;

const Tabs = createBottomTabNavigator<TabRoutes>();

const TabLabel = styled(Caption)`
  font-size: ${FONT_SIZES.tab}px;
`;

function buildTabOptions(
  label: keyof TabRoutes,
  icon: IconName,
): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: `${label} tab`,
    tabBarLabel: ({ focused }) => (
      <TabLabel
        allowFontScaling={false}
        numberOfLines={1}
        adjustsFontSizeToFit
        $color={focused ? 'accent' : 'textSecondary'}
      >
        {label}
      </TabLabel>
    ),
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} color={focused ? 'accent' : 'textSecondary'} />
    ),
  };
}

function ExternalEventListener(): null {
  useInvitationLinks();
  useNotificationTaps();
  usePushBanners();
  return null;
}

export function TabNavigator(): ReactElement {
  const isPractice = useContext(WalkthroughContext) !== null;
  const { colors } = useTheme();
  const unreadCount = useUnreadMessageCount();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const screenOptions: BottomTabNavigationOptions = {
    headerShown: false,
    freezeOnBlur: true,
    tabBarButton: renderTabButton,
    tabBarLabelPosition: 'below-icon',
    // The badge has a fixed height and no option to turn off font scaling, so the scale is cancelled.
    tabBarBadgeStyle: {
      color: colors.textOnHighlight,
      fontWeight: '700',
      fontSize: FONT_SIZES.tab / fontScale,
      lineHeight: BADGE_HEIGHT / fontScale,
    },
    tabBarStyle: {
      height: TAB_BAR_HEIGHT + insets.bottom,
      borderTopWidth: 0,
      elevation: 0,
    },
  };

  return (
    <>
      {!isPractice && <ExternalEventListener />}
      <Tabs.Navigator screenOptions={screenOptions}>
        <Tabs.Screen
          name="Home"
          component={HomeScreen}
          options={buildTabOptions('Home', 'home-outline')}
        />
        <Tabs.Screen
          name="Calendar"
          component={CalendarScreen}
          options={buildTabOptions('Calendar', 'calendar-month-outline')}
        />
        <Tabs.Screen
          name="Money"
          component={MoneyScreen}
          options={buildTabOptions('Money', 'cash-multiple')}
        />
        <Tabs.Screen
          name="Chats"
          component={ChatsScreen}
          options={{
            ...buildTabOptions('Chats', 'chat-outline'),
            tabBarBadge:
              unreadCount > 0 ? formatBadgeCount(unreadCount) : undefined,
          }}
        />
        <Tabs.Screen
          name="More"
          component={MoreScreen}
          options={buildTabOptions('More', 'dots-horizontal')}
        />
      </Tabs.Navigator>
    </>
  );
}
