import { buildSizeLabels } from '@test/fixtures';
import { NIKE_SIZES } from '@test/productFixtures';

import { formatSizeRanges } from './formatSizeRanges';

it('writes three or more consecutive sizes as a range', () => {
  expect(formatSizeRanges(NIKE_SIZES, ['39', '40', '41', '43'], 'US')).toBe('US 6.5–8, 9.5');
});

it('names no system for letters', () => {
  const sizes = ['S', 'M', 'L'].map((key) => buildSizeLabels({ key, label: key }));

  expect(formatSizeRanges(sizes, ['S', 'M'], 'EU')).toBe('S, M');
});
