import { suggestNames } from '@/lib/name-suggestions';

test.each([
  ['spellings of one name', ['Studio Nine', 'STUDIO  NINE', 'stúdio nine'], '', ['Studio Nine']],
  ['prefix matches first', ['Marjo', 'Jo Ann', 'Kim'], 'jo', ['Jo Ann', 'Marjo']],
  ['full-width text', ['Jo'], 'ＪＯ', ['Jo']],
  ['the name already entered', ['Jo', 'JO'], 'Jo', []],
  ['more than six names', [...'abcdefgh'], '', [...'abcdef']],
])('suggestNames handles %s', (_description, names, text, expected) => {
  expect(suggestNames(names, text)).toEqual(expected);
});
