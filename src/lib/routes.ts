import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  type CompositeScreenProps,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { PhotoFilter } from './photoFilter';
import type { Season } from './seasons';
import type { Title } from './words';

export interface SearchChips {
  place?: { name: string; placeIds: number[] };
  season?: Season;
  years?: { from: number; to: number };
  orientation?: 'portrait' | 'landscape' | 'square';
}

export type TabRoutes = {
  Home: undefined;
  Search: { chips: SearchChips } | undefined;
  Drift: { deck: { title: string; filter: PhotoFilter } } | undefined;
  Review: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  Denied: undefined;
  Indexing: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Collection: {
    title: Title;
    reason: string;
    filter: PhotoFilter;
    coverId?: string;
  };
  Detail: { assetId: string };
  Viewer: { assetIds: string[]; startId: string; isReview?: boolean };
  CardEditor: { assetId: string };
  WidgetSetup: undefined;
  Paywall: undefined;
  Legal: { page: 'terms' | 'privacy' };
  ExcludedAlbums: undefined;
  HiddenPhotos: undefined;
};

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackProps<'Tabs'>
>;

export function useStackNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}
