import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Learn: undefined;
  Workshop: undefined;
  Scripts: undefined;
  Stage: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Lesson: { lessonId: string };
  Templates: undefined;
  Puppet: { puppetId: string };
  Script: { scriptId: string };
  Scene: { scriptId: string; sceneId: string };
  SoloSetup: { scriptId: string } | undefined;
  SoloShow: { scriptId: string; roleId: string };
  Take: { takeId: string };
  RoomEntry: undefined;
  RoomLobby: undefined;
  RoomShow: undefined;
  Settings: undefined;
  CameraTest: undefined;
  Privacy: undefined;
};

export type ScreenProps<Route extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Route
>;
