import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { App } from '@/app/app';
import { updateSettings } from '@/services/settings';
import { setDeviceLocale } from '@/tests/support/device-locale';
import { enterText, findButton, mountApp, press, renderApp } from '@/tests/support/render-app';
import { seedBrandRecord, seedMeasurement, seedStyleRecord } from '@/tests/support/seed';
import { createTestContext, type TestContext } from '@/tests/support/test-context';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function renderChineseApp() {
  setDeviceLocale('zh-Hant-TW');
  mountApp(context);
  await screen.findByText('情境');
}

describe('Home', () => {
  test('the question, scenarios and tabs follow the phone’s language', async () => {
    await renderChineseApp();

    expect(screen.getByText('你現在\n想做什麼？')).toBeOnTheScreen();
    expect(await findButton(/^買鞋子.*新增腳長$/)).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: '時間軸' })).toBeOnTheScreen();
  });

  test('a count of one has the Chinese measure word', async () => {
    await seedBrandRecord(context);

    await renderChineseApp();

    expect(await findButton(/^買鞋子.*1 個品牌/)).toBeOnTheScreen();
  });
});

describe('dates and numbers', () => {
  test('a month starts with the year', async () => {
    await seedStyleRecord(context, { date: '2026-12-05' });
    await renderChineseApp();

    await press('時間軸', 'tab');

    expect(await screen.findByRole('heading', { name: '2026年12月' })).toBeOnTheScreen();
  });

  test('a measurement has a decimal point, a Chinese unit and a Chinese day', async () => {
    await seedMeasurement(context, { value: 24.5, unit: 'cm', measuredAt: '2026-11-03' });
    await renderChineseApp();

    await press('時間軸', 'tab');

    expect(await findButton('腳長、24.5 公分、11月3日')).toBeOnTheScreen();
  });

  test.each([
    ['24.5', '請輸入 100 到 350 公釐。你是指 24.5 公分嗎？請改選「公分」。'],
    ['9999', '請輸入一個介於 100 到 350 公釐的數字。'],
  ])('the error for a length of %s names units as the switch does', async (text, expectedError) => {
    await renderChineseApp();
    await press(/^買鞋子/);
    await press('新增腳長');
    await enterText('腳長', text);

    await press('儲存');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  });

  test('brand advice puts the month before the size', async () => {
    await seedBrandRecord(context, { size: '39', purchasedAt: '2026-12-18' });
    await renderChineseApp();
    await press(/^買鞋子/);

    await press(/^Nike/);

    expect(await screen.findByText('2026年12月買的 39 剛剛好。')).toBeOnTheScreen();
  });
});

describe('search', () => {
  test.each([
    ['腳長', /^腳長、245 公釐/],
    ['剪髮', /^剪髮/],
    ['鞋碼', /^Nike.*剛剛好/],
  ])('the label %s finds its entry', async (query, expectedName) => {
    await seedMeasurement(context);
    await seedStyleRecord(context);
    await seedBrandRecord(context);
    await renderChineseApp();
    await press('搜尋', 'tab');
    const input = await screen.findByPlaceholderText('搜尋尺寸、品牌、備註');

    await act(async () => fireEvent.changeText(input, query));

    expect(await findButton(expectedName)).toBeOnTheScreen();
  });
});

describe('delete all', () => {
  async function enterConfirmWord(word: string) {
    await renderChineseApp();
    await press('設定', 'tab');
    await press(/^刪除所有資料/);
    await enterText('輸入「刪除」以確認', word);
  }

  test('the Chinese confirm word allows the deletion', async () => {
    await enterConfirmWord('刪除');

    await press('全部刪除');

    expect(await screen.findByText('已刪除所有資料')).toBeOnTheScreen();
  });

  test('the English confirm word leaves the button disabled', async () => {
    await enterConfirmWord('DELETE');

    expect(screen.getByRole('button', { name: '全部刪除' })).toBeDisabled();
  });
});

test('shared text has Chinese labels and full-width punctuation', async () => {
  await seedMeasurement(context, { fieldKey: 'topSizeLetter', value: 'M' });
  await seedMeasurement(context, { fieldKey: 'ringSizeUs', value: '6' });
  await renderChineseApp();
  await press(/^買戒指/);
  await press('分享');
  await press('送禮尺寸');
  await press('預覽 2 個欄位');
  await screen.findByText('對方會看到這些內容');

  await press('分享');

  expect(context.shareSheet.sharedTexts).toEqual([
    '送禮尺寸\n2027年1月\n\n上衣尺寸：M\n戒圍：US 6',
  ]);
});

test('a change of the phone’s language rewrites the widget', async () => {
  await seedMeasurement(context);
  await updateSettings(context.keyValueStore, { widgetFieldKeys: ['footLength'] });
  await renderApp(context);
  await waitFor(() => expect(context.widgetStore.writes).toHaveLength(1));

  setDeviceLocale('zh-Hant-TW');
  await act(async () => screen.rerender(<App services={context} />));

  await waitFor(() =>
    expect(context.widgetStore.writes.at(-1)).toEqual({
      rows: [{ fieldKey: 'footLength', label: '腳長', value: '245 公釐' }],
      emptyHint: '請到「設定」選擇尺寸',
    }),
  );
});
