import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { RollerSlot, StationPosition } from '../shared/api/types';
import type { LogKind } from '../shared/database/schema';

export type StationFilter = 'all' | 'faulty' | StationPosition;

export type HomeTabParamList = {
  Inspect: undefined;
  Idlers: undefined;
  Events: undefined;
};

export type RootStackParamList = {
  Home: undefined;
  InspectionStep: { inspectionId: string; questionIndex?: number };
  QuestionList: { inspectionId: string };
  InspectionReview: { inspectionId: string };
  InspectionDetail: { inspectionId: string };
  /** `filter` is the list that Previous and Next move through. */
  RollerDetail: { stationId: string; slot: RollerSlot; filter?: StationFilter };
  RollerLogForm: { draftId: string; kind: LogKind };
  EventDetail: { eventId: string };
  CloseEvent: { eventId: string };
  PhotoViewer: { photoIds: string[]; index: number; isRemovable: boolean };
  Settings: undefined;
  DataCollection: undefined;
  Scanner: undefined;
  Label: { link: string };
  Conveyor: { siteId: string; conveyorId: string };
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
