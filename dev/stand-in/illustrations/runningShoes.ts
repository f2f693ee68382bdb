import {
  BLACK,
  GUM,
  WHITE,
  darkenColor,
  getContrastTone,
  isDarkColor,
  type Palette,
} from './palette';
import {
  drawBand,
  drawPanel,
  drawShape,
  drawSoftLine,
  fillMesh,
  repeatPath,
  sampleCurve,
  strokePath,
} from './shapes';
import { drawTread, type ShoeDrawing } from './shoe';

const RUNNER_UPPER =
  'M36 166C27 136 35 106 42 86C42 71 43 57 53 56C65 59 71 86 98 89C120 91 131 75 144 67C150 64 156 67 162 72C194 94 230 111 268 122C308 132 350 130 368 144C375 150 375 160 371 170L200 184Z';
const RUNNER_TONGUE =
  'M122 82C122 60 134 40 151 39C160 39 163 48 170 56C198 81 232 102 268 120L230 136Z';
const RUNNER_LINING = 'M52 57C80 62 110 73 140 61V104H60Z';
const RUNNER_EYESTAY = 'M130 76L146 54L280 112L260 139C218 128 166 106 130 76Z';

function createRunnerLacing(color: string): ShoeDrawing['lacing'] {
  return {
    curve: [
      [153, 79],
      [196, 109],
      [246, 125],
    ],
    count: 7,
    color,
  };
}

/** With two colours the overlays are tonal and the second colour is the accent. */
function getOverlayColor({ primary, secondary, colorCount }: Palette): string {
  return colorCount > 2 ? secondary : getContrastTone(primary, 0.12);
}

export function createRunner(palette: Palette): ShoeDrawing {
  const { primary, accent } = palette;
  const overlay = getOverlayColor(palette);
  const midsole = palette.isMonochrome ? primary : WHITE;
  const outsole = palette.hasGumSole
    ? GUM
    : darkenColor(overlay, palette.isMonochrome ? 0.15 : 0.55);
  return {
    lining: { path: RUNNER_LINING, color: accent },
    tongue: { path: RUNNER_TONGUE, color: primary },
    upper: { path: RUNNER_UPPER, color: primary },
    panels: [
      fillMesh(RUNNER_UPPER, primary),
      drawSoftLine('M54 60C65 63 71 89 98 92C120 94 131 78 144 70', '#000', 16, 0.08),
      drawPanel('M80 116C118 128 148 118 166 94L184 104C162 136 124 146 92 135Z', accent),
      drawPanel('M104 152C150 152 182 136 200 112L218 120C198 154 160 170 112 170Z', accent),
      drawPanel('M20 100C66 102 106 124 124 178H20Z', overlay),
      drawPanel('M28 48H60L71 74C68 88 56 95 26 96Z', accent),
      drawPanel(
        'M196 188C212 160 232 140 252 128L264 130C264 148 290 157 322 154C340 152 352 144 357 130L390 140V188Z',
        overlay,
      ),
      drawPanel(RUNNER_EYESTAY, overlay),
    ],
    lacing: createRunnerLacing(primary),
    midsole: {
      path: 'M32 149C70 146 112 160 160 166C230 174 320 177 372 158C381 162 381 174 373 183C350 200 310 205 270 205H60C36 205 18 201 16 188C17 173 24 159 32 149Z',
      color: midsole,
    },
    soleDetails: [
      drawShape('M10 171C56 162 104 170 148 184C112 191 56 190 10 184Z', accent),
      strokePath('M24 172C56 167 88 170 116 177', '#fff', 2, 0.35),
      drawSoftLine('M156 179C214 188 304 190 370 170', '#000', 6, 0.12),
      drawShape(
        'M10 190C50 197 110 197 148 196L166 202L194 196C280 199 340 194 384 164V212H10Z',
        outsole,
      ),
      drawTread(
        [
          [214, 200],
          [310, 203],
          [360, 187],
        ],
        15,
        outsole,
      ),
      drawTread(
        [
          [34, 198],
          [80, 201],
          [134, 200],
        ],
        10,
        outsole,
      ),
    ],
  };
}

export function createTechRunner(palette: Palette): ShoeDrawing {
  const { primary, accent } = palette;
  const overlay = getOverlayColor(palette);
  const midsole = isDarkColor(primary) ? getContrastTone(primary, 0.1) : '#F6F1E4';
  const outsole = isDarkColor(accent) ? darkenColor(accent, 0.3) : '#4A4C53';
  const cage =
    'M146 94C134 120 116 140 92 156M100 122C140 142 200 150 258 134M226 126C226 144 230 160 240 178';
  return {
    background: [drawBand('M44 84C32 70 32 52 42 48C50 48 52 56 52 64', accent, 4)],
    lining: { path: RUNNER_LINING, color: accent },
    tongue: { path: RUNNER_TONGUE, color: primary },
    upper: { path: RUNNER_UPPER, color: primary },
    panels: [
      fillMesh(RUNNER_UPPER, getContrastTone(primary, 0.12)),
      drawBand('M54 57C65 60 71 86 98 89C120 91 131 75 144 67', primary, 15),
      drawBand(cage, overlay, 9),
      strokePath(cage, '#fff', 2, 0.35),
      drawPanel('M124 158L158 108L176 116L146 166Z', accent),
      drawPanel('M170 172L196 124L212 130L192 174Z', accent),
      drawBand('M36 96C60 98 84 108 104 124', overlay, 7),
      drawPanel('M20 112C58 112 86 132 100 172H20Z', overlay),
      drawBand('M34 130C52 130 66 138 76 150', accent, 4),
      drawBand('M262 128C270 148 286 160 308 170M304 128C310 142 322 152 340 158', overlay, 6),
      drawPanel('M236 186C262 164 300 164 326 157C342 152 350 144 354 128L390 140V186Z', overlay),
      drawPanel(
        'M130 76L146 54L280 112L260 137L236 130L222 134L204 119L188 120L170 103L152 102Z',
        overlay,
      ),
    ],
    lacing: createRunnerLacing(primary),
    midsole: {
      path: 'M31 146C52 140 72 152 96 152C122 152 136 168 168 168C196 168 214 162 240 170C290 180 336 172 372 156C382 160 382 174 373 183C350 200 310 205 270 205H200C184 205 178 198 164 198C150 198 146 205 128 205H56C30 205 12 201 11 188C13 172 22 156 31 146Z',
      color: midsole,
    },
    soleDetails: [
      drawSoftLine('M20 163C56 154 100 166 146 178C200 182 300 196 374 168', '#000', 7, 0.16),
      drawBand('M30 177C38 173 48 173 56 175M72 177C84 177 96 180 106 183', accent, 11),
      strokePath('M30 174C38 170 48 170 56 172M72 174C84 174 96 177 106 180', '#fff', 2.5, 0.4),
      drawShape('M128 200C140 180 186 178 206 200Z', overlay),
      drawBand('M252 186C262 188 274 188 286 187', accent, 5),
      drawShape(
        'M4 190C40 198 100 197 140 196V212H4ZM194 197C280 201 340 194 386 164V212H194Z',
        outsole,
      ),
      strokePath('M64 186v20M232 192l-3 14M302 190l2 16M336 183l6 16', '#000', 2, 0.2),
    ],
  };
}

export function createTrail(palette: Palette): ShoeDrawing {
  const { primary, secondary, accent } = palette;
  const outsole = isDarkColor(secondary) ? BLACK : darkenColor(secondary, 0.6);
  const lugs = [
    ...sampleCurve(
      [
        [30, 194],
        [76, 199],
        [128, 197],
      ],
      6,
    ),
    ...sampleCurve(
      [
        [196, 197],
        [304, 203],
        [356, 178],
      ],
      9,
    ),
  ];
  const frame = 'M84 160L150 92L136 166L186 110L186 172L222 124L238 174';
  return {
    background: [
      drawBand('M44 88C30 72 30 50 40 46C50 46 52 56 52 64', accent, 4.5),
      drawShape(repeatPath(lugs, 'h14l-3 10h-9z'), outsole),
    ],
    lining: { path: RUNNER_LINING, color: secondary },
    tongue: { path: RUNNER_TONGUE, color: secondary },
    upper: { path: RUNNER_UPPER, color: primary },
    panels: [
      fillMesh(RUNNER_UPPER, primary),
      drawBand('M54 57C65 60 71 86 98 89C120 91 131 75 144 67', secondary, 13),
      drawBand(frame, secondary, 7),
      strokePath(frame, accent, 1.4),
      drawShape(
        'M20 92C50 100 76 122 92 146C160 162 250 166 300 154C326 148 340 140 346 122L390 134V190H20Z',
        secondary,
      ),
      strokePath('M38 112C52 118 64 130 72 142M36 124C46 128 54 136 60 143', accent, 3),
      drawShape(RUNNER_EYESTAY, secondary),
    ],
    lacing: { ...createRunnerLacing(accent), count: 5 },
    midsole: {
      path: 'M32 150C60 146 96 154 130 162C210 178 320 176 372 156C380 160 379 170 372 177C348 194 310 200 270 200H196L164 194L136 200H58C36 200 19 197 17 186C18 172 24 160 32 150Z',
      color: getContrastTone(primary, 0.06),
    },
    soleDetails: [
      drawShape('M12 164L84 162L150 180L198 180L176 190H128L76 174L12 178Z', accent),
      strokePath(
        'M214 182l12 8M238 182l12 8M262 182l12 7M286 180l12 7',
        darkenColor(primary, 0.5),
        2,
        0.4,
      ),
      drawShape('M10 187C60 194 110 193 150 191C250 196 330 194 384 158V212H10Z', outsole),
    ],
  };
}
