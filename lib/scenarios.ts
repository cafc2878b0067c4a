import type { TFunction } from 'i18next';

import type { Appearance } from '@/constants/appearance';
import { SIZE_FIELDS, type FieldKey } from '@/constants/fields';
import {
  ITEM_TYPES,
  STYLE_CATEGORIES,
  type ItemType,
  type ProfileKind,
  type RecordType,
  type StyleCategory,
} from '@/constants/records';
import {
  BUILT_IN_SCENARIO_IDS,
  BUILT_IN_SCENARIOS,
  CUSTOM_SCENARIO_TONE,
  type BuiltInScenarioId,
} from '@/constants/scenarios';
import type { SizeCategory } from '@/constants/sizes';
import { getSizeKeys, isFieldApplicable, isSizeKey } from '@/lib/fields';
import { filterRecordTypes } from '@/lib/record-types';
import type { CustomScenarioFields } from '@/lib/schemas/scenario';

type ScenarioBase = Appearance & {
  fieldKeys: FieldKey[];
  recordTypes: RecordType[];
  hidden: boolean;
};

export type BuiltInScenario = ScenarioBase & { builtIn: true; id: BuiltInScenarioId };
export type CustomScenario = ScenarioBase & CustomScenarioFields & { builtIn: false; id: string };
export type Scenario = BuiltInScenario | CustomScenario;

/** The user's arrangement of one scenario. An array of these is in display order. */
export type ScenarioLayoutEntry = { id: string; hidden: boolean };

/** Scenarios that layout does not mention follow the others, in default order. */
export function arrangeScenarios(
  customScenarios: (CustomScenarioFields & { id: string })[],
  layout: ScenarioLayoutEntry[],
): Scenario[] {
  const scenarios: Scenario[] = [
    ...BUILT_IN_SCENARIO_IDS.map(createBuiltInScenario),
    ...customScenarios.map((fields): Scenario => ({
      ...fields,
      builtIn: false,
      tone: CUSTOM_SCENARIO_TONE,
      hidden: false,
    })),
  ];
  const arranged = layout.flatMap(({ id, hidden }) =>
    scenarios.filter((scenario) => scenario.id === id).map((scenario) => ({ ...scenario, hidden })),
  );
  return [...arranged, ...scenarios.filter(({ id }) => !layout.some((entry) => entry.id === id))];
}

export function isScenarioApplicable(scenario: Scenario, profileKind: ProfileKind): boolean {
  if (scenario.builtIn)
    return profileKind !== 'pet' || BUILT_IN_SCENARIOS[scenario.id].appliesToPets;
  return (
    filterRecordTypes(scenario.recordTypes, profileKind).length > 0 ||
    getScenarioFieldKeys(scenario, profileKind).length > 0
  );
}

export function getScenarioFieldKeys(scenario: Scenario, profileKind: ProfileKind): FieldKey[] {
  return scenario.fieldKeys.filter((key) => isFieldApplicable(key, profileKind));
}

export function getScenarioSizeCategories(
  scenario: Scenario,
  profileKind: ProfileKind,
): SizeCategory[] {
  const sizeKeys = getScenarioFieldKeys(scenario, profileKind).filter(isSizeKey);
  return [...new Set(sizeKeys.map((key) => SIZE_FIELDS[key].sizeCategory))];
}

export function getScenarioItemTypes({ recordTypes }: Scenario): ItemType[] {
  return ITEM_TYPES.filter((itemType) => recordTypes.includes(itemType));
}

export function getScenarioStyleCategories({ recordTypes }: Scenario): StyleCategory[] {
  return STYLE_CATEGORIES.filter((category) => recordTypes.includes(category));
}

export function getScenarioTitle(scenario: Scenario, t: TFunction): string {
  return scenario.builtIn ? t(`scenarios.titles.${scenario.id}`) : scenario.title;
}

function createBuiltInScenario(id: BuiltInScenarioId): BuiltInScenario {
  const { icon, tone, fieldKeys, sizeCategories, recordTypes } = BUILT_IN_SCENARIOS[id];
  return {
    id,
    builtIn: true,
    icon,
    tone,
    fieldKeys: [...sizeCategories.flatMap(getSizeKeys), ...fieldKeys],
    recordTypes,
    hidden: false,
  };
}
