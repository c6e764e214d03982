import { DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { ConflictSheet } from '../components/queue/ConflictSheet';
import { useTheme } from '../components/ui';
import { TemplateEditorScreen } from '../screens/admin/templates/TemplateEditorScreen';
import { ThreadScreen } from '../screens/chat/ThreadScreen';
import { AccountScreen } from '../screens/dispatcher/AccountScreen';
import { CheckInReviewScreen } from '../screens/dispatcher/check-in-review/CheckInReviewScreen';
import { DayPlanScreen } from '../screens/dispatcher/day-plan/DayPlanScreen';
import { SeriesListScreen } from '../screens/dispatcher/series/SeriesListScreen';
import { SeriesScreen } from '../screens/dispatcher/series/SeriesScreen';
import { SiteScreen } from '../screens/dispatcher/sites/SiteScreen';
import { SitesScreen } from '../screens/dispatcher/sites/SitesScreen';
import { TaskEditorScreen } from '../screens/dispatcher/task-editor/TaskEditorScreen';
import { TaskHistoryScreen } from '../screens/dispatcher/task-history/TaskHistoryScreen';
import { TaskImportScreen } from '../screens/dispatcher/task-import/TaskImportScreen';
import { FormScreen } from '../screens/employee/FormScreen';
import { TaskDetailScreen } from '../screens/employee/task-detail/TaskDetailScreen';
import { UnsentChangesScreen } from '../screens/employee/unsent-changes/UnsentChangesScreen';
import { selectUser } from '../store/account-slice';
import { useAppSelector } from '../store/hooks';
import { DispatcherTabs, EmployeeTabs } from './RoleTabs';
import type { RootStackParams } from './routes';

const Stack = createNativeStackNavigator<RootStackParams>();

const employeeScreens = (
  <Stack.Group>
    <Stack.Screen name="EmployeeTabs" component={EmployeeTabs} />
    <Stack.Screen name="TaskDetail" component={TaskDetailScreen} getId={({ params }) => params.taskId} />
    <Stack.Screen name="Form" component={FormScreen} getId={({ params }) => params.taskId} />
  </Stack.Group>
);

const dispatcherScreens = (
  <Stack.Group>
    <Stack.Screen name="DispatcherTabs" component={DispatcherTabs} />
    <Stack.Screen name="Account" component={AccountScreen} />
    <Stack.Screen name="TaskEditor" component={TaskEditorScreen} />
    <Stack.Screen name="TaskHistory" component={TaskHistoryScreen} getId={({ params }) => params.taskId} />
    <Stack.Screen name="CheckInReview" component={CheckInReviewScreen} />
    <Stack.Screen name="Thread" component={ThreadScreen} getId={({ params }) => params.threadId} />
    <Stack.Screen name="TaskImport" component={TaskImportScreen} />
    <Stack.Screen name="DayPlan" component={DayPlanScreen} />
    <Stack.Screen name="Sites" component={SitesScreen} />
    <Stack.Screen name="Site" component={SiteScreen} getId={({ params }) => params.siteId} />
    <Stack.Screen name="SeriesList" component={SeriesListScreen} />
    <Stack.Screen name="Series" component={SeriesScreen} getId={({ params }) => params.seriesId} />
  </Stack.Group>
);

const adminScreens = (
  <Stack.Group>
    <Stack.Screen name="TemplateEditor" component={TemplateEditorScreen} />
  </Stack.Group>
);

function useNavigationTheme(): NavigationTheme {
  const { colors, scheme } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, scheme],
  );
}

/** The screens follow the user's role, so a role change takes effect without a restart. */
export function AppNavigator(): ReactNode {
  const role = useAppSelector((state) => selectUser(state).role);
  const isAdmin = useAppSelector((state) => selectUser(state).isAdmin);
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {role === 'employee' ? employeeScreens : dispatcherScreens}
        {isAdmin && adminScreens}
        <Stack.Screen name="UnsentChanges" component={UnsentChangesScreen} navigationKey={role} />
      </Stack.Navigator>
      <ConflictSheet />
    </NavigationContainer>
  );
}
