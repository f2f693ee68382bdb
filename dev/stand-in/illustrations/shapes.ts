import { hashToUnit } from '../random';
import { darkenColor, getContrastTone } from './palette';

// SVG fragments. They use no filters, which the phones' SVG decoders do not support.

export type Point = [x: number, y: number];

function createId(prefix: string, key: string): string {
  return prefix + hashToUnit(key).toString(36).slice(2, 9);
}

export function fillPath(path: string, fill: string, opacity = 1): string {
  return `<path d="${path}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function strokePath(path: string, color: string, width: number, opacity = 1): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function dashPath(path: string, color: string, width: number, dashes: string): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-dasharray="${dashes}"/>`;
}

export function clipToPath(path: string, fragments: string[]): string {
  const id = createId('c', path + fragments.join(''));
  return `<clipPath id="${id}"><path d="${path}"/></clipPath><g clip-path="url(#${id})">${fragments.join('')}</g>`;
}

export function drawOutline(path: string, color: string): string {
  return strokePath(path, darkenColor(color, 0.5), 0.9, 0.5);
}

/** A flat piece with an outline. */
export function drawShape(path: string, color: string): string {
  return fillPath(path, color) + drawOutline(path, color);
}

export function drawStitches(path: string, color: string): string {
  return dashPath(path, getContrastTone(color, 0.3), 0.8, '2.4 1.8');
}

/** A sewn-on piece: a cast shadow, and a row of stitches inside its edge. */
export function drawPanel(path: string, color: string): string {
  return [
    strokePath(path, '#000', 3.5, 0.07),
    fillPath(path, color),
    // A solid stroke covers all but the inner 0.8 units of a wider, dashed one.
    clipToPath(path, [
      dashPath(path, getContrastTone(color, 0.28), 7, '2.4 1.8'),
      strokePath(path, color, 5.5),
    ]),
    drawOutline(path, color),
  ].join('');
}

/** A band of constant width along `path`. */
export function drawBand(path: string, color: string, width: number): string {
  return (
    strokePath(path, darkenColor(color, 0.55), width + 1.5, 0.5) + strokePath(path, color, width)
  );
}

export function drawDots(points: Point[], radius: number, color: string): string {
  return strokePath(points.map(([x, y]) => `M${x} ${y}h.01`).join(''), color, radius * 2);
}

export function fillMesh(path: string, color: string): string {
  const id = createId('m', color);
  const holes = drawDots(
    [
      [1.2, 1.2],
      [3.7, 3.7],
    ],
    0.85,
    getContrastTone(color, 0.17),
  );
  return `<pattern id="${id}" width="5" height="5" patternUnits="userSpaceOnUse">${holes}</pattern>${fillPath(path, `url(#${id})`)}`;
}

/** A soft-edged crease or highlight, built from strokes of decreasing width. */
export function drawSoftLine(path: string, color: string, width: number, opacity: number): string {
  return [1, 0.8, 0.6, 0.4, 0.2]
    .map((scale) => strokePath(path, color, width * scale, opacity / 5))
    .join('');
}

/** Returns `count` evenly spaced points of a quadratic Bézier curve, ends included. */
export function sampleCurve([start, control, end]: [Point, Point, Point], count: number): Point[] {
  return Array.from({ length: count }, (_, index) => {
    const t = index / (count - 1);
    const interpolate = (axis: 0 | 1) =>
      Math.round((1 - t) ** 2 * start[axis] + 2 * (1 - t) * t * control[axis] + t ** 2 * end[axis]);
    return [interpolate(0), interpolate(1)];
  });
}

/** Repeats the relative path `segment` from each of `points`. */
export function repeatPath(points: Point[], segment: string): string {
  return points.map(([x, y]) => `M${x} ${y}${segment}`).join('');
}

export function renderSvg(width: number, height: number, fragments: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width * 2}" height="${height * 2}" viewBox="0 0 ${width} ${height}"><defs>
<linearGradient id="light" x1="0" y1="0" x2="0" y2="1"><stop offset="0" stop-color="#fff" stop-opacity=".14"/><stop offset=".55" stop-color="#fff" stop-opacity="0"/><stop offset=".56" stop-opacity="0"/><stop offset="1" stop-opacity=".13"/></linearGradient>
<radialGradient id="shadow"><stop offset="0" stop-opacity=".4"/><stop offset=".6" stop-opacity=".16"/><stop offset="1" stop-opacity="0"/></radialGradient>
</defs>${fragments.join('')}</svg>`;
}
