import type {DrawerScreenProps} from '@react-navigation/drawer';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {LightIdentity} from '@domain/light';
import type {LogFile} from '@domain/logFile';
import type {LightSettings} from '@domain/settings';
import type {Template} from '@domain/template';

interface LightParams {
  lightId: string;
}

export type DrawerRoutes = {
  Scan: {filterLightId?: string} | undefined;
  Overview: LightParams;
  SavedLights: undefined;
  Templates: undefined;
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
  LightTemplates: undefined;
  History: LightParams;
  ReviewChanges: LightParams & {caption: string; settings: LightSettings};
  SetupChoices: {templateId?: string};
  SetupChecklist: {site: string; template: Template};
  SetupRun: undefined;
  LogReport: {log: LogFile};
  SiteReport: {site: string};
};

export type StackRouteProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

export type DrawerRouteProps<Name extends keyof DrawerRoutes> =
  CompositeScreenProps<
    DrawerScreenProps<DrawerRoutes, Name>,
    NativeStackScreenProps<StackRoutes>
  >;
