import {createDrawerNavigator} from '@react-navigation/drawer';
import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';

import {useConnectedLightId} from '@lib/hooks/useLight';
import {type AppTheme, useAppTheme} from '@lib/theme';

import {DrawerMenu} from './drawer';
import {AboutScreen} from './screens/about';
import {ConnectingScreen} from './screens/connecting';
import {FirmwareScreen} from './screens/firmware';
import {FirmwareLibraryScreen} from './screens/firmware-library';
import {HistoryScreen} from './screens/history';
import {LogReportScreen} from './screens/log-report';
import {LogsScreen} from './screens/logs';
import {MotionScreen} from './screens/motion';
import {OverviewScreen} from './screens/overview';
import {ProfileScreen} from './screens/profile';
import {ReviewChangesScreen} from './screens/review-changes';
import {SavedLightsScreen} from './screens/saved-lights';
import {ScanScreen} from './screens/scan';
import {ScheduleScreen} from './screens/schedule';
import {SegmentScreen} from './screens/segment';
import {SetupChecklistScreen} from './screens/setup-checklist';
import {SetupChoicesScreen} from './screens/setup-choices';
import {SetupRunScreen} from './screens/setup-run';
import {SiteReportScreen} from './screens/site-report';
import {TemplatesScreen} from './screens/templates';
import {ThresholdsScreen} from './screens/thresholds';
import type {DrawerRoutes, StackRoutes} from './types';

const Drawer = createDrawerNavigator<DrawerRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

const DRAWER_WIDTH = 288;

// A light's screens exist only while it is connected. When the connection ends,
// React Navigation removes them, which returns to Scan and discards their state.
function DrawerNavigator(): ReactElement {
  const lightId = useConnectedLightId();
  return (
    <Drawer.Navigator
      drawerContent={props => <DrawerMenu {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: {width: DRAWER_WIDTH},
      }}>
      <Drawer.Screen name="Scan" component={ScanScreen} />
      <Drawer.Screen name="SavedLights" component={SavedLightsScreen} />
      <Drawer.Screen name="Templates" component={TemplatesScreen} />
      <Drawer.Screen name="Logs" component={LogsScreen} />
      <Drawer.Screen name="FirmwareLibrary" component={FirmwareLibraryScreen} />
      <Drawer.Screen name="About" component={AboutScreen} />
      {lightId && (
        <Drawer.Screen
          name="Overview"
          component={OverviewScreen}
          navigationKey={lightId}
        />
      )}
    </Drawer.Navigator>
  );
}

function createNavigationTheme({dark, colors}: AppTheme): Theme {
  return {
    ...DefaultTheme,
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}

export function AppNavigator(): ReactElement {
  const theme = useAppTheme();
  const lightId = useConnectedLightId();
  return (
    <NavigationContainer theme={createNavigationTheme(theme)}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          // A full-screen back gesture would compete with sliders and charts.
          fullScreenGestureEnabled: false,
        }}>
        <Stack.Screen name="Main" component={DrawerNavigator} />
        <Stack.Screen name="Connecting" component={ConnectingScreen} />
        <Stack.Screen name="LogReport" component={LogReportScreen} />
        <Stack.Screen name="SetupChoices" component={SetupChoicesScreen} />
        <Stack.Screen name="SetupChecklist" component={SetupChecklistScreen} />
        <Stack.Screen name="SetupRun" component={SetupRunScreen} />
        <Stack.Screen name="SiteReport" component={SiteReportScreen} />
        {lightId && (
          <Stack.Group navigationKey={lightId}>
            <Stack.Screen name="Profile" component={ProfileScreen} />
            <Stack.Screen name="Schedule" component={ScheduleScreen} />
            <Stack.Screen name="Segment" component={SegmentScreen} />
            <Stack.Screen name="Motion" component={MotionScreen} />
            <Stack.Screen name="Thresholds" component={ThresholdsScreen} />
            <Stack.Screen name="LightLogs" component={LogsScreen} />
            <Stack.Screen name="Firmware" component={FirmwareScreen} />
            <Stack.Screen name="LightTemplates" component={TemplatesScreen} />
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen
              name="ReviewChanges"
              component={ReviewChangesScreen}
            />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
