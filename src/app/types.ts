import type {DrawerScreenProps} from '@react-navigation/drawer';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {LightIdentity} from '@domain/light';

interface LightParams {
  lightId: string;
}

export type DrawerRoutes = {
  Scan: {filterLightId?: string} | undefined;
  Overview: LightParams;
  SavedLights: undefined;
  Logs: undefined;
  FirmwareLibrary: undefined;
  About: undefined;
};

export type StackRoutes = {
  Main: NavigatorScreenParams<DrawerRoutes> | undefined;
  Connecting: {light: LightIdentity};
  Profile: LightParams;
  Schedule: LightParams;
  Segment: LightParams & {segmentIndex: number};
  Motion: LightParams;
  Thresholds: LightParams;
  LightLogs: undefined;
  Firmware: LightParams;
};

export type StackRouteProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

export type DrawerRouteProps<Name extends keyof DrawerRoutes> =
  CompositeScreenProps<
    DrawerScreenProps<DrawerRoutes, Name>,
    NativeStackScreenProps<StackRoutes>
  >;
