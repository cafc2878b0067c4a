import type { TFunction } from 'i18next';

import type { Appearance } from '@/constants/appearance';
import { FIELD_CATEGORIES, type FieldKey } from '@/constants/fields';
import { STYLE_CATEGORIES, type ProfileKind, type StyleCategory } from '@/constants/records';
import {
  BUILT_IN_TEMPLATE_IDS,
  BUILT_IN_TEMPLATES,
  CUSTOM_TEMPLATE_APPEARANCE,
  SUGGESTED_TEMPLATE_IDS,
  type BuiltInTemplateId,
} from '@/constants/share-templates';
import { listFieldChoices } from '@/lib/field-choices';
import { getSizeKeys, isFieldApplicable } from '@/lib/fields';
import { joinList } from '@/lib/format/text';
import { getScenarioStyleCategories, type Scenario } from '@/lib/scenarios';
import type { CustomTemplate } from '@/lib/schemas/share-template';

type TemplateBase = Appearance & { fieldKeys: FieldKey[] };

export type BuiltInTemplate = TemplateBase & { builtIn: true; id: BuiltInTemplateId };
export type ShareTemplate = BuiltInTemplate | (TemplateBase & CustomTemplate & { builtIn: false });

/** The templates that apply to profileKind, each with only the fields that apply to it. */
export function listShareTemplates(
  customTemplates: CustomTemplate[],
  profileKind: ProfileKind,
): ShareTemplate[] {
  const builtInIds = BUILT_IN_TEMPLATE_IDS.filter(
    (id) => profileKind !== 'pet' || BUILT_IN_TEMPLATES[id].appliesToPets,
  );
  return [...builtInIds.map(createBuiltInTemplate), ...customTemplates.map(createCustomTemplate)]
    .map((template) => ({
      ...template,
      fieldKeys: template.fieldKeys.filter((key) => isFieldApplicable(key, profileKind)),
    }))
    .filter(({ builtIn, fieldKeys }) => builtIn || fieldKeys.length > 0);
}

/** A custom scenario gets the built-in template that has the most in common with it. */
export function findSuggestedTemplate(
  templates: ShareTemplate[],
  scenario: Scenario | undefined,
): ShareTemplate | undefined {
  if (!scenario) return undefined;
  if (scenario.builtIn) {
    return templates.find(({ id }) => id === SUGGESTED_TEMPLATE_IDS[scenario.id]);
  }
  return templates
    .filter((template) => template.builtIn && countOverlap(template, scenario) > 0)
    .sort((first, second) => countOverlap(second, scenario) - countOverlap(first, scenario))[0];
}

/** The categories whose latest record the stylist template offers. */
export function getSharedStyleCategories(scenario: Scenario | undefined): readonly StyleCategory[] {
  const categories = scenario ? getScenarioStyleCategories(scenario) : [];
  return categories.length > 0 ? categories : STYLE_CATEGORIES;
}

export function getTemplateTitle(template: ShareTemplate, t: TFunction): string {
  return template.builtIn ? t(`share.templates.titles.${template.id}`) : template.name;
}

export function getTemplateCaption(template: ShareTemplate, t: TFunction): string {
  if (template.builtIn) return t(`share.templates.captions.${template.id}`);
  const labels = FIELD_CATEGORIES.flatMap((category) => listFieldChoices(category, t))
    .filter(({ fieldKeys }) => fieldKeys.some((key) => template.fieldKeys.includes(key)))
    .map(({ label }) => label);
  return joinList(labels, t);
}

function createBuiltInTemplate(id: BuiltInTemplateId): ShareTemplate {
  const { icon, tone, sizeCategories, fieldKeys } = BUILT_IN_TEMPLATES[id];
  const sizeKeys = sizeCategories.flatMap(getSizeKeys);
  return { id, builtIn: true, icon, tone, fieldKeys: [...sizeKeys, ...fieldKeys] };
}

function createCustomTemplate(template: CustomTemplate): ShareTemplate {
  return { ...template, ...CUSTOM_TEMPLATE_APPEARANCE, builtIn: false };
}

function countOverlap({ id, fieldKeys }: ShareTemplate, scenario: Scenario): number {
  if (id === 'stylist') return getScenarioStyleCategories(scenario).length;
  return fieldKeys.filter((key) => scenario.fieldKeys.includes(key)).length;
}
