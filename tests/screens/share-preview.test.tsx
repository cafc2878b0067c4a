import { act, fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { Image } from 'expo-image';

import { ShareCard } from '@/components/share/share-card';
import { MAX_CARD_HEIGHT } from '@/constants/share-templates';
import { SHARE_TIMEOUT_MS } from '@/hooks/use-share-actions';
import { PHONE } from '@/tests/support/builders';
import { silenceErrorLog } from '@/tests/support/error-log';
import { press, pressTwice, spendTimeInBackground } from '@/tests/support/render-app';
import { seedStyleRecord } from '@/tests/support/seed';
import {
  findCheckbox,
  openGiftChecklist,
  openShareBuilder,
  toggleField,
} from '@/tests/support/share-actions';
import { createTestContext, grantPremium } from '@/tests/support/test-context';

const GIFT_TEXT = 'Gift sizes\nJanuary 2027\n\nTop size: M\nRing size: US 6';

async function openGiftPreview({ isPremium = false } = {}) {
  const context = await openGiftChecklist({ isPremium });
  await press('Preview 2 fields');
  return context;
}

function getShareButton() {
  return screen.getByRole('button', { name: 'Share' });
}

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

  test('with Premium it shows the selected fields', async () => {
    await openGiftPreview({ isPremium: true });

    await press('Image card', 'radio');

    expect(screen.getByText('Ring size, US')).toBeOnTheScreen();
  });

  test('with Premium it is shared under a dated file name', async () => {
    const { shareSheet } = await openGiftPreview({ isPremium: true });

    await press('Image card', 'radio');
    await press('Share');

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
