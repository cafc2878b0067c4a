import { screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { createProfile } from '@/services/profiles';
import { PHONE } from '@/tests/support/builders';
import { silenceErrorLog } from '@/tests/support/error-log';
import { openSeededScenario } from '@/tests/support/profile-data-actions';
import {
  enterText,
  openScenario,
  pickDate,
  press,
  pressTwice,
  renderApp,
  saveEditor,
} from '@/tests/support/render-app';
import { createTestContext, failStatements, grantPremium } from '@/tests/support/test-context';

describe('details', () => {
  async function openNewDetail(label: string) {
    await renderApp();
    await openScenario('Filling in basic details');
    await press(`Add ${label}`);
  }

  test('"Copy all details" copies one labelled line for each', async () => {
    await openSeededScenario('Filling in basic details');

    await press('Copy all details');

    expect(await getStringAsync()).toBe(`Name: Alex Example\nPhone: ${PHONE}`);
  });

  test('a birthday is chosen with the date picker', async () => {
    await openNewDetail('Birthday');

    await pickDate('Birthday', '1990-04-07');
    await saveEditor();

    await press('Birthday, hidden');
    expect(await screen.findByText('7 Apr 1990')).toBeOnTheScreen();
  });

  test('a blood type is chosen from chips', async () => {
    await openNewDetail('Blood type');

    await press('AB-', 'radio');
    await saveEditor();

    expect(await screen.findByRole('button', { name: 'Blood type, AB-' })).toBeOnTheScreen();
  });

  test('a phone number is typed on the phone keypad', async () => {
    await openNewDetail('Phone');

    expect(await screen.findByLabelText('Phone')).toHaveProp('keyboardType', 'phone-pad');
  });

  test('"Keep private" masks another detail', async () => {
    await openNewDetail('Other detail');

    await enterText('Label', 'Gym locker');
    await enterText('Detail', '214');
    await press('Keep private', 'switch');
    await saveEditor();

    expect(await screen.findByRole('button', { name: 'Gym locker, hidden' })).toBeOnTheScreen();
  });
});

describe('preferences', () => {
  test('allergies come before drink orders', async () => {
    await openSeededScenario('Ordering drinks');

    const texts = await screen.findAllByText(/^(Peanuts|Oat latte)$/);

    expect(texts.flatMap(({ children }) => children)).toEqual(['Peanuts', 'Oat latte']);
  });

  test('a drink order opens full screen with the allergies', async () => {
    await openSeededScenario('Ordering drinks');

    await press('Show Oat latte full screen');

    expect(await screen.findByText('Peanuts, Sesame')).toBeOnTheScreen();
    expect(screen.getByText('Oat latte')).toBeOnTheScreen();
  });

  test('the allergy list opens full screen as a whole', async () => {
    await openSeededScenario('Ordering drinks');

    await press('Show Allergies full screen');

    expect(await screen.findByRole('heading', { name: 'Allergic to' })).toBeOnTheScreen();
    expect(screen.getAllByText(/^(Peanuts|Sesame)$/)).toHaveLength(2);
  });

  test('a double tap on Save adds a suggested allergy once', async () => {
    await openSeededScenario('Ordering drinks');
    await press('Add Allergy');
    await press('Shellfish');

    await pressTwice('Save');

    expect(await screen.findAllByRole('button', { name: 'Allergy: Shellfish' })).toHaveLength(1);
  });

  test('an edit replaces the text of a preference', async () => {
    await openSeededScenario('Ordering drinks');
    await press('Edit Oat latte');

    await enterText('What’s the order?', 'Flat white');
    await saveEditor();

    expect(await screen.findByText('Flat white')).toBeOnTheScreen();
    expect(screen.queryByText('Oat latte')).toBeNull();
  });

  test('a failed save is shown and keeps the text', async () => {
    silenceErrorLog();
    const context = await openSeededScenario('Ordering drinks');
    await press('Add a drink order');
    await enterText('What’s the order?', 'Mocha');
    failStatements(context, /^insert into/);

    await press('Save');

    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('What’s the order?')).toHaveDisplayValue('Mocha');
  });
});

describe('documents', () => {
  test('a new document shows its days left', async () => {
    await openSeededScenario('Travelling abroad');
    await press('Add Document');

    await press('ID card');
    await pickDate('Expiry date', '2027-01-11');
    await saveEditor();

    expect(await screen.findByRole('button', { name: /^ID card · 1 day left/ })).toBeOnTheScreen();
  });

  test('a label that holds the document number is refused', async () => {
    await openSeededScenario('Travelling abroad');
    await press('Add Document');
    await enterText('What is it?', 'Passport 533804821');

    await press('Save');

    expect(await screen.findByText(/Leave the document number out/)).toBeOnTheScreen();
  });

  test('editing a document needs the biometric check', async () => {
    const { authenticator } = await openSeededScenario('Travelling abroad');
    authenticator.setResult('cancelled');

    await press(/^Passport · •••• 4821/);

    expect(await screen.findByText('This is private')).toBeOnTheScreen();
  });

  test('deleting a document asks a question that names it', async () => {
    await openSeededScenario('Travelling abroad');
    await press(/^Passport · •••• 4821/);

    await press('Delete');

    expect(await screen.findByText('“Passport” will be deleted for good.')).toBeOnTheScreen();
  });

  test('a confirmed deletion removes the document', async () => {
    await openSeededScenario('Travelling abroad');
    await press(/^Passport · •••• 4821/);
    await press('Delete');
    await screen.findByText(/will be deleted for good/);

    await press('Delete');

    expect(await screen.findByText('A passport, a licence or insurance')).toBeOnTheScreen();
  });
});

describe('All details', () => {
  test('a category opens its sections', async () => {
    await renderApp();
    await press('All details');

    await press(/^Food and allergies/);

    expect(await screen.findByRole('button', { name: 'Add Allergy' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add Food preference' })).toBeOnTheScreen();
  });

  test('a pet sees only the fields that apply to it', async () => {
    const context = await createTestContext();
    await grantPremium(context);
    await createProfile(context.db, { kind: 'pet', displayName: 'Biscuit' });
    await renderApp(context);
    await press(/^Switch profile/);
    await press(/^Biscuit/);
    await press('All details');

    await press(/^Travel/);

    expect(await screen.findByRole('button', { name: 'Add Emergency contact' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add Blood type' })).toBeNull();
  });
});
