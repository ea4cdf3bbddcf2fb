import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TaskListName = 'upcoming' | 'waiting' | 'someday' | 'reference' | 'logbook' | 'trash';

export type TabParamList = {
  Today: { date?: string } | undefined;
  Inbox: undefined;
  Next: undefined;
  Browse: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Onboarding: undefined;
  Settings: undefined;
  VisibleCalendars: undefined;
  About: undefined;
  Import: undefined;
  Restore: undefined;
  Sync: undefined;
  TaskDetail: { taskId: string };
  /** With `replanTaskIds`, only those tasks get proposals. */
  PlanDay: { date?: string; replanTaskIds?: string[] } | undefined;
  Deadlines: undefined;
  Handwriting: { taskId: string };
  Perspective: { perspectiveId: string };
  PerspectiveEditor: { perspectiveId?: string } | undefined;
  Projects: undefined;
  ProjectDetail: { projectId: string };
  ProjectForm: { areaId?: string } | undefined;
  Areas: undefined;
  AreaDetail: { areaId: string };
  Contexts: undefined;
  ContextDetail: { contextId: string };
  ContextForm: { contextId?: string } | undefined;
  Reorder: { collectionName: 'tasks' | 'projects' | 'areas'; ids: string[]; listTitle: string };
  WeeklyReview: undefined;
  Routines: undefined;
  RoutineDetail: { routineId: string };
  RoutineForm: { routineId?: string } | undefined;
  Focus: { taskId?: string } | undefined;
  TaskList: { list: TaskListName };
  Search: undefined;
  Calendar: { date?: string } | undefined;
  ClassSchedule: undefined;
  ClassForm: { classEntryId?: string; weekday?: number; startTime?: string } | undefined;
  Clarify: { firstTaskId?: string } | undefined;
};

export type NavigationRequest = {
  [Name in keyof RootStackParamList]: { name: Name; params?: RootStackParamList[Name] };
}[keyof RootStackParamList];

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
