import { darkenColor, getContrastTone } from './palette';
import {
  clipToPath,
  drawBand,
  drawDots,
  drawOutline,
  drawShape,
  drawSoftLine,
  fillPath,
  renderSvg,
  repeatPath,
  sampleCurve,
  type Point,
} from './shapes';

interface Part {
  path: string;
  color: string;
}

/** A side view, toe to the right, in a 400 × 240 box with the ground at y = 205. */
export interface ShoeDrawing {
  /** The inside of the far collar. */
  lining: Part;
  tongue: Part;
  upper: Part;
  /** Fragments that are clipped to `upper`, so their paths may overshoot it. */
  panels: string[];
  lacing: { curve: [Point, Point, Point]; count: number; color: string; eyeletColor?: string };
  midsole: Part;
  /** Fragments that are clipped to `midsole`. */
  soleDetails: string[];
  /** Unclipped fragments behind and in front of the shoe. */
  background?: string[];
  foreground?: string[];
  /** Moves the drawing down, to centre a low shoe or make room for a high one. */
  offsetY?: number;
}

function drawLacing({ curve, count, color, eyeletColor }: ShoeDrawing['lacing']): string {
  const eyelets = sampleCurve(curve, count);
  const laces = eyelets.map(([x, y], index) => {
    // Each lace leaves its eyelet at a fixed angle to the eyelet row.
    const [fromX, fromY] = eyelets[Math.max(0, index - 1)] as Point;
    const [toX, toY] = eyelets[Math.min(count - 1, index + 1)] as Point;
    const degrees = Math.round((Math.atan2(toY - fromY, toX - fromX) * 180) / Math.PI);
    const lowerLace = drawBand('M0 0Q-1-10-7-15', darkenColor(color, 0.14), 3.8);
    const upperLace = drawBand('M0 0Q0-12 9-15', color, 4.6);
    return `<g transform="translate(${x} ${y}) rotate(${degrees})">${index > 0 ? lowerLace : ''}${upperLace}</g>`;
  });
  return [
    eyeletColor ? drawDots(eyelets, 4.6, eyeletColor) : '',
    drawDots(eyelets, 3.2, '#2A2724'),
    ...laces.reverse(),
  ].join('');
}

function drawLitPart({ path, color }: Part, details: string[]): string {
  return [
    fillPath(path, color),
    clipToPath(path, [
      ...details,
      fillPath(path, 'url(#light)'),
      drawSoftLine(path, '#000', 12, 0.07),
    ]),
    drawOutline(path, darkenColor(color, 0.1)),
  ].join('');
}

/** Rows of ventilation holes on a toe box that starts at (`x`, `y`). */
export function drawPerforations(x: number, y: number, color: string): string {
  const rows = [0, 1, 2].flatMap((row) =>
    sampleCurve(
      [
        [x + row * 5, y + row * 5],
        [x + 28, y + 5 + row * 5],
        [x + 56 - row * 9, y + 6 + row * 4.5],
      ],
      7 - row,
    ),
  );
  return drawDots(rows, 1, getContrastTone(color, 0.38));
}

/** Short tread grooves along a curve of the outsole. */
export function drawTread(curve: [Point, Point, Point], count: number, color: string): string {
  return fillPath(
    repeatPath(sampleCurve(curve, count), 'h1.6v9h-1.6z'),
    darkenColor(color, 0.4),
    0.6,
  );
}

export function renderShoe(drawing: ShoeDrawing): string {
  const { lining, tongue, upper, panels, lacing, midsole, soleDetails } = drawing;
  return renderSvg(400, 240, [
    `<g transform="translate(0 ${drawing.offsetY ?? -4})">`,
    '<ellipse cx="198" cy="206" rx="196" ry="11" fill="url(#shadow)"/>',
    ...(drawing.background ?? []),
    drawShape(lining.path, darkenColor(lining.color, 0.38)),
    drawLitPart(tongue, []),
    drawLitPart(upper, [...panels, drawSoftLine(midsole.path, '#000', 9, 0.16)]),
    drawLacing(lacing),
    drawLitPart(midsole, soleDetails),
    ...(drawing.foreground ?? []),
    '</g>',
  ]);
}
