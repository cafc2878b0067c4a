import type { FieldKey } from '@/constants/fields';
import type { BuiltInTemplateId } from '@/constants/share-templates';
import { getBrandAdvice } from '@/lib/brand-advice';
import type { BrandRecordInput } from '@/lib/schemas/brand-record';
import { detailSchema, type DetailInput } from '@/lib/schemas/detail';
import { documentSchema, type DocumentInput } from '@/lib/schemas/document';
import type { MeasurementInput } from '@/lib/schemas/measurement';
import type { PreferenceInput } from '@/lib/schemas/preference';
import type { Profile } from '@/lib/schemas/profile';
import { styleRecordSchema, type StyleRecordInput } from '@/lib/schemas/style-record';
import { buildChecklist, type ShareSources } from '@/lib/share/checklist';
import { listShareTemplates } from '@/lib/share/templates';
import {
  buildCurrentMeasurements,
  buildProfile,
  buildStoredBrandRecord,
  buildStyleRecord,
  SELF,
} from '@/tests/support/builders';
import { createFormatContext } from '@/tests/support/test-context';

export const CUSTOM_TEMPLATE_NAME = 'Mia’s uniform';

export type ShareFixture = {
  /** A built-in template, or the field keys of a custom one. */
  template: BuiltInTemplateId | FieldKey[];
  profile?: Partial<Profile>;
  measurements?: Partial<MeasurementInput>[];
  preferences?: PreferenceInput[];
  details?: DetailInput[];
  documents?: DocumentInput[];
  brandRecords?: Partial<BrandRecordInput>[];
  styleRecord?: Partial<StyleRecordInput>;
};

function addStoredColumns<Fields>(fields: Fields, id: string) {
  return { ...fields, ...SELF, id, createdAt: '2027-01-10T10:00:00.000Z' };
}

function buildShareSources(fixture: ShareFixture): ShareSources {
  const { measurements = [], preferences = [], details = [], documents = [] } = fixture;
  const { brandRecords = [], styleRecord } = fixture;
  return {
    values: {
      measurements: buildCurrentMeasurements(...measurements),
      preferences: preferences.map((input) => addStoredColumns(input, input.text)),
      details: details.map((input) => addStoredColumns(detailSchema.parse(input), input.key)),
      documents: documents.map((input) =>
        addStoredColumns(documentSchema.parse(input), input.label),
      ),
    },
    styleRecord: styleRecord
      ? addStoredColumns(styleRecordSchema.parse(buildStyleRecord(styleRecord)), 'style-record')
      : null,
    brandAdvice: brandRecords.map((input) => getBrandAdvice(buildStoredBrandRecord(input), null)),
  };
}

export function buildFixtureChecklist(fixture: ShareFixture) {
  const profile = buildProfile(fixture.profile);
  const customTemplates = Array.isArray(fixture.template)
    ? [{ id: 'custom', name: CUSTOM_TEMPLATE_NAME, fieldKeys: fixture.template }]
    : [];
  const template = listShareTemplates(customTemplates, profile.kind).find(
    ({ id, builtIn }) => !builtIn || id === fixture.template,
  )!;
  const format = createFormatContext();
  return {
    template,
    format,
    ...buildChecklist(template, profile, buildShareSources(fixture), format),
  };
}
