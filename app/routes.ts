import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { FieldCategory, MeasurementKey } from '@/constants/fields';
import type {
  DetailKey,
  ItemType,
  LensType,
  PreferenceCategory,
  StyleCategory,
} from '@/constants/records';
import type { SizeCategory } from '@/constants/sizes';
import type { FullScreenItem } from '@/lib/full-screen-item';
import type { PhotoSource } from '@/services/app-services';
import type { PremiumFeature } from '@/services/errors';
import type { RecordTarget } from '@/services/service-context';

export type TabParamList = {
  Home: undefined;
  Timeline: undefined;
  Search: undefined;
  Settings: undefined;
};

type ProfileParams = { profileId: string };

type PhotoRecordParams = RecordTarget & {
  /** Starts a new record from this one. */
  sourceRecordId?: string;
  /** Restores the draft that was stored before Android killed the app. */
  shouldRestoreDraft?: boolean;
  /** Opens the camera or the library as soon as the editor is shown. */
  photoSource?: PhotoSource;
};

/** An editor names its profile, so that it saves there whichever profile is active. */
export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Scenario: { scenarioId: string };
  ScenarioManager: undefined;
  ScenarioEditor: { scenarioId?: string };
  QuickStart: ProfileParams;
  SizeConverter: ProfileParams & { categories: SizeCategory[] };
  ValueCard: ProfileParams & { title: string; items: FullScreenItem[]; isSensitive?: boolean };
  PrescriptionCard: ProfileParams & { lensType: LensType };
  /** The advice for itemType comes first. */
  Brand: ProfileParams & { brand: string; itemType?: ItemType };
  PhotoViewer: { photoNames: string[]; initialIndex: number };

  ProfileData: undefined;
  FieldCategory: { category: FieldCategory };
  MeasurementEditor: ProfileParams & { fieldKey: MeasurementKey };
  /** Corrects one row of a length's or a size's history. */
  HistoryEntryEditor: { measurementId: string };
  /** With measuredAt, corrects the values of that day. */
  PrescriptionEditor: ProfileParams & { lensType: LensType; measuredAt?: string };
  PreferenceEditor: RecordTarget & { category: PreferenceCategory };
  DetailEditor: RecordTarget & { detailKey: DetailKey };
  DocumentEditor: RecordTarget;
  BrandRecordEditor: PhotoRecordParams & { itemType?: ItemType };
  StyleRecordEditor: PhotoRecordParams & { category?: StyleCategory };

  Profiles: undefined;
  ProfileEditor: { profileId?: string };
  Paywall: { feature?: PremiumFeature };

  Share: ProfileParams & { scenarioId?: string };
  TemplateEditor: { templateId?: string };

  UnitSettings: undefined;
  WidgetSettings: undefined;
  Privacy: undefined;
  Export: undefined;
  Import: { shouldChooseFile: boolean } | undefined;
  DeleteAll: undefined;
};

export type RouteProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;
