import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { AccountRoutes, AuthRoutes } from './accounts';
import type { ChatRoutes } from './chat';
import type { MapRoutes } from './maps';
import type { OrderRoutes } from './orders';
import type { TimeRoutes, TimeTabParams } from './time';

export type TabRoutes = {
  Dashboard: undefined;
  Orders: undefined;
  Time: TimeTabParams;
  Chats: undefined;
  Profile: undefined;
};

export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AuthRoutes &
  AccountRoutes &
  OrderRoutes &
  TimeRoutes &
  MapRoutes &
  ChatRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

/** An area's screens by route name. */
export type Screens<Routes> = {
  [Name in keyof Routes & keyof RootRoutes]: ComponentType<ScreenProps<Name>>;
};

declare global {
  namespace ReactNavigation {
    // Merging this declaration is how React Navigation types useNavigation.
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootRoutes {}
  }
}
