import { getContrastTone, GUM, isDarkColor, type Palette, WHITE } from './palette';
import {
  drawDots,
  drawPanel,
  drawShape,
  drawSoftLine,
  drawStitches,
  fillPath,
  sampleCurve,
  strokePath,
} from './shapes';
import type { ShoeDrawing } from './shoe';

export function createTerrace(palette: Palette): ShoeDrawing {
  const { primary, secondary } = palette;
  const suede = getContrastTone(primary, 0.11);
  const sole = palette.hasGumSole ? GUM : palette.colorCount > 2 ? palette.accent : WHITE;
  return {
    offsetY: -20,
    lining: { path: 'M46 90C76 92 108 102 142 90V130H56Z', color: secondary },
    tongue: {
      path: 'M126 108C128 90 132 70 146 67C154 66 160 76 168 83C198 106 232 124 268 140L230 156Z',
      color: primary,
    },
    upper: {
      path: 'M28 188C20 164 26 134 36 112C37 99 39 89 47 89C60 90 70 113 98 116C120 118 132 104 146 96C152 93 158 96 164 100C196 119 232 134 270 143C310 151 352 152 369 166C376 173 376 182 374 190Z',
      color: primary,
    },
    panels: [
      drawStitches('M66 110C76 121 86 124 98 125C118 126 128 118 140 109', primary),
      drawPanel('M124 196C138 170 152 142 166 116L184 126C172 150 160 174 150 196Z', secondary),
      drawPanel('M162 196C172 174 184 150 194 130L211 138C202 158 194 178 187 196Z', secondary),
      drawPanel('M14 146C50 142 86 156 102 196H14Z', suede),
      drawPanel('M20 80H56L74 106C68 122 52 130 18 132Z', secondary),
      drawSoftLine('M284 158C300 162 316 163 330 164', '#fff', 10, 0.16),
      drawPanel(
        'M246 196C256 176 284 174 314 174C328 174 334 164 322 161L268 150L274 130L392 156V196Z',
        suede,
      ),
      drawPanel('M134 104L148 84L282 134L266 158C220 148 168 130 134 104Z', suede),
    ],
    lacing: {
      curve: [
        [156, 106],
        [200, 133],
        [250, 146],
      ],
      count: 7,
      color: palette.hasGumSole ? (isDarkColor(secondary) ? primary : secondary) : primary,
    },
    midsole: {
      path: 'M25 181C100 186 280 191 374 180C380 184 380 192 376 197C362 204 320 205 270 205H56C38 205 27 205 24 201C21 195 22 186 25 181Z',
      color: sole,
    },
    soleDetails: [
      strokePath('M20 187C100 192 280 197 382 185', '#000', 1, 0.2),
      fillPath('M16 199C120 202 320 203 386 193V210H16Z', '#000', 0.16),
      drawDots(
        sampleCurve(
          [
            [30, 194],
            [220, 206],
            [372, 192],
          ],
          70,
        ),
        0.8,
        getContrastTone(sole, 0.22),
      ),
    ],
    foreground: [
      drawShape(
        'M134 80C137 72 141 68 146 68C150 68 153 70 155 73C149 74 144 79 141 86Z',
        secondary,
      ),
    ],
  };
}
