import { screen } from '@testing-library/react-native';

import { SELF_PROFILE_ID } from '@/constants/records';
import type { ProfileInput } from '@/lib/schemas/profile';
import { createProfile, listProfiles } from '@/services/profiles';
import { updateSettings } from '@/services/settings';
import { silenceErrorLog } from '@/tests/support/error-log';
import {
  enterText,
  openScenario,
  press,
  renderApp,
  renderScenario,
  saveEditor,
  spendTimeInBackground,
} from '@/tests/support/render-app';
import { seedBrandRecord, seedMeasurement } from '@/tests/support/seed';
import {
  createLapsedContext,
  createTestContext,
  failStatements,
  grantPremium,
} from '@/tests/support/test-context';

const CHILD: ProfileInput = { kind: 'child', displayName: 'Mia' };
const PET: ProfileInput = { kind: 'pet', displayName: 'Biscuit' };

async function createLapsedProfile(input: ProfileInput) {
  const { context, seeded } = await createLapsedContext(({ db }) => createProfile(db, input));
  return { context, profileId: seeded };
}

async function chooseInSwitcher(name: string | RegExp) {
  await press(/^Switch profile/);
  await press(name);
}

async function openNewProfileEditor() {
  const context = await createTestContext();
  await grantPremium(context);
  await renderApp(context);
  await chooseInSwitcher(/Add someone/);
  return context;
}

async function openProfileEditor(name: RegExp) {
  await chooseInSwitcher(/Manage profiles/);
  await press(name);
  await screen.findByLabelText('Name');
}

function findSwitcher(name: string) {
  return screen.findByRole('button', { name: `Switch profile, now ${name}` });
}

describe('adding', () => {
  test('a new profile becomes the active one', async () => {
    await openNewProfileEditor();

    await enterText('Name', 'Alex');
    await saveEditor();

    expect(await findSwitcher('Alex')).toBeOnTheScreen();
  });

  test('the name field has the focus', async () => {
    await openNewProfileEditor();

    expect(await screen.findByLabelText('Name')).toHaveProp('autoFocus', true);
  });

  test('a name is required', async () => {
    await openNewProfileEditor();

    await press('Save');

    expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
  });

  test('choosing Child preselects the children’s sizing group', async () => {
    await openNewProfileEditor();

    await press('Child', 'radio');

    expect(screen.getByRole('radio', { name: 'Children' })).toBeChecked();
  });

  test('changing from Child clears the preselected group', async () => {
    await openNewProfileEditor();
    await press('Child', 'radio');

    await press('Parent', 'radio');

    expect(screen.getByRole('radio', { name: 'Children' })).not.toBeChecked();
  });

  test('a pet is not asked for a sizing group', async () => {
    await openNewProfileEditor();

    await press('Pet', 'radio');

    expect(screen.queryByText('Sizing group')).toBeNull();
  });

  test('a failed save is shown and keeps the name', async () => {
    silenceErrorLog();
    failStatements(await openNewProfileEditor(), /^insert into "profiles"/);

    await enterText('Name', 'Alex');
    await press('Save');

    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Alex');
  });
});

describe('the self profile', () => {
  test('can be renamed on the free tier', async () => {
    await renderApp();
    await openProfileEditor(/^Me$/);

    await enterText('Name', 'Robin');
    await saveEditor();
    await press('Back');

    expect(await findSwitcher('Robin')).toBeOnTheScreen();
  });

  test('offers no deletion', async () => {
    await renderApp();

    await openProfileEditor(/^Me$/);

    expect(screen.queryByRole('button', { name: 'Delete profile' })).toBeNull();
  });
});

describe('after a lapse', () => {
  test('switching profiles still works', async () => {
    await renderApp((await createLapsedProfile(CHILD)).context);

    await chooseInSwitcher(/Mia/);

    expect(await findSwitcher('Mia')).toBeOnTheScreen();
  });

  test('adding a profile opens the Paywall', async () => {
    await renderApp((await createLapsedProfile(CHILD)).context);
    await chooseInSwitcher(/Manage profiles/);

    await press('Add someone');

    expect(await screen.findByRole('button', { name: 'Start free month' })).toBeOnTheScreen();
  });

  test('a person cannot be changed into a pet', async () => {
    await renderApp((await createLapsedProfile(CHILD)).context);

    await openProfileEditor(/^Mia/);

    expect(screen.queryByRole('radio', { name: 'Pet' })).toBeNull();
  });

  test('deleting a profile names what goes with it, then deletes it', async () => {
    const { context, profileId } = await createLapsedProfile(CHILD);
    const photoNames = [await context.photoStore.writePhoto(new Uint8Array([1]))];
    await seedMeasurement(context, {}, profileId);
    await seedBrandRecord(context, { photoNames }, profileId);
    await seedBrandRecord(context, {}, profileId);
    await renderApp(context);
    await openProfileEditor(/^Mia/);

    await press('Delete profile');
    await screen.findByText(/1 size or measurement • 2 brand records • 1 photo$/);
    await press('Delete');

    await screen.findByText('Deleted');
    expect(await listProfiles(context.db)).toHaveLength(1);
  });
});

describe('a pet', () => {
  async function renderPetHome() {
    await renderApp((await createLapsedProfile(PET)).context);
    await chooseInSwitcher(/Biscuit/);
    await findSwitcher('Biscuit');
  }

  test('has only the scenarios that apply', async () => {
    await renderPetHome();

    expect(await screen.findByText('Buying clothes')).toBeOnTheScreen();
    expect(screen.queryByText(/Buying rings|Getting glasses|Last lashes/)).toBeNull();
  });

  test('has pet fields in place of people’s', async () => {
    await renderPetHome();

    await openScenario('Buying clothes');

    expect(await screen.findByRole('button', { name: /Back length/ })).toBeOnTheScreen();
    expect(screen.queryByText(/Inseam|Estimated/)).toBeNull();
  });
});

test('an open editor saves to the profile that it was opened for', async () => {
  const { context, profileId } = await createLapsedProfile(CHILD);
  await updateSettings(context.keyValueStore, { activeProfileId: profileId });
  await renderScenario(context, 'Buying shoes');
  await press('New brand record');
  await enterText('Brand', 'Clarks');
  await enterText('Size', '27');
  await press('Just right', 'radio');

  await updateSettings(context.keyValueStore, { activeProfileId: SELF_PROFILE_ID });
  // A changed entitlement makes the app read its settings again.
  context.billing.subscribe();
  await spendTimeInBackground(1000);
  await screen.findByLabelText('Switch profile, now Me', { includeHiddenElements: true });
  await saveEditor();

  const rows = await context.db.selectFrom('brandRecords').select('profileId').execute();
  expect(rows).toEqual([{ profileId }]);
});
