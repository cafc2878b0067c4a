import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { ExportScreen } from '@/app/backup/export-screen';
import { ImportScreen } from '@/app/backup/import-screen';
import { BrandRecordEditorScreen } from '@/app/brand-records/brand-record-editor-screen';
import { BrandScreen } from '@/app/brand-records/brand-screen';
import { PrescriptionCardScreen } from '@/app/full-screen/prescription-card-screen';
import { ValueCardScreen } from '@/app/full-screen/value-card-screen';
import { HistoryEntryEditorScreen } from '@/app/measurements/history-entry-editor-screen';
import { MeasurementEditorScreen } from '@/app/measurements/measurement-editor-screen';
import { QuickStartScreen } from '@/app/measurements/quick-start-screen';
import { SizeConverterScreen } from '@/app/measurements/size-converter-screen';
import { PhotoViewerScreen } from '@/app/photos/photo-viewer-screen';
import { PaywallScreen } from '@/app/premium/paywall-screen';
import { DetailEditorScreen } from '@/app/profile-data/detail-editor-screen';
import { DocumentEditorScreen } from '@/app/profile-data/document-editor-screen';
import { FieldCategoryScreen } from '@/app/profile-data/field-category-screen';
import { PreferenceEditorScreen } from '@/app/profile-data/preference-editor-screen';
import { PrescriptionEditorScreen } from '@/app/profile-data/prescription-editor-screen';
import { ProfileDataScreen } from '@/app/profile-data/profile-data-screen';
import { ProfileEditorScreen } from '@/app/profiles/profile-editor-screen';
import { ProfilesScreen } from '@/app/profiles/profiles-screen';
import type { StackParamList } from '@/app/routes';
import { ScenarioEditorScreen } from '@/app/scenarios/scenario-editor-screen';
import { ScenarioManagerScreen } from '@/app/scenarios/scenario-manager-screen';
import { ScenarioScreen } from '@/app/scenarios/scenario-screen';
import { DeleteAllScreen } from '@/app/settings/delete-all-screen';
import { PrivacyScreen } from '@/app/settings/privacy-screen';
import { UnitSettingsScreen } from '@/app/settings/unit-settings-screen';
import { WidgetSettingsScreen } from '@/app/settings/widget-settings-screen';
import { ShareScreen } from '@/app/share/share-screen';
import { TemplateEditorScreen } from '@/app/share/template-editor-screen';
import { StyleRecordEditorScreen } from '@/app/style-records/style-record-editor-screen';
import { TabNavigator } from '@/app/tabs/tab-navigator';
import { AuthorizationProvider } from '@/providers/authorization-provider';

const Stack = createNativeStackNavigator<StackParamList>();

type StackNavigator = typeof Stack;

// Types useNavigation() everywhere, so that the lower layers need no import from app/.
declare module '@react-navigation/core' {
  interface RootNavigator extends StackNavigator {}
}

/**
 * Every screen is pushed: iOS leaves a modal presentation unblurred in the app switcher.
 * With getComponent, a screen's module is evaluated when it opens, not at launch.
 */
export function RootStack(): ReactNode {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <AuthorizationProvider>{children}</AuthorizationProvider>}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Scenario" component={ScenarioScreen} />
      <Stack.Screen name="ScenarioManager" getComponent={() => ScenarioManagerScreen} />
      <Stack.Screen name="ScenarioEditor" getComponent={() => ScenarioEditorScreen} />
      <Stack.Screen name="QuickStart" getComponent={() => QuickStartScreen} />
      <Stack.Screen name="SizeConverter" getComponent={() => SizeConverterScreen} />
      <Stack.Screen name="ValueCard" getComponent={() => ValueCardScreen} />
      <Stack.Screen name="PrescriptionCard" getComponent={() => PrescriptionCardScreen} />
      <Stack.Screen name="Brand" getComponent={() => BrandScreen} />
      <Stack.Screen name="PhotoViewer" getComponent={() => PhotoViewerScreen} />
      <Stack.Screen name="ProfileData" getComponent={() => ProfileDataScreen} />
      <Stack.Screen name="FieldCategory" getComponent={() => FieldCategoryScreen} />
      <Stack.Screen name="MeasurementEditor" getComponent={() => MeasurementEditorScreen} />
      <Stack.Screen name="HistoryEntryEditor" getComponent={() => HistoryEntryEditorScreen} />
      <Stack.Screen name="PrescriptionEditor" getComponent={() => PrescriptionEditorScreen} />
      <Stack.Screen name="PreferenceEditor" getComponent={() => PreferenceEditorScreen} />
      <Stack.Screen name="DetailEditor" getComponent={() => DetailEditorScreen} />
      <Stack.Screen name="DocumentEditor" getComponent={() => DocumentEditorScreen} />
      <Stack.Screen name="BrandRecordEditor" getComponent={() => BrandRecordEditorScreen} />
      <Stack.Screen name="StyleRecordEditor" getComponent={() => StyleRecordEditorScreen} />
      <Stack.Screen name="Profiles" getComponent={() => ProfilesScreen} />
      <Stack.Screen name="ProfileEditor" getComponent={() => ProfileEditorScreen} />
      <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
      <Stack.Screen name="Share" getComponent={() => ShareScreen} />
      <Stack.Screen name="TemplateEditor" getComponent={() => TemplateEditorScreen} />
      <Stack.Screen name="UnitSettings" getComponent={() => UnitSettingsScreen} />
      <Stack.Screen name="WidgetSettings" getComponent={() => WidgetSettingsScreen} />
      <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
      <Stack.Screen name="Export" getComponent={() => ExportScreen} />
      <Stack.Screen name="Import" getComponent={() => ImportScreen} />
      <Stack.Screen name="DeleteAll" getComponent={() => DeleteAllScreen} />
    </Stack.Navigator>
  );
}
