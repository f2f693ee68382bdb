import { readFileSync } from 'node:fs';

import { buildSizeLabels } from '@test/fixtures';

import { buildSizeOption } from './buildSizeOption';
import { formatSize, formatSizeKey, SIZE_SYSTEMS, type SizeLabels } from './formatSize';

function readBundledShoeCharts(): SizeLabels[][] {
  const lines = readFileSync('server/lowtop/modules/sizes/size_charts.csv', 'utf8')
    .trim()
    .split('\n');
  const charts: Record<string, SizeLabels[]> = {};
  for (const line of lines.slice(1)) {
    const [brand, gender, letter, sizeEU, sizeUS, sizeUK] = line.split(',');
    if (!letter)
      (charts[`${brand}:${gender}`] ??= []).push(
        buildSizeLabels({ key: sizeEU, sizeEU, sizeUS, sizeUK }),
      );
  }
  return Object.values(charts);
}

it.each([
  ['EU 42⅔', 'EU', { sizeEU: '42 2/3' }],
  ['≈\u00a0US 8.5', 'US', { isApproximate: true }],
  ['EU 42', 'EU', { isApproximate: true }],
  ['W32', 'UK', { label: 'W32' }],
] as const)('formats %s', (expectedText, system, overrides) => {
  expect(formatSize(buildSizeLabels(overrides), system)).toBe(expectedText);
});

it.each([
  ['43 1/3', 'EU 43⅓'],
  ['US 17', 'US 17'],
  ['10C', '10C'],
])('formats the key %s', (sizeKey, expectedText) => {
  expect(formatSizeKey(sizeKey)).toBe(expectedText);
});

describe.each(SIZE_SYSTEMS)('every bundled chart in %s', (system) => {
  const charts = readBundledShoeCharts();
  const buildOptions = (sizes: SizeLabels[]) =>
    sizes.map((size) => buildSizeOption(size, system, sizes));

  it('keeps the key of every shoe', () => {
    expect(charts.flatMap(buildOptions).map(({ key }) => key)).toEqual(
      charts.flat().map(({ key }) => key),
    );
  });

  it('shows no two shoes alike', () => {
    const distinctCounts = charts.map(
      (sizes) =>
        new Set(buildOptions(sizes).map(({ label, qualifier }) => `${label} ${qualifier}`)).size,
    );

    expect(distinctCounts).toEqual(charts.map((sizes) => sizes.length));
  });
});
