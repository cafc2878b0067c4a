import { suggestSizeLabels } from '@/lib/size-keys';

test.each([
  [['S', 'M', 'L'], '', ['S', 'M', 'L']],
  [['S', 'M', 'L'], 'm', ['S', 'L']],
  [['38', '38.5', '40'], '3', ['38', '38.5']],
  [['8.5C', '9C', '9.5C', '10C'], '9', ['8.5C', '9C', '9.5C', '10C']],
])('among %j, the text %j suggests %j', (labels, text, expected) => {
  expect(suggestSizeLabels(labels, text)).toEqual(expected);
});
