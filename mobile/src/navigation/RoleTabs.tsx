import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { TabBar, type TabIcons } from '../components/ui';
import { TeamScreen } from '../screens/admin/team/TeamScreen';
import { TemplatesScreen } from '../screens/admin/templates/TemplatesScreen';
import { ChatListScreen } from '../screens/chat/ChatListScreen';
import { EmployeeChatScreen } from '../screens/chat/EmployeeChatScreen';
import { BoardScreen } from '../screens/dispatcher/board/BoardScreen';
import { LiveMapScreen } from '../screens/dispatcher/live-map/LiveMapScreen';
import { ReportsScreen } from '../screens/dispatcher/reports/ReportsScreen';
import { EmployeeMapScreen } from '../screens/employee/map/EmployeeMapScreen';
import { LocationConsentGate } from '../screens/employee/location-consent/LocationConsentGate';
import { ProfileScreen } from '../screens/employee/profile/ProfileScreen';
import { TasksScreen } from '../screens/employee/tasks/TasksScreen';
import { selectUser } from '../store/account-slice';
import { selectUnreadMessageCount } from '../store/chat/chat-selectors';
import { useAppSelector } from '../store/hooks';
import type { DispatcherTabParams, EmployeeTabParams } from './routes';
import { useNotificationTaps } from './use-notification-taps';

const TAB_ICONS: Record<keyof (EmployeeTabParams & DispatcherTabParams), TabIcons> = {
  Tasks: { focused: 'list', unfocused: 'list-outline' },
  Board: { focused: 'grid', unfocused: 'grid-outline' },
  Map: { focused: 'map', unfocused: 'map-outline' },
  Chat: { focused: 'chatbubbles', unfocused: 'chatbubbles-outline' },
  Profile: { focused: 'person-circle', unfocused: 'person-circle-outline' },
  Reports: { focused: 'stats-chart', unfocused: 'stats-chart-outline' },
  Team: { focused: 'people', unfocused: 'people-outline' },
  Templates: { focused: 'document-text', unfocused: 'document-text-outline' },
};

const NAVIGATOR_PROPS = {
  screenOptions: { headerShown: false },
  tabBar: (props: BottomTabBarProps): ReactNode => <TabBar {...props} iconsByRoute={TAB_ICONS} />,
};

const EmployeeTab = createBottomTabNavigator<EmployeeTabParams>();
const DispatcherTab = createBottomTabNavigator<DispatcherTabParams>();

export function EmployeeTabs(): ReactNode {
  useNotificationTaps('employee');
  const unreadCount = useAppSelector(selectUnreadMessageCount);
  return (
    <LocationConsentGate>
      <EmployeeTab.Navigator {...NAVIGATOR_PROPS}>
        <EmployeeTab.Screen name="Tasks" component={TasksScreen} />
        <EmployeeTab.Screen name="Map" component={EmployeeMapScreen} />
        <EmployeeTab.Screen
          name="Chat"
          component={EmployeeChatScreen}
          options={{ tabBarBadge: unreadCount }}
        />
        <EmployeeTab.Screen name="Profile" component={ProfileScreen} />
      </EmployeeTab.Navigator>
    </LocationConsentGate>
  );
}

export function DispatcherTabs(): ReactNode {
  useNotificationTaps('dispatcher');
  const unreadCount = useAppSelector(selectUnreadMessageCount);
  const isAdmin = useAppSelector((state) => selectUser(state).isAdmin);
  return (
    <DispatcherTab.Navigator {...NAVIGATOR_PROPS}>
      <DispatcherTab.Screen name="Board" component={BoardScreen} />
      <DispatcherTab.Screen name="Map" component={LiveMapScreen} options={{ freezeOnBlur: true }} />
      <DispatcherTab.Screen name="Chat" component={ChatListScreen} options={{ tabBarBadge: unreadCount }} />
      <DispatcherTab.Screen name="Reports" component={ReportsScreen} />
      {isAdmin && <DispatcherTab.Screen name="Team" component={TeamScreen} />}
      {isAdmin && <DispatcherTab.Screen name="Templates" component={TemplatesScreen} />}
    </DispatcherTab.Navigator>
  );
}
