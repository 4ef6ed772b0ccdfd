import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { colors, ORIENTATIONS } from '@/styles/theme';
import type { StackRoutes } from '@/types/navigation';
import { LessonScreen } from './learn/LessonScreen';
import { RoomEntryScreen } from './room/RoomEntryScreen';
import { RoomLobbyScreen } from './room/RoomLobbyScreen';
import { RoomShowScreen } from './room/RoomShowScreen';
import { SceneScreen } from './scripts/SceneScreen';
import { ScriptScreen } from './scripts/ScriptScreen';
import { CameraTestScreen } from './settings/CameraTestScreen';
import { PrivacyScreen } from './settings/PrivacyScreen';
import { SettingsScreen } from './settings/SettingsScreen';
import { SoloSetupScreen } from './stage/SoloSetupScreen';
import { SoloShowScreen } from './stage/SoloShowScreen';
import { TakeScreen } from './stage/TakeScreen';
import { Tabs } from './Tabs';
import { PuppetScreen } from './workshop/PuppetScreen';
import { TemplatesScreen } from './workshop/TemplatesScreen';

const Stack = createNativeStackNavigator<StackRoutes>();

const THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.paper },
};

// On a canvas, iOS's back swipe would steal a stroke or a drag that starts near the edge.
const CANVAS: NativeStackNavigationOptions = { gestureEnabled: false };

const SHOW: NativeStackNavigationOptions = {
  ...CANVAS,
  orientation: ORIENTATIONS.sideways,
  animation: 'fade',
  autoHideHomeIndicator: true,
  contentStyle: { backgroundColor: colors.night },
};

export function Navigator(): ReactElement {
  return (
    <NavigationContainer theme={THEME}>
      <Stack.Navigator screenOptions={{ headerShown: false, orientation: ORIENTATIONS.upright }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Lesson" component={LessonScreen} />
        <Stack.Screen name="Templates" component={TemplatesScreen} />
        <Stack.Screen name="Puppet" component={PuppetScreen} options={CANVAS} />
        <Stack.Screen name="Script" component={ScriptScreen} />
        <Stack.Screen name="Scene" component={SceneScreen} />
        <Stack.Screen name="SoloSetup" component={SoloSetupScreen} />
        <Stack.Screen name="SoloShow" component={SoloShowScreen} options={SHOW} />
        <Stack.Screen name="Take" component={TakeScreen} />
        <Stack.Screen name="RoomEntry" component={RoomEntryScreen} />
        <Stack.Screen name="RoomLobby" component={RoomLobbyScreen} />
        <Stack.Screen name="RoomShow" component={RoomShowScreen} options={SHOW} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="CameraTest" component={CameraTestScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
