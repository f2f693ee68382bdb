import { Router } from 'express';
import { z } from 'zod';

import type { Silhouette } from './catalog/types';
import { renderIllustration } from './illustrations/render';

const INK = '#16171A';
const PAPER = '#F6F5F2';
const EMBER = '#BF3808';
const GREEN = '#0B7343';
const GREY = '#62646B';

function drawProduct(silhouette: Silhouette, colourway: string, transform: string): string {
  const svg = renderIllustration(silhouette, colourway).replace(
    /^<svg[^>]*?( viewBox="[^"]+")[^>]*>/,
    '<svg$1 width="400" height="240" overflow="visible">',
  );
  return `<g transform="${transform}">${svg}</g>`;
}

function drawText(text: string, x: number, y: number, size: number, color: string): string {
  return `<text x="${x}" y="${y}" font-family="Helvetica, Arial, sans-serif" font-size="${size}" font-weight="700" fill="${color}">${text}</text>`;
}

function drawLine(path: string, color: string, width: number, attributes = ''): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round" ${attributes}/>`;
}

function drawBox(x: number, y: number, width: number, height: number, color: string, radius = 0) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${color}"/>`;
}

function drawCircle(x: number, y: number, radius: number, color: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;
}

function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

function drawBars(x: number, y: number, height: number): string {
  return repeat(26, (index) => drawBox(x + index * 11, y, 2 + ((index * 7) % 4) * 2, height, INK));
}

/** The background colour and the shapes of each 800 × 500 picture. */
const PICTURES: Record<string, () => [string, ...string[]]> = {
  'real-discount': () => [
    EMBER,
    repeat(5, (index) => drawLine(`M0 ${70 + index * 90}H800`, '#D0501F', 2)),
    drawLine('M-10 70H330V130H480V100H590V250H670V390H730', '#FFD9C4', 10),
    drawCircle(730, 390, 30, '#D96A3D'),
    drawCircle(730, 390, 16, PAPER),
    drawProduct('courtLow', 'White Black', 'translate(50 140) scale(1.4)'),
  ],
  sizes: () => [
    '#F3C64E',
    drawBox(0, 390, 800, 110, PAPER),
    repeat(40, (index) => drawLine(`M${10 + index * 20} 392v${index % 5 ? 20 : 42}`, INK, 3)),
    repeat(7, (index) => drawText(String(39 + index), 94 + index * 100, 472, 28, INK)),
    drawProduct('terrace', 'Core Black White Gum', 'translate(90 76) scale(1.55)'),
  ],
  'release-day': () => [
    '#22305B',
    repeat(28, (index) => {
      const [x, y] = [58 + (index % 7) * 100, 58 + Math.floor(index / 7) * 100];
      return drawBox(x, y, 84, 84, index === 6 ? '#FF7A45' : '#2D3D70', 20);
    }),
    drawLine('M682 101l13 13 24-27', '#22305B', 9),
    drawProduct('basketballMid', 'Sail Sand Orange', 'translate(90 105) scale(1.5)'),
  ],
  'box-label': () => [
    '#BFD8C9',
    drawBox(170, 290, 460, 230, '#C98F56', 10),
    drawBox(152, 262, 496, 60, '#DDA66C', 10),
    drawBox(230, 346, 340, 124, PAPER, 10),
    drawBars(258, 366, 84),
    drawLine('M206 408H594', EMBER, 6),
    drawProduct('courtLow', 'White Pine Green', 'translate(175 36) scale(1.13)'),
  ],
  'buying-abroad': () => [
    '#A9CFEA',
    drawCircle(400, 900, 560, '#7FB3DA'),
    drawLine('M70 300Q400 -170 730 300', PAPER, 7, 'stroke-dasharray="2 20"'),
    ...[70, 730].map((x) => drawCircle(x, 300, 22, EMBER) + drawCircle(x, 300, 8, PAPER)),
    drawProduct('runner', 'Rain Cloud Grey Navy', 'translate(115 130) scale(1.42)'),
  ],
  alerts: () => [
    '#43284F',
    ...['#4F305D', '#5E3A6E', '#70467F'].map((color, index) =>
      drawCircle(630, 150, 330 - index * 100, color),
    ),
    `<path d="M630 82c-30 0-46 24-46 52v26l-14 22h120l-14-22v-26c0-28-16-52-46-52zM612 192a18 18 0 0 0 36 0z" fill="#F5BE55"/>`,
    drawProduct('techRunner', 'White Silver Orange', 'translate(50 140) scale(1.42)'),
  ],
  'price-steps': () => [
    '#EFEDE8',
    drawLine('M50 100H750', GREY, 3, 'stroke-dasharray="4 12"'),
    drawText('List price €150', 50, 78, 30, GREY),
    drawLine('M50 250H250V225H370V250H540V380H750', EMBER, 8),
    drawText('Yesterday €110', 50, 300, 30, INK),
    drawText('Today €95', 560, 432, 30, GREEN),
    drawLine('M620 250V352m-16-16 16 16 16-16', GREEN, 6),
    drawText('−14%', 645, 310, 34, GREEN),
  ],
  'label-parts': () => [
    '#DDA66C',
    drawBox(60, 70, 680, 360, PAPER, 20),
    drawText('CW2288-111', 104, 172, 50, INK),
    drawText('EU 42', 104, 240, 34, GREY),
    drawBars(104, 280, 110),
    drawLine('M430 155H510M430 335H510', EMBER, 5),
    drawText('Style code', 530, 166, 32, EMBER),
    drawText('Barcode', 530, 346, 32, EMBER),
  ],
};

const productParameters = z.object({
  silhouette: z.enum(['runner', 'terrace', 'highTop']),
  colourway: z.string(),
});

/** The covers and figures of the demo articles, and pictures of the demo's unlisted releases. */
export function createArtworkRouter(): Router {
  const router = Router();
  for (const [name, drawPicture] of Object.entries(PICTURES)) {
    router.get(`/${name}.svg`, (_request, response) => {
      const [background, ...shapes] = drawPicture();
      const content = drawBox(0, 0, 800, 500, background) + shapes.join('');
      const size = 'width="800" height="500" viewBox="0 0 800 500"';
      response.type('svg').send(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${content}</svg>`);
    });
  }
  router.get('/:silhouette/:colourway.svg', (request, response) => {
    const { silhouette, colourway } = productParameters.parse(request.params);
    response.type('svg').send(renderIllustration(silhouette, colourway));
  });
  return router;
}
