import type { CustomTemplateInput } from '@/lib/schemas/share-template';
import { PremiumRequiredError } from '@/services/errors';
import {
  deleteCustomTemplate,
  getCustomTemplate,
  listCustomTemplates,
  saveCustomTemplate,
} from '@/services/share-templates';
import { createTestContext, expirePremium, grantPremium } from '@/tests/support/test-context';

const SKI_HIRE: CustomTemplateInput = { name: 'Ski hire', fieldKeys: ['height', 'footLength'] };

async function createLapsedTemplate() {
  const context = await createTestContext();
  await grantPremium(context);
  await saveCustomTemplate(context.db, undefined, SKI_HIRE);
  await expirePremium(context);
  const [template] = await listCustomTemplates(context.db);
  return { db: context.db, templateId: template!.id };
}

test('creating a template needs Premium', async () => {
  const { db } = await createTestContext();

  await expect(saveCustomTemplate(db, undefined, SKI_HIRE)).rejects.toThrow(PremiumRequiredError);
  expect(await listCustomTemplates(db)).toEqual([]);
});

test('a template can be read after a lapse', async () => {
  const { db, templateId } = await createLapsedTemplate();

  expect(await getCustomTemplate(db, templateId)).toEqual({ id: templateId, ...SKI_HIRE });
});

test('a template can be edited after a lapse', async () => {
  const { db, templateId } = await createLapsedTemplate();

  await saveCustomTemplate(db, templateId, { name: ' Tailor ', fieldKeys: ['chest'] });

  expect(await listCustomTemplates(db)).toEqual([
    { id: templateId, name: 'Tailor', fieldKeys: ['chest'] },
  ]);
});

test('a template can be deleted after a lapse', async () => {
  const { db, templateId } = await createLapsedTemplate();

  await deleteCustomTemplate(db, templateId);

  expect(await listCustomTemplates(db)).toEqual([]);
});

test.each<[string, Partial<CustomTemplateInput>]>([
  ['a blank name', { name: '  ' }],
  ['a name that is too long', { name: 'a'.repeat(121) }],
  ['no fields', { fieldKeys: [] }],
])('an edit with %s is refused and changes nothing', async (_name, overrides) => {
  const { db, templateId } = await createLapsedTemplate();

  await expect(saveCustomTemplate(db, templateId, { ...SKI_HIRE, ...overrides })).rejects.toThrow();
  expect(await getCustomTemplate(db, templateId)).toMatchObject(SKI_HIRE);
});

test('editing a deleted template rejects', async () => {
  const { db } = await createTestContext();

  await expect(saveCustomTemplate(db, 'deleted', SKI_HIRE)).rejects.toThrow();
});
