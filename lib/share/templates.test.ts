import type { FieldKey } from '@/constants/fields';
import type { RecordType } from '@/constants/records';
import { STYLE_CATEGORIES } from '@/constants/records';
import { arrangeScenarios } from '@/lib/scenarios';
import {
  findSuggestedTemplate,
  getSharedStyleCategories,
  listShareTemplates,
} from '@/lib/share/templates';

const TEMPLATES = listShareTemplates([], 'self');

function findScenario(scenarioId: string) {
  return arrangeScenarios([], []).find(({ id }) => id === scenarioId);
}

function buildCustomScenario(fieldKeys: FieldKey[], recordTypes: RecordType[]) {
  const fields = { id: 'custom', title: 'Custom', icon: 'star' as const, fieldKeys, recordTypes };
  return arrangeScenarios([fields], []).at(-1);
}

test('a pet gets no drink or glasses template', () => {
  const ids = listShareTemplates([], 'pet').map(({ id }) => id);

  expect(ids).toEqual(['gift', 'clothes', 'food', 'stylist', 'emergency']);
});

test.each([
  ['self', true],
  ['pet', false],
] as const)('a custom template of ring sizes applies to %s: %s', (profileKind, expected) => {
  const templates = listShareTemplates(
    [{ id: 'custom', name: 'Jeweller', fieldKeys: ['ringSizeUs'] }],
    profileKind,
  );

  expect(templates.some(({ id }) => id === 'custom')).toBe(expected);
});

test.each([
  ['shoes', 'clothes'],
  ['rings', 'gift'],
  ['glasses', 'glasses'],
  ['drinks', 'drinks'],
  ['nails', 'stylist'],
  ['travel', 'emergency'],
  ['deleted', undefined],
])('the scenario %s suggests the template %s', (scenarioId, expectedId) => {
  expect(findSuggestedTemplate(TEMPLATES, findScenario(scenarioId))?.id).toBe(expectedId);
});

test.each<[FieldKey[], RecordType[], string | undefined]>([
  [['height', 'footLength', 'bloodType'], [], 'clothes'],
  [[], ['perm'], 'stylist'],
  [['address'], [], undefined],
])('a custom scenario of %j and %j suggests %s', (fieldKeys, recordTypes, expectedId) => {
  const scenario = buildCustomScenario(fieldKeys, recordTypes);

  expect(findSuggestedTemplate(TEMPLATES, scenario)?.id).toBe(expectedId);
});

test.each([
  ['hair', ['haircut', 'colour', 'perm']],
  ['nails', ['nails']],
  ['drinks', STYLE_CATEGORIES],
])('from the scenario %s, the stylist template reads %j', (scenarioId, expected) => {
  expect(getSharedStyleCategories(findScenario(scenarioId))).toEqual(expected);
});
