import { matchesConfirmWord } from '@/lib/confirm-word';

test.each(['DELETE', 'delete', ' Delete ', 'ＤＥＬＥＴＥ'])('%j matches DELETE', (text) => {
  expect(matchesConfirmWord(text, 'DELETE')).toBe(true);
});

test.each(['', ' ', 'DELET', 'DEL ETE', 'DELETE ALL'])('%j does not match DELETE', (text) => {
  expect(matchesConfirmWord(text, 'DELETE')).toBe(false);
});
