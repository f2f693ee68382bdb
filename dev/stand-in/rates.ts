import { formatDay } from './calendar';

/** Units of each currency per euro. */
export const BASE_RATES = {
  EUR: 1,
  USD: 1.16,
  GBP: 0.86,
  CHF: 0.93,
  SEK: 11.05,
  DKK: 7.46,
  PLN: 4.26,
  NOK: 11.7,
  CZK: 24.4,
  HUF: 392,
  RON: 5.08,
  JPY: 172,
  CAD: 1.61,
  AUD: 1.78,
  MXN: 21.6,
} as const;

export type Currency = keyof typeof BASE_RATES;

/** Renders the ECB's daily reference-rate XML. Rates drift within 0.6% of `BASE_RATES`. */
export function renderRates(day: number): string {
  const cubes = Object.entries(BASE_RATES)
    .filter(([currency]) => currency !== 'EUR')
    .map(([currency, baseRate], index) => {
      const rate = baseRate * (1 + 0.006 * Math.sin(day / 19 + index));
      return `<Cube currency="${currency}" rate="${rate.toFixed(4)}"/>`;
    });
  return `<?xml version="1.0" encoding="UTF-8"?>
<gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01" xmlns="http://www.ecb.int/vocabulary/2002-08-01/eurofxref">
<gesmes:subject>Reference rates</gesmes:subject>
<Cube><Cube time="${formatDay(day)}">
${cubes.join('\n')}
</Cube></Cube>
</gesmes:Envelope>`;
}
