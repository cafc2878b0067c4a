import { en } from '@/constants/locales/en';
import { enUs } from '@/constants/locales/en-us';
import { zhHant } from '@/constants/locales/zh-hant';

type MessageTree = { [key: string]: string | MessageTree };

const PLACEHOLDER_PATTERN = /\{\{.+?\}\}/g;
const NESTED_KEY_PATTERN = /\$t\(.+?\)/g;

const ALLOWED_LATIN_WORDS = new Set([
  ...['Fitfolio', 'App'],
  // Size systems, standards and a currency code
  ...['EU', 'US', 'UK', 'JP', 'CN', 'TW', 'ISO', 'EN', 'JIS', 'GB', 'TWD'],
  // Abbreviations that are printed on prescriptions
  ...['OD', 'OS', 'SPH', 'CYL', 'AXIS', 'ADD', 'PWR', 'BC', 'DIA', 'PD', 'PL'],
  // File formats, and identifiers in a backup
  ...['JSON', 'CSV', 'ZIP', 'YAML', 'UTF', 'MB'],
  ...['version', 'kind', 'self', 'builtIn', 'custom', 'photos'],
  // A date-fns token
  'yyyy',
]);

/** Maps each dotted key path to its message. */
function flattenMessages(tree: MessageTree, prefix = ''): Record<string, string> {
  return Object.fromEntries(
    Object.entries(tree).flatMap(([key, value]) =>
      typeof value === 'string'
        ? [[prefix + key, value]]
        : Object.entries(flattenMessages(value, `${prefix}${key}.`)),
    ),
  );
}

function listPlaceholders(messages: Record<string, string>): string[] {
  const placeholders = Object.entries(messages).flatMap(([key, message]) =>
    (message.match(PLACEHOLDER_PATTERN) ?? []).map((placeholder) => `${key}: ${placeholder}`),
  );
  return [...new Set(placeholders)].sort();
}

function hasUntranslatedWord(message: string): boolean {
  const literalText = message.replace(NESTED_KEY_PATTERN, ' ').replace(PLACEHOLDER_PATTERN, ' ');
  const words = literalText.match(/[A-Za-z]{2,}/g) ?? [];
  return words.some((word) => !ALLOWED_LATIN_WORDS.has(word));
}

const englishMessages = flattenMessages(en);
const chineseMessages = flattenMessages(zhHant);

describe('English', () => {
  test('each plural has both _one and _other', () => {
    const listStems = (suffix: string) =>
      Object.keys(englishMessages)
        .filter((key) => key.endsWith(suffix))
        .map((key) => key.slice(0, -suffix.length));

    expect(listStems('_one')).toEqual(listStems('_other'));
  });

  test('en-US overrides only existing keys', () => {
    const overriddenKeys = Object.keys(flattenMessages(enUs));

    expect(overriddenKeys.filter((key) => !(key in englishMessages))).toEqual([]);
  });
});

describe('Traditional Chinese', () => {
  test('has no missing or extra key', () => {
    expect(Object.keys(chineseMessages).sort()).toEqual(Object.keys(englishMessages).sort());
  });

  test('each message has the placeholders of the English one', () => {
    expect(listPlaceholders(chineseMessages)).toEqual(listPlaceholders(englishMessages));
  });

  test('no message is left in English', () => {
    const entries = Object.entries(chineseMessages);

    expect(entries.filter(([, message]) => hasUntranslatedWord(message))).toEqual([]);
  });

  // Without Intl.PluralRules, as on Hermes, i18next selects _one for a count of 1 in any language.
  test('each _one message equals its _other message', () => {
    const differingKeys = Object.keys(chineseMessages).filter(
      (key) => chineseMessages[key] !== chineseMessages[key.replace(/_one$/, '_other')],
    );

    expect(differingKeys).toEqual([]);
  });
});
