import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type OverviewTabParams = {
  Faults: undefined;
  Passport: undefined;
  Equipment: undefined;
};

/** Parameters hold ids only, because the resume record stores them. A null `findingId` means the whole car. */
export type RootStackParams = {
  Home: undefined;
  Profile: undefined;
  ChangePin: undefined;
  OfflineData: undefined;
  CarLookup: undefined;
  Overview: { inspectionId: string } & Partial<NavigatorScreenParams<OverviewTabParams>>;
  Finding: { inspectionId: string; findingId: string };
  Camera: { inspectionId: string; findingId: string | null };
  PhotoViewer: { inspectionId: string; findingId: string | null; photoId: string };
  Decision: { inspectionId: string };
  Report: { inspectionId: string };
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParams {}
  }
}
