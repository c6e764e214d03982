import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { TaskFields } from '@waypost/domain/task';
import type { BoardParams } from '../screens/dispatcher/board/board-params';

export type EmployeeTabParams = {
  Tasks: undefined;
  Map: undefined;
  Chat: undefined;
  Profile: undefined;
};

export type DispatcherTabParams = {
  Board: BoardParams | undefined;
  Map: undefined;
  Chat: undefined;
  Reports: undefined;
  Team: { isInviting: boolean } | undefined;
  Templates: undefined;
};

export type TaskEditorParams =
  | { mode: 'create'; date?: string; initialFields?: Partial<TaskFields>; isRecurring?: boolean }
  | { mode: 'series'; seriesId: string }
  | { mode: 'edit' | 'duplicate'; taskId: string };

export type RootStackParams = {
  EmployeeTabs: NavigatorScreenParams<EmployeeTabParams> | undefined;
  TaskDetail: { taskId: string };
  Form: { taskId: string; showsMissingFields?: boolean };
  UnsentChanges: undefined;

  DispatcherTabs: NavigatorScreenParams<DispatcherTabParams> | undefined;
  Account: undefined;
  TaskEditor: TaskEditorParams;
  TaskHistory: { taskId: string };
  CheckInReview: undefined;
  Thread: { threadId: string };
  TaskImport: undefined;
  DayPlan: { date?: string } | undefined;
  Sites: undefined;
  Site: { siteId: string };
  SeriesList: undefined;
  Series: { seriesId: string };

  TemplateEditor: { templateId: string; isDuplicate?: boolean } | undefined;
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<RootStackParams, Name>;

export type DispatcherTabProps<Name extends keyof DispatcherTabParams> = CompositeScreenProps<
  BottomTabScreenProps<DispatcherTabParams, Name>,
  ScreenProps<'DispatcherTabs'>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation through it.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParams {}
  }
}
