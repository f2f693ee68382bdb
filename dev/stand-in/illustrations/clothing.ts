import { WHITE, darkenColor, getContrastTone, type Palette } from './palette';
import {
  clipToPath,
  dashPath,
  drawBand,
  drawDots,
  drawOutline,
  drawPanel,
  drawShape,
  drawSoftLine,
  drawStitches,
  fillPath,
  renderSvg,
  repeatPath,
  sampleCurve,
  strokePath,
} from './shapes';

// Flat-lay front views in a 320 × 300 box, symmetric about x = 160.

const ZIPPER_COLOR = '#B9BCC2';
const TORSO =
  'M132 46C142 52 178 52 188 46L232 62C236 110 228 180 229 236L223 250H97L91 236C92 180 84 110 88 62Z';
const SLEEVE =
  'M94 60C72 66 62 84 56 112C48 150 38 196 39 226L46 242L70 244L78 228C84 196 92 160 100 128Z';

/** Draws a left-side fragment and its mirror image. */
function mirrorFragment(fragment: string): string {
  return `${fragment}<g transform="matrix(-1 0 0 1 320 0)">${fragment}</g>`;
}

function drawFabric(path: string, color: string, details: string[] = []): string {
  return [
    drawSoftLine(path, '#000', 7, 0.1),
    fillPath(path, color),
    clipToPath(path, [
      ...details,
      fillPath(path, 'url(#light)'),
      drawSoftLine(path, '#000', 18, 0.1),
    ]),
    drawOutline(path, color),
  ].join('');
}

function drawFolds(path: string): string {
  return `${drawSoftLine(path, '#000', 10, 0.08)}<g transform="translate(2 -4)">${drawSoftLine(path, '#fff', 10, 0.06)}</g>`;
}

function drawRibbing(path: string, color: string): string {
  const ribs = dashPath('M0 150H320', getContrastTone(color, 0.12), 300, '1 2.4');
  return (
    fillPath(path, darkenColor(color, 0.05)) + clipToPath(path, [ribs]) + drawOutline(path, color)
  );
}

function drawSleeves(color: string, cuffColor: string, details: string[] = []): string {
  return mirrorFragment(
    drawRibbing('M46 238L71 240L68 264L46 262Z', cuffColor) +
      drawFabric(SLEEVE, color, [
        ...details,
        drawFolds(
          'M56 150C66 158 76 158 88 152M44 212C54 220 64 221 76 216M52 176C60 182 68 183 78 181',
        ),
      ]),
  );
}

function drawTorso(color: string, hemColor: string, details: string[] = []): string {
  return (
    drawRibbing('M97 244H223L221 268C190 271 130 271 99 268Z', hemColor) +
    drawFabric(TORSO, color, [
      drawFolds(
        'M94 128C104 146 108 166 106 186M226 140C216 160 214 180 217 204M104 238C126 244 150 240 170 243',
      ),
      ...details,
    ])
  );
}

function drawCrewNeck(color: string, ribColor: string): string {
  return (
    drawShape('M130 44C146 48 174 48 190 44C186 76 134 76 130 44Z', darkenColor(color, 0.3)) +
    drawRibbing(
      'M132 42C148 47 172 47 188 42L186 50C170 54 150 54 134 50Z',
      darkenColor(ribColor, 0.12),
    ) +
    drawRibbing('M124 47L132 42C138 72 182 72 188 42L196 47C190 83 130 83 124 47Z', ribColor)
  );
}

function drawZipper(top: number, bottom: number, color: string): string {
  const path = `M160 ${top}V${bottom}`;
  return (
    strokePath(path, darkenColor(color, 0.45), 5) +
    dashPath(path, ZIPPER_COLOR, 2.6, '1.2 1') +
    drawBand(`M160 ${top + 8}v11`, ZIPPER_COLOR, 4)
  );
}

function renderGarment(fragments: string[]): string {
  return renderSvg(320, 300, fragments);
}

export function renderTee({ primary, secondary, colorCount }: Palette): string {
  const trim = colorCount > 1 ? secondary : primary;
  return renderGarment([
    mirrorFragment(
      drawFabric('M96 57C76 64 52 98 32 128L76 154L104 116Z', primary, [
        drawFolds('M92 104C82 112 76 122 72 134'),
        drawBand('M30 125L80 154', trim, 11),
      ]),
    ),
    drawFabric(
      'M130 44C142 52 178 52 190 44L228 58C224 84 226 108 231 126C228 170 230 220 233 264C190 270 130 270 87 264C90 220 92 170 89 126C94 108 96 84 92 58Z',
      primary,
      [
        drawFolds(
          'M94 130C106 156 110 190 104 232M226 136C214 168 214 204 220 246M150 214C158 230 160 246 158 262',
        ),
        drawStitches('M86 256C130 262 190 262 234 256', primary),
        drawPanel('M180 104H210V132L195 139L180 132Z', primary),
      ],
    ),
    drawCrewNeck(primary, trim),
  ]);
}

export function renderCrewneck({ primary, secondary, colorCount }: Palette): string {
  const trim = colorCount > 1 ? secondary : primary;
  return renderGarment([
    drawSleeves(primary, trim),
    drawTorso(primary, trim, [
      drawStitches('M146 72L160 94L174 72', primary),
      mirrorFragment(drawStitches('M122 54C112 78 102 102 88 122', primary)),
    ]),
    drawCrewNeck(primary, trim),
  ]);
}

export function renderHoodie({ primary }: Palette): string {
  return renderGarment([
    '<g transform="translate(0 10)">',
    drawSleeves(primary, primary),
    drawTorso(primary, primary, [
      drawPanel(
        'M128 176H192C194 196 202 208 212 214L208 240H112L108 214C118 208 126 196 128 176Z',
        primary,
      ),
      mirrorFragment(drawSoftLine('M127 178C125 196 117 207 108 213', '#000', 5, 0.3)),
    ]),
    drawFabric(
      'M160 92C130 88 106 72 108 54C112 26 132 6 160 6C188 6 208 26 212 54C214 72 190 88 160 92Z',
      primary,
    ),
    drawFabric(
      'M160 84C142 74 126 58 128 44C132 28 146 22 160 22C174 22 188 28 192 44C194 58 178 74 160 84Z',
      darkenColor(primary, 0.36),
      [strokePath('M160 22V60M132 58C148 64 172 64 188 58', '#000', 1, 0.25)],
    ),
    mirrorFragment(drawStitches('M158 90C136 78 119 60 121 43C126 23 142 15 160 15', primary)),
    drawDots(
      [
        [146, 82],
        [174, 82],
      ],
      3.2,
      ZIPPER_COLOR,
    ),
    drawBand('M146 82C142 102 148 118 144 140M174 82C178 100 173 114 177 132', WHITE, 2.8),
    drawBand('M144 140l-1 7M177 132l1 7', ZIPPER_COLOR, 3),
    '</g>',
  ]);
}

export function renderTrackJacket({ primary, secondary }: Palette): string {
  return renderGarment([
    drawSleeves(primary, primary, [
      drawBand('M98 62C76 70 68 88 63 114C55 152 46 198 48 244', secondary, 8),
    ]),
    drawTorso(primary, primary, [
      drawShape('M80 98L160 126L240 98V116L160 144L80 116Z', secondary),
      strokePath('M80 123L160 151L240 123', secondary, 2),
      mirrorFragment(drawBand('M120 186L110 224', darkenColor(primary, 0.3), 3.5)),
    ]),
    drawShape('M132 26C148 22 172 22 188 26L180 54H140Z', darkenColor(primary, 0.4)),
    mirrorFragment(
      drawFabric('M132 26C138 36 150 41 160 43V70C146 68 132 60 126 50Z', primary, [
        strokePath('M130 29C138 40 150 45 162 47', secondary, 3),
      ]),
    ),
    drawZipper(45, 268, primary),
  ]);
}

export function renderPuffer({ primary, secondary, colorCount }: Palette): string {
  const yoke = colorCount > 1 ? secondary : primary;
  const drawBaffles = (seams: string) =>
    [
      drawSoftLine(seams, '#000', 16, 0.24),
      strokePath(seams, '#000', 1, 0.35),
      `<g transform="translate(0 -21)">${drawSoftLine(seams, '#fff', 18, 0.17)}</g>`,
    ].join('');
  return renderGarment([
    mirrorFragment(
      drawRibbing('M38 238L68 242L65 260L39 257Z', yoke) +
        drawFabric(
          'M96 58C68 60 52 80 50 106Q38 122 41 142Q30 160 34 178Q25 196 31 214Q26 232 36 245L68 249Q80 236 78 220L104 128Z',
          primary,
          [
            fillPath('M30 40H110V120L46 105Z', yoke),
            drawBaffles(
              repeatPath(
                [
                  [46, 105],
                  [38, 141],
                  [31, 177],
                  [27, 213],
                ],
                'q24 14 54 12',
              ),
            ),
          ],
        ),
    ),
    drawFabric(
      'M128 46H192L228 60Q240 84 234 110Q242 130 235 149Q243 168 236 188Q243 208 236 226Q242 250 228 264C190 271 130 271 92 264Q78 250 84 226Q77 208 84 188Q77 168 85 149Q78 130 86 110Q80 84 92 60Z',
      primary,
      [
        fillPath('M76 30H244V109Q160 125 76 109Z', yoke),
        drawBaffles(
          repeatPath(
            sampleCurve(
              [
                [76, 109],
                [76, 187],
                [76, 265],
              ],
              5,
            ),
            'q84 16 168 0',
          ),
        ),
        mirrorFragment(drawBand('M112 200L108 228', darkenColor(primary, 0.45), 3)),
      ],
    ),
    drawShape('M126 24C142 16 178 16 194 24L184 52H136Z', darkenColor(yoke, 0.45)),
    mirrorFragment(
      drawFabric(
        'M126 23C134 32 148 37 160 38V74C142 74 126 66 119 54C117 42 120 30 126 23Z',
        yoke,
      ),
    ),
    drawZipper(40, 268, primary),
  ]);
}

export function renderJoggers({ primary, secondary, colorCount }: Palette): string {
  return renderGarment([
    mirrorFragment(drawRibbing('M108 258H138L136 282H111Z', primary)),
    drawFabric(
      'M112 34H208C222 70 224 110 222 150C221 190 220 226 216 252L211 264H183L177 252C172 210 166 160 160 120C154 160 148 210 143 252L137 264H109L104 252C100 226 99 190 98 150C96 110 98 70 112 34Z',
      primary,
      [
        mirrorFragment(
          (colorCount > 1
            ? drawBand('M114 34C101 72 101 110 103 150C104 190 105 226 111 262', secondary, 7)
            : '') +
            drawBand('M128 46C126 64 120 78 110 88', darkenColor(primary, 0.25), 2) +
            drawFolds(
              'M156 116C146 112 136 106 128 98M112 176C122 182 134 182 146 176M110 242C120 249 130 249 140 244',
            ),
        ),
        strokePath('M160 40V120', darkenColor(primary, 0.4), 1, 0.6),
      ],
    ),
    drawRibbing('M113 18C140 22 180 22 207 18L209 38C180 43 140 43 111 38Z', primary),
    drawBand('M155 32C150 46 154 58 149 74M165 32C170 44 167 54 172 68', WHITE, 2.6),
  ]);
}
