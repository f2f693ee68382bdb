import { BLACK, CREAM, GUM, WHITE, getContrastTone, isDarkColor, type Palette } from './palette';
import {
  dashPath,
  drawDots,
  drawPanel,
  drawShape,
  drawSoftLine,
  drawStitches,
  fillMesh,
  repeatPath,
  sampleCurve,
  strokePath,
} from './shapes';
import type { ShoeDrawing } from './shoe';

const FOXING_PATH =
  'M26 171C100 174 290 178 373 168C380 172 381 188 377 196C364 204 320 205 270 205H56C38 205 28 205 25 201C22 192 22 178 26 171Z';
const EYELET_COLOR = '#D5D7DB';

function drawToeBumper(color: string): string {
  const grooves = repeatPath(
    sampleCurve(
      [
        [312, 185],
        [350, 184],
        [378, 179],
      ],
      17,
    ),
    'l-3 11',
  );
  return (
    drawShape('M304 182C336 181 362 179 386 174V196C360 200 330 200 304 200Z', color) +
    strokePath(grooves, getContrastTone(color, 0.18), 1)
  );
}

export function createSkate(palette: Palette): ShoeDrawing {
  const { primary, secondary } = palette;
  const suede = getContrastTone(primary, 0.07);
  const foxing = palette.hasGumSole ? GUM : WHITE;
  return {
    offsetY: -10,
    lining: { path: 'M46 78C74 72 108 82 138 72V116H56Z', color: secondary },
    tongue: {
      path: 'M118 92C114 70 126 50 146 50C160 50 166 62 176 71C202 92 234 110 268 127L230 146Z',
      color: primary,
    },
    upper: {
      path: 'M30 182C23 156 26 124 33 102C31 88 36 76 48 76C64 76 72 96 98 98C118 99 130 86 144 79C151 76 157 79 163 83C196 104 232 120 270 130C310 136 350 132 367 149C375 158 375 170 372 182Z',
      color: primary,
    },
    panels: [
      fillMesh('M60 90H260V184H60Z', primary),
      drawPanel('M20 66H150L140 100C124 110 112 116 96 115C72 113 58 102 20 106Z', suede),
      drawSoftLine('M38 88C58 84 70 105 98 106C114 106 124 99 134 92', '#fff', 8, 0.14),
      drawPanel('M84 142L150 124L176 146L232 132L240 146L172 164L146 141L88 157Z', secondary),
      drawPanel('M14 112C60 108 92 130 102 186H14Z', suede),
      drawPanel('M226 186C230 164 244 144 266 122L392 126V186Z', suede),
      drawStitches('M236 180C240 162 252 146 271 129', suede),
      drawSoftLine('M284 139C312 144 340 141 358 152', '#fff', 12, 0.14),
      drawPanel('M132 88L146 66L280 120L256 148C214 136 164 116 132 88Z', suede),
    ],
    lacing: {
      curve: [
        [155, 90],
        [198, 119],
        [246, 133],
      ],
      count: 7,
      color: secondary,
    },
    midsole: { path: FOXING_PATH, color: foxing },
    soleDetails: [
      strokePath('M20 177C100 180 290 184 382 173', isDarkColor(primary) ? primary : BLACK, 1.8),
      drawToeBumper(foxing),
      drawShape('M16 200C120 202 320 204 386 195V210H16Z', GUM),
    ],
  };
}

export function createCanvasHigh({ primary }: Palette): ShoeDrawing {
  const rubber = isDarkColor(primary) || primary === WHITE ? WHITE : '#F8F2E2';
  const thread = isDarkColor(primary) ? CREAM : getContrastTone(primary, 0.3);
  return {
    offsetY: 8,
    lining: { path: 'M44 36C70 26 104 22 134 22V60H50Z', color: CREAM },
    tongue: {
      path: 'M126 40C128 24 136 12 148 12C156 14 158 26 163 40C180 88 232 116 300 136L220 150Z',
      color: primary,
    },
    upper: {
      path: 'M30 182C21 150 34 116 39 88C42 66 39 48 43 36C70 40 102 34 130 25C142 22 147 30 151 46C164 94 226 122 290 136C322 138 354 138 367 153C374 161 374 172 372 182Z',
      color: primary,
    },
    panels: [
      drawSoftLine('M70 70C88 92 112 104 140 106M62 104C84 118 104 124 128 126', '#000', 12, 0.07),
      drawSoftLine('M72 58C90 78 108 88 130 92', '#fff', 14, 0.1),
      drawPanel('M20 20H56C56 70 52 100 46 128C42 148 44 168 48 186H14Z', primary),
      dashPath('M56 43C82 44 106 38 124 32', thread, 0.9, '2.6 1.8'),
      dashPath(
        'M124 32C132 100 196 138 280 154M120 34C128 104 194 142 278 158',
        thread,
        0.9,
        '2.6 1.8',
      ),
      dashPath('M48 167C120 170 200 172 278 171', thread, 0.9, '2.6 1.8'),
      drawDots(
        [
          [166, 158],
          [186, 160],
        ],
        4.4,
        EYELET_COLOR,
      ),
      drawDots(
        [
          [166, 158],
          [186, 160],
        ],
        2.4,
        BLACK,
      ),
      drawShape('M282 186C282 164 288 146 298 126L392 130V186Z', rubber),
      drawSoftLine('M306 146C326 146 346 147 358 156', '#fff', 9, 0.8),
    ],
    lacing: {
      curve: [
        [140, 44],
        [158, 116],
        [266, 141],
      ],
      count: 9,
      color: rubber,
      eyeletColor: EYELET_COLOR,
    },
    midsole: { path: FOXING_PATH, color: rubber },
    soleDetails: [
      strokePath('M20 174C100 177 290 181 382 170', primary === WHITE ? '#C4262E' : BLACK, 2),
      strokePath('M20 189C100 192 240 193 304 192', primary === WHITE ? '#22305A' : BLACK, 2.4),
      drawToeBumper(rubber),
      drawShape('M16 201C120 203 320 204 386 196V210H16Z', '#8A6238'),
    ],
  };
}
