import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type HomeTabParamList = {
  Inspect: undefined;
  Events: undefined;
};

export type RootStackParamList = {
  Home: undefined;
  InspectionStep: { inspectionId: string; questionIndex?: number };
  QuestionList: { inspectionId: string };
  InspectionReview: { inspectionId: string };
  InspectionDetail: { inspectionId: string };
  EventDetail: { eventId: string };
  CloseEvent: { eventId: string };
  PhotoViewer: { photoIds: string[]; index: number; isRemovable: boolean };
  Settings: undefined;
  DataCollection: undefined;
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
