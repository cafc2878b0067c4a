import { act, fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { Image } from 'expo-image';

import { ShareCard } from '@/components/share/share-card';
import { FREE_RECORD_LIMIT } from '@/constants/limits';
import { MAX_CARD_HEIGHT } from '@/constants/share-templates';
import { SHARE_TIMEOUT_MS } from '@/hooks/use-share-actions';
import { listCustomTemplates } from '@/services/share-templates';
import { silenceErrorLog } from '@/tests/support/error-log';
import {
  enterText,
  openScenario,
  press,
  pressTwice,
  renderApp,
  renderScenario,
  saveEditor,
  spendTimeInBackground,
} from '@/tests/support/render-app';
import { seedMeasurement, seedStyleRecord } from '@/tests/support/seed';
import {
  findCheckbox,
  openShareBuilder,
  PHONE,
  pressBack,
  seedContactDetails,
  seedCustomTemplate,
  toggleField,
} from '@/tests/support/share-actions';
import {
  createTestContext,
  expirePremium,
  failStatements,
  grantPremium,
} from '@/tests/support/test-context';

const GIFT_TEXT = 'Gift sizes\nJanuary 2027\n\nTop size: M\nRing size: US 6';

async function createSizesContext() {
  const context = await createTestContext();
  await seedMeasurement(context, { fieldKey: 'topSizeLetter', value: 'M' });
  await seedMeasurement(context, { fieldKey: 'ringSizeUs', value: '6' });
  await seedContactDetails(context);
  return context;
}

async function openGiftChecklist({ isPremium = false } = {}) {
  const context = await createSizesContext();
  if (isPremium) await grantPremium(context);
  await openShareBuilder(context);
  await press('Gift sizes');
  return context;
}

async function openGiftPreview({ isPremium = false } = {}) {
  const context = await openGiftChecklist({ isPremium });
  await press('Preview 2 fields');
  return context;
}

function getShareButton() {
  return screen.getByRole('button', { name: 'Share' });
}

describe('steps', () => {
  test('the template that suits the scenario comes first', async () => {
    await openShareBuilder(await createTestContext(), 'Buying shoes');

    const [firstRow] = screen.getAllByRole('button', { name: /^(Gift sizes|Clothes and shoes)$/ });

    expect(firstRow).toHaveAccessibleName('Clothes and shoes');
  });

  test('Back goes one step at a time and keeps the selection', async () => {
    await openGiftChecklist();
    await toggleField('Top size');
    await press('Preview 1 field');

    await pressBack('footer');
    await pressBack('header');
    await press('Gift sizes');

    expect(await findCheckbox('Top size')).not.toBeChecked();
  });

  test('Back on the first step returns to the scenario', async () => {
    await openGiftChecklist();

    await pressBack();
    await pressBack();

    expect(await screen.findByText('My brands')).toBeOnTheScreen();
  });

  test('a sensitive selection does not carry over to another template', async () => {
    await openGiftChecklist();
    await toggleField('Phone');

    await pressBack();
    await press('Emergency details');

    expect(await findCheckbox('Phone')).not.toBeChecked();
  });

  test('a template with nothing recorded cannot be previewed', async () => {
    await openShareBuilder(await createTestContext());

    await press('Drink order');

    expect(screen.getByText('Nothing recorded for this yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Preview' })).toBeDisabled();
  });

  test('a field added from the checklist is offered at once', async () => {
    await openShareBuilder(await createTestContext());
    await press('Gift sizes');

    await press('Add Top size');
    await press('M');
    await press('Save');

    expect(await findCheckbox('Top size')).toBeChecked();
  });

  test('a visit added from the empty stylist template is offered at once', async () => {
    await openShareBuilder(await createTestContext(), 'Last nails');
    await press('For my stylist');

    await press('Add a visit');
    await saveEditor();

    expect(await findCheckbox('Last visit')).toHaveTextContent(/Nails · 10 Jan 2027/);
  });

  test('the empty stylist template opens the Paywall at the free limit', async () => {
    const context = await createTestContext();
    for (let count = 0; count < FREE_RECORD_LIMIT; count += 1) await seedStyleRecord(context);
    await openShareBuilder(context, 'Last nails');
    await press('For my stylist');

    await press('Add a visit');

    expect(await screen.findByText(/used all 10 free styling records/)).toBeOnTheScreen();
  });

  test('Telling others my preferences opens the builder from its footer', async () => {
    await renderScenario(await createTestContext(), 'Telling others my preferences');

    await press('Choose what to share');

    expect(await screen.findByText('What’s it for?')).toBeOnTheScreen();
  });

  test('a failed read can be retried', async () => {
    silenceErrorLog();
    const context = await renderApp();
    await openScenario('Buying rings');
    const restoreStatements = failStatements(context, /customTemplates/);
    await press('Share');
    await screen.findByText('This couldn’t be loaded');

    restoreStatements();
    await press('Retry');

    expect(await screen.findByText('What’s it for?')).toBeOnTheScreen();
  });
});

describe('text', () => {
  test('the previewed text is shared', async () => {
    const context = await openGiftPreview();

    await press('Share');

    expect(screen.getByText(GIFT_TEXT)).toBeOnTheScreen();
    expect(context.shareSheet.sharedTexts).toEqual([GIFT_TEXT]);
  });

  test('text without a sensitive field needs no biometric check', async () => {
    const context = await openGiftPreview();

    await press('Share');

    expect(context.authenticator.prompts).toEqual([]);
  });

  test('a share is not reported as a success', async () => {
    await openGiftPreview();

    await press('Share');

    expect(screen.queryByText(/Shared/)).toBeNull();
  });

  test('Copy puts the previewed text on the clipboard', async () => {
    await openGiftPreview();

    await press('Copy');

    expect(await getStringAsync()).toBe(GIFT_TEXT);
  });

  test('a double tap opens one share sheet', async () => {
    const { shareSheet } = await openGiftPreview();

    await pressTwice('Share');

    expect(shareSheet.sharedTexts).toHaveLength(1);
  });

  test('Share works again after a share that never settles', async () => {
    const { shareSheet } = await openGiftPreview();
    jest.spyOn(shareSheet, 'shareText').mockReturnValueOnce(new Promise(() => undefined));
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    await press('Share');

    await act(async () => jest.advanceTimersByTime(SHARE_TIMEOUT_MS));
    await press('Share');

    expect(shareSheet.sharedTexts).toEqual([GIFT_TEXT]);
  });

  test('a share sheet that fails to open is reported', async () => {
    silenceErrorLog();
    const { shareSheet } = await openGiftPreview();
    jest.spyOn(shareSheet, 'shareText').mockRejectedValue(new Error('No activity'));

    await press('Share');

    expect(await screen.findByText(/^Sharing couldn’t be opened/)).toBeOnTheScreen();
  });
});

describe('sensitive fields', () => {
  test('a selected phone is shared after one biometric check', async () => {
    const { shareSheet, authenticator } = await openGiftChecklist();
    await toggleField('Phone');

    await press('Preview 3 fields');
    await press('Share');

    expect(authenticator.prompts).toHaveLength(1);
    expect(shareSheet.sharedTexts).toEqual([`${GIFT_TEXT}\n\nPhone: ${PHONE}`]);
  });

  test('a cancelled check stays on the checklist, with the phone masked', async () => {
    const { authenticator } = await openGiftChecklist();
    authenticator.setResult('cancelled');
    await toggleField('Phone');

    await press('Preview 3 fields');

    expect(await findCheckbox('Phone')).toHaveTextContent(/•••• 0142/);
    expect(screen.queryByText(/7700/)).toBeNull();
  });

  test.each(['Text', 'Image card'])('the %s hides when the authorisation lapses', async (name) => {
    await openGiftChecklist({ isPremium: true });
    await toggleField('Phone');
    await press('Preview 3 fields');
    await press(name, 'radio');

    await spendTimeInBackground(40_000);

    expect(screen.queryByText(/7700/)).toBeNull();
    expect(getShareButton()).toBeDisabled();
  });
});

describe('image card', () => {
  test('without Premium it opens the Paywall, which returns to the same preview', async () => {
    await openGiftPreview();

    await press('Image card', 'radio');
    await press('Close');

    expect(await screen.findByText(GIFT_TEXT)).toBeOnTheScreen();
  });

  test('with Premium it is shared under a dated file name', async () => {
    const { shareSheet } = await openGiftPreview({ isPremium: true });

    await press('Image card', 'radio');
    await press('Share');

    expect(screen.getByText('Ring size, US')).toBeOnTheScreen();
    expect(shareSheet.sharedImageNames).toEqual(['fitfolio-card-2027-01-10.png']);
  });

  test('it cannot be shared until its photo has loaded', async () => {
    const context = await createTestContext();
    await grantPremium(context);
    await seedStyleRecord(context, { photoNames: ['look.jpg'] });
    await openShareBuilder(context);
    await press('For my stylist');
    await press(/^Preview/);

    await press('Image card', 'radio');

    expect(getShareButton()).toBeDisabled();

    fireEvent(screen.UNSAFE_getByType(Image), 'loadEnd');

    expect(getShareButton()).toBeEnabled();
  });

  test('a card over the height limit is refused with a reason', async () => {
    await openGiftPreview({ isPremium: true });
    await press('Image card', 'radio');

    fireEvent(screen.UNSAFE_getByType(ShareCard), 'layout', {
      nativeEvent: { layout: { height: MAX_CARD_HEIGHT + 1 } },
    });

    expect(screen.getByText(/^This is too long for one image/)).toBeOnTheScreen();
    expect(getShareButton()).toBeDisabled();
  });

  test('a failed capture offers the text', async () => {
    silenceErrorLog();
    const { shareSheet } = await openGiftPreview({ isPremium: true });
    jest.spyOn(shareSheet, 'shareViewImage').mockRejectedValue(new Error('Capture failed'));
    await press('Image card', 'radio');

    await press('Share');
    await press('Use text');

    expect(await screen.findByText(GIFT_TEXT)).toBeOnTheScreen();
  });
});

describe('custom templates', () => {
  async function openLapsedTemplateList() {
    const context = await createSizesContext();
    await seedCustomTemplate(context, { name: 'Jeweller', fieldKeys: ['ringSizeUs'] });
    await expirePremium(context);
    await openShareBuilder(context);
    return context;
  }

  test('without Premium, New template opens the Paywall', async () => {
    await openShareBuilder(await createTestContext());

    await press(/New template/);

    expect(await screen.findByRole('heading', { name: /^Make share templates/ })).toBeOnTheScreen();
  });

  test('a new template offers the chosen fields', async () => {
    const context = await createSizesContext();
    await grantPremium(context);
    await openShareBuilder(context);

    await press(/New template/);
    await enterText('Template name', 'Jeweller');
    await press(/Hands and rings/);
    await press('Ring size', 'checkbox');
    await saveEditor();
    await press('Jeweller');

    expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/Ring size.*US 6/);
  });

  test('a template can be shared after a lapse', async () => {
    const { shareSheet } = await openLapsedTemplateList();

    await press('Jeweller');
    await press('Preview 1 field');
    await press('Share');

    expect(shareSheet.sharedTexts).toEqual(['Good to know\nJanuary 2027\n\nRing size: US 6']);
  });

  test('a template can be renamed after a lapse', async () => {
    await openLapsedTemplateList();

    await press('Edit Jeweller');
    await enterText('Template name', 'Goldsmith');
    await saveEditor();

    expect(await screen.findByRole('button', { name: 'Goldsmith' })).toBeOnTheScreen();
  });

  test('a template is deleted after a confirmation', async () => {
    const { db } = await openLapsedTemplateList();

    await press('Edit Jeweller');
    await press('Delete template');
    await press('Delete');

    await screen.findByText('What’s it for?');
    expect(await listCustomTemplates(db)).toEqual([]);
  });

  test('a failed save keeps the draft', async () => {
    silenceErrorLog();
    const context = await openLapsedTemplateList();
    await press('Edit Jeweller');
    await enterText('Template name', 'Goldsmith');
    failStatements(context, /^update "customTemplates"/);

    await press('Save');

    expect(await screen.findByText(/^That couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Template name')).toHaveDisplayValue('Goldsmith');
  });
});
