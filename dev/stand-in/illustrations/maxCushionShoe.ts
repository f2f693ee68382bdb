import {
  darkenColor,
  getContrastTone,
  isDarkColor,
  mixColors,
  type Palette,
  WHITE,
} from './palette';
import {
  drawBand,
  drawShape,
  drawSoftLine,
  fillMesh,
  fillPath,
  repeatPath,
  sampleCurve,
  strokePath,
} from './shapes';
import type { ShoeDrawing } from './shoe';

export function createMaxCushion(palette: Palette): ShoeDrawing {
  const { primary, secondary } = palette;
  const upperPath =
    'M42 150C32 122 40 98 42 78C41 64 34 50 40 43C56 44 70 78 98 79C120 80 131 66 144 58C150 55 156 58 162 63C194 85 230 101 268 111C308 120 348 118 366 130C374 136 375 146 371 156L200 172Z';
  const midsole = isDarkColor(primary) ? WHITE : mixColors(WHITE, primary, 0.16);
  return {
    offsetY: 0,
    lining: { path: 'M42 44C76 52 110 64 140 52V96H60Z', color: secondary },
    tongue: {
      path: 'M124 74C124 52 136 32 151 31C160 31 163 40 170 48C198 72 232 92 268 109L230 126Z',
      color: primary,
    },
    upper: { path: upperPath, color: primary },
    panels: [
      fillMesh('M110 150C120 110 140 96 160 90L290 104L380 120V170Z', primary),
      drawSoftLine('M120 140C170 112 250 140 350 132', '#fff', 26, 0.16),
      strokePath(
        repeatPath(
          sampleCurve(
            [
              [126, 146],
              [170, 160],
              [226, 158],
            ],
            6,
          ),
          'q10-22 30-36',
        ),
        secondary,
        2.4,
        0.85,
      ),
      drawShape('M24 36H44C54 62 58 84 72 102C84 118 100 130 108 156H24Z', secondary),
      drawBand('M42 44C56 45 70 78 98 79C120 80 131 66 144 58', getContrastTone(primary, 0.1), 9),
      drawShape(
        'M134 66L146 46L280 102L262 125C218 116 168 96 134 66Z',
        getContrastTone(primary, 0.1),
      ),
      drawShape('M318 160C338 152 350 140 352 116L390 126V164Z', getContrastTone(primary, 0.1)),
    ],
    lacing: {
      curve: [
        [154, 70],
        [196, 99],
        [246, 114],
      ],
      count: 6,
      color: primary,
    },
    midsole: {
      path: 'M36 130C64 122 96 134 130 144C200 160 310 166 372 142C383 146 383 160 374 170C346 196 304 205 256 205H84C48 205 14 198 9 180C12 160 24 142 36 130Z',
      color: midsole,
    },
    soleDetails: [
      fillPath(
        'M0 168C60 150 110 176 180 180C250 184 320 184 390 150V212H0Z',
        secondary,
        isDarkColor(secondary) ? 0.12 : 0.6,
      ),
      drawSoftLine('M10 168C60 150 110 176 180 180C250 184 320 184 384 153', '#000', 6, 0.14),
      drawSoftLine('M28 148C64 136 104 154 150 162', '#000', 7, 0.1),
      drawSoftLine('M34 140C66 131 100 144 140 153C210 168 300 172 364 153', '#fff', 6, 0.7),
      strokePath(
        repeatPath(
          sampleCurve(
            [
              [46, 180],
              [170, 200],
              [300, 187],
            ],
            9,
          ),
          'h14',
        ),
        darkenColor(midsole, 0.7),
        5,
        0.22,
      ),
      drawShape(
        'M4 184C30 198 70 200 124 200L130 212H4ZM200 200C280 202 336 192 386 152V212H194Z',
        isDarkColor(primary) ? primary : darkenColor(secondary, 0.25),
      ),
    ],
  };
}
