import { createI18n } from '@/i18n/createI18n';
import { buildSizeLabels } from '@test/fixtures';
import { NIKE_SIZES } from '@test/productFixtures';

import { explainSize, type SizeResolution } from './explainSize';
import type { SizePreference } from './useSizePreference';

const t = createI18n('en').getFixedT('en', 'sizes');
const ADIDAS = {
  brand: 'adidas',
  matches: [buildSizeLabels({ key: '42 2/3', sizeEU: '42 2/3', sizeUS: '9' })],
};
const APPROXIMATE_SIZE = buildSizeLabels({ isApproximate: true });

it.each<[string, Partial<SizePreference>, Partial<SizeResolution>]>([
  ['Your US 9 is EU 42⅔ in adidas.', { sizeSystem: 'US', size: '9' }, ADIDAS],
  ['adidas has no EU 42.5. The nearest is EU 42⅔.', { size: '42.5' }, ADIDAS],
  ['Your EU 42 is US 8.5 / UK 7.5 in Nike.', {}, {}],
  [
    'Your UK 6 is both EU 39 and EU 40 in Nike.',
    { sizeSystem: 'UK', size: '6' },
    { matches: NIKE_SIZES.slice(0, 2) },
  ],
  [
    "Your women's US 10 is EU 42 in Nike, which is men's US 8.5.",
    { sizeSystem: 'US', size: '10', sizeGender: 'women' },
    {},
  ],
  [
    'Your US 8.5 is about EU 42, going by the most common sizing.',
    { sizeSystem: 'US', size: '8.5' },
    { isGeneric: true, matches: [APPROXIMATE_SIZE] },
  ],
  ['Your EU 41.5 is not in this Nike chart.', { size: '41.5' }, { matches: [APPROXIMATE_SIZE] }],
  ["These are kids' sizes, so your size does not apply.", {}, { gender: 'kids', matches: [] }],
  ['Your size is M.', { clothingSize: 'M' }, { isClothing: true }],
  ['Every price can follow your size.', {}, { isClothing: true }],
])('says "%s"', (expectedText, preference, resolution) => {
  const text = explainSize(
    t,
    { sizeSystem: 'EU', size: '42', sizeGender: 'men', clothingSize: null, ...preference },
    {
      brand: 'Nike',
      gender: 'men',
      isClothing: false,
      isGeneric: false,
      matches: [buildSizeLabels()],
      ...resolution,
    },
  );

  expect(text).toBe(expectedText);
});
