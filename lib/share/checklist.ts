import type { BrandAdvice } from '@/lib/brand-advice';
import { isFieldApplicable } from '@/lib/fields';
import type { FormatContext } from '@/lib/format/format-context';
import type { ProfileValues } from '@/lib/profile-values';
import type { Profile } from '@/lib/schemas/profile';
import type { StyleRecord } from '@/lib/schemas/style-record';
import { listMeasurementItems } from '@/lib/share/measurement-items';
import { listPersonalItems } from '@/lib/share/personal-items';
import { createBrandItem, listStyleItems } from '@/lib/share/record-items';
import { isItemSensitive, type FieldItem, type ShareItem } from '@/lib/share/share-item';
import type { ShareTemplate } from '@/lib/share/templates';

/** Everything of one profile that a template can draw on. */
export type ShareSources = {
  values: ProfileValues;
  styleRecord: StyleRecord | null;
  brandAdvice: BrandAdvice[];
};

export type Checklist = {
  items: ShareItem[];
  /** None of the template's own fields has a value. items may still hold sensitive ones. */
  isTemplateEmpty: boolean;
};

export type ChecklistSection = 'recorded' | 'estimated' | 'brands' | 'sensitive';

/** The template's fields that have a value, then every other sensitive value of the profile. */
export function buildChecklist(
  template: ShareTemplate,
  profile: Profile,
  sources: ShareSources,
  format: FormatContext,
): Checklist {
  const fieldItems = listFieldItems(profile, sources.values, format);
  const itemsInTemplateOrder = template.fieldKeys.flatMap((key) =>
    fieldItems.filter(({ fieldKeys }) => fieldKeys.includes(key)),
  );
  const templateItems = [...itemsInTemplateOrder, ...listRecordItems(template, sources, format)];
  const isTemplateEmpty = templateItems.length === 0;
  const titleItems =
    template.builtIn || isTemplateEmpty ? [] : [createTitleItem(template.name, format)];

  return {
    items: [...new Set([...templateItems, ...titleItems, ...fieldItems.filter(isItemSensitive)])],
    isTemplateEmpty,
  };
}

export function getItemSection(item: ShareItem): ChecklistSection {
  if (isItemSensitive(item)) return 'sensitive';
  if (item.layout.kind === 'estimate') return 'estimated';
  return item.layout.kind === 'brand' ? 'brands' : 'recorded';
}

function listFieldItems(
  profile: Profile,
  values: ProfileValues,
  format: FormatContext,
): FieldItem[] {
  return [
    ...listPersonalItems(profile, values, format),
    ...listMeasurementItems(values.measurements, profile.sizingGroup, format),
  ].filter(({ fieldKeys }) => fieldKeys.every((key) => isFieldApplicable(key, profile.kind)));
}

function listRecordItems(
  { id }: ShareTemplate,
  { styleRecord, brandAdvice }: ShareSources,
  format: FormatContext,
): ShareItem[] {
  if (id === 'clothes') return brandAdvice.map((advice) => createBrandItem(advice, format));
  return id === 'stylist' && styleRecord ? listStyleItems(styleRecord, format) : [];
}

/** A custom template's name is optional because it can hold a person's: "Mia's uniform". */
function createTitleItem(name: string, { t }: FormatContext): ShareItem {
  return {
    id: 'title',
    label: t('share.items.title'),
    caption: t('share.items.titleCaption'),
    text: name,
    isOptional: true,
    layout: { kind: 'title' },
  };
}
