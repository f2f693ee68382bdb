import { BLACK, GUM, WHITE, getContrastTone, isDarkColor, type Palette } from './palette';
import {
  drawBand,
  drawDots,
  drawPanel,
  drawShape,
  drawSoftLine,
  drawStitches,
  fillMesh,
  strokePath,
} from './shapes';
import { drawPerforations, drawTread, type ShoeDrawing } from './shoe';

/** A one-colour name such as "University Blue" means that colour on white leather. */
function getLeatherColors(palette: Palette) {
  const isOnWhite = palette.colorCount === 1 && !palette.isMonochrome;
  const base = isOnWhite ? WHITE : palette.primary;
  const overlay = isOnWhite ? palette.primary : palette.secondary;
  return {
    base,
    overlay,
    accent: isOnWhite ? overlay : palette.accent,
    midsole: palette.isMonochrome ? base : WHITE,
    outsole: palette.hasGumSole ? GUM : overlay,
  };
}

function createCupsole(midsole: string, outsole: string) {
  return {
    midsole: {
      path: 'M26 167C100 172 280 177 374 165C381 170 382 184 377 193C366 203 320 205 270 205H60C40 205 28 204 25 199C21 190 21 175 26 167Z',
      color: midsole,
    },
    soleDetails: [
      drawStitches('M22 175C100 180 280 185 380 173', midsole),
      drawSoftLine('M22 185C100 189 290 193 380 182', '#000', 5, 0.05),
      drawShape('M16 192C120 197 320 199 386 186V210H16Z', outsole),
      drawTread(
        [
          [286, 198],
          [340, 198],
          [374, 192],
        ],
        15,
        outsole,
      ),
      drawTread(
        [
          [32, 197],
          [60, 198],
          [92, 199],
        ],
        10,
        outsole,
      ),
    ],
  };
}

function drawForefoot(base: string, overlay: string): string[] {
  return [
    drawPerforations(286, 135, base),
    drawSoftLine('M280 131C306 137 334 137 354 143', '#fff', 8, 0.2),
    drawPanel(
      'M222 184C228 162 240 144 256 131L270 127C270 146 292 156 326 155C344 154 354 148 360 138L392 150V184Z',
      overlay,
    ),
  ];
}

function drawSideBars(color: string): string {
  return (
    drawPanel('M132 182L164 106L184 116L156 182Z', color) +
    drawShape('M165 182L191 120L198 124L174 182Z', color)
  );
}

export function createCourtLow(palette: Palette): ShoeDrawing {
  const { base, overlay, accent, midsole, outsole } = getLeatherColors(palette);
  return {
    offsetY: -8,
    lining: { path: 'M48 70C76 70 108 80 140 68V110H56Z', color: overlay },
    tongue: {
      path: 'M126 86C127 66 138 48 153 47C161 47 164 54 170 61C198 86 232 107 268 124L240 140Z',
      color: base,
    },
    upper: {
      path: 'M30 178C22 150 27 116 37 91C38 79 41 69 49 69C62 70 70 92 98 95C120 97 131 83 144 74C151 70 157 73 163 78C196 100 232 117 270 127C312 135 354 132 369 149C376 157 376 168 373 178Z',
      color: base,
    },
    panels: [
      drawSoftLine('M50 72C62 74 70 95 98 98C120 100 131 86 144 77', '#000', 14, 0.07),
      drawStitches('M66 90C74 100 84 104 98 105C118 106 128 98 138 90', base),
      drawSideBars(accent),
      drawPanel('M14 116C62 114 108 130 124 184H14Z', overlay),
      drawPanel('M20 60H58L72 84C70 100 56 110 18 112Z', accent),
      ...drawForefoot(base, overlay),
      drawPanel(
        'M128 84L146 60L280 118L264 146C244 142 232 138 222 131C210 131 198 125 190 116C176 114 166 108 160 100C146 100 134 94 128 84Z',
        overlay,
      ),
    ],
    lacing: {
      curve: [
        [154, 85],
        [198, 116],
        [248, 131],
      ],
      count: 7,
      color: overlay === BLACK ? BLACK : base,
    },
    ...createCupsole(midsole, outsole),
    foreground: [
      drawShape('M137 59C141 52 147 48 153 48C158 48 161 51 163 54C155 55 149 59 144 66Z', accent),
    ],
  };
}

export function createHighTop(palette: Palette): ShoeDrawing {
  const { base, overlay, accent, midsole, outsole } = getLeatherColors(palette);
  return {
    offsetY: 10,
    lining: { path: 'M44 34C70 24 104 22 134 22V60H50Z', color: accent },
    tongue: {
      path: 'M122 40C124 20 136 6 151 7C161 8 163 20 168 34C182 76 222 104 268 124L200 130Z',
      color: base,
    },
    upper: {
      path: 'M30 178C21 146 33 110 36 82C37 60 33 42 42 33C66 42 100 36 132 25C146 22 152 30 156 46C168 88 222 114 270 127C312 135 354 132 369 149C376 157 376 168 373 178Z',
      color: base,
    },
    panels: [
      drawSideBars(accent),
      drawPanel('M20 20H140V66C106 76 70 84 20 88Z', accent),
      drawSoftLine('M38 52C70 60 104 50 136 40', '#000', 5, 0.2),
      drawSoftLine('M42 42C70 51 102 42 132 32', '#fff', 7, 0.12),
      drawPanel('M20 76C62 76 104 62 140 50L150 78C112 88 84 104 20 106Z', overlay),
      drawPanel('M14 122C62 118 108 132 124 184H14Z', overlay),
      ...drawForefoot(base, overlay),
      drawPanel(
        'M128 14H170L280 118L264 146C216 134 168 118 146 84C136 66 130 42 128 14Z',
        overlay,
      ),
    ],
    lacing: {
      curve: [
        [144, 42],
        [158, 108],
        [248, 131],
      ],
      count: 9,
      color: palette.colorCount > 2 ? accent : base,
    },
    ...createCupsole(midsole, outsole),
  };
}

export function createBasketballMid(palette: Palette): ShoeDrawing {
  const { base, overlay, accent } = getLeatherColors(palette);
  const netPath = 'M152 106L216 134L198 156C172 156 144 150 122 140Z';
  return {
    offsetY: 4,
    background: [drawShape('M36 92C28 72 26 52 31 38C36 33 44 35 47 41L56 80Z', overlay)],
    lining: { path: 'M48 54C76 50 108 52 136 42V90H56Z', color: accent },
    tongue: {
      path: 'M120 66C118 42 128 18 146 17C158 17 162 30 169 44C190 80 228 104 270 122L200 130Z',
      color: base,
    },
    upper: {
      path: 'M30 172C22 140 32 108 38 84C39 68 40 55 49 53C64 54 70 72 92 70C110 68 120 50 138 47C148 46 153 54 160 65C184 96 228 114 270 125C312 133 352 131 368 148C375 156 375 168 372 178L200 184Z',
      color: base,
    },
    panels: [
      drawSoftLine('M44 72C62 72 72 88 94 85C112 82 122 66 138 62', '#000', 6, 0.14),
      drawShape(netPath, getContrastTone(base, 0.16)),
      fillMesh(netPath, getContrastTone(base, 0.55)),
      drawPerforations(288, 133, base),
      drawPanel('M14 112C50 112 84 122 108 150L120 184H14Z', overlay),
      drawPanel(
        'M204 186C214 164 232 146 256 140C274 150 298 156 326 153C344 151 354 146 360 136L392 150V186Z',
        overlay,
      ),
      drawPanel('M140 36L280 112L264 138C220 128 174 110 150 84Z', base),
      drawShape('M68 122L132 64C142 56 156 64 152 76L140 100C126 108 108 126 94 144Z', overlay),
      drawDots(
        [
          [140, 72],
          [133, 79],
          [141, 82],
        ],
        1.8,
        getContrastTone(overlay, 0.45),
      ),
    ],
    lacing: {
      curve: [
        [158, 78],
        [192, 113],
        [248, 128],
      ],
      count: 7,
      color: base,
      eyeletColor: accent,
    },
    midsole: {
      path: 'M27 156C60 154 110 156 150 162C200 172 300 178 373 164C381 170 381 184 376 192C364 203 320 205 270 205H60C40 205 27 204 24 198C20 186 21 166 27 156Z',
      color: WHITE,
    },
    soleDetails: [
      drawShape(
        'M14 148H150L214 172C196 176 184 186 166 188H14Z',
        isDarkColor(base) ? base : overlay,
      ),
      drawBand('M68 174H116', accent, 11),
      strokePath('M68 171H116', '#fff', 2.5, 0.4),
      strokePath('M80 169v10M92 169v10M104 169v10', '#000', 1.5, 0.25),
      drawShape(
        'M16 196H214C232 196 236 184 256 184C276 184 280 194 300 194C340 194 366 188 386 180V210H16Z',
        accent,
      ),
      drawTread(
        [
          [290, 199],
          [340, 199],
          [372, 192],
        ],
        13,
        accent,
      ),
    ],
  };
}
