import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createLaunchOptions } from './chromium';
import { REPOSITORY_ROOT } from '../../dev/scripts/serverProcess';

const FRAME = { width: 480, height: 720 };
const LABEL = { halfWidth: 115, halfHeight: 62 };
const BAR_HALF_HEIGHT = 42;
const MODULE_WIDTH = 2;
const LUMA = { bar: 24, box: 84, label: 225 };

// The EAN-13 symbology: odd-parity patterns by digit, and the left half's parities by first digit.
const ODD_PATTERNS =
  '0001101 0011001 0010011 0111101 0100011 0110001 0101111 0111011 0110111 0001011'.split(' ');
const PARITIES = 'OOOOOO OOEOEE OOEEOE OOEEEO OEOOEE OEEOOE OEEEOO OEOEOE OEOEEO OEEOEO'.split(' ');

/** Returns the 95 modules of `code`, with `1` for a bar. */
function encodeEan13(code: string): string {
  const [firstDigit = 0, ...digits] = [...code].map(Number);
  const patterns = digits.map((digit, index) => {
    const oddPattern = [...(ODD_PATTERNS[digit] ?? '')];
    const rightPattern = oddPattern.map((bit) => (bit === '1' ? '0' : '1'));
    if (index >= 6) return rightPattern.join('');
    return (PARITIES[firstDigit]?.[index] === 'O' ? oddPattern : rightPattern.reverse()).join('');
  });
  return `101${patterns.slice(0, 6).join('')}01010${patterns.slice(6).join('')}101`;
}

/** One YUV 4:2:0 frame of a white label on a brown box. */
function drawFrame(modules: string): Buffer {
  const { width, height } = FRAME;
  const pixelCount = width * height;
  const frame = Buffer.alloc(pixelCount * 1.5);
  for (let index = 0; index < pixelCount; index += 1) {
    const [column, row] = [index % width, Math.floor(index / width)];
    const [x, y] = [column - width / 2, row - height / 2];
    const isLabel = Math.abs(x) < LABEL.halfWidth && Math.abs(y) < LABEL.halfHeight;
    const moduleIndex = Math.floor(x / MODULE_WIDTH + modules.length / 2);
    const isBar = Math.abs(y) < BAR_HALF_HEIGHT && modules[moduleIndex] === '1';
    frame[index] = isBar ? LUMA.bar : isLabel ? LUMA.label : LUMA.box - Math.hypot(x, y) / 8;
    const chromaIndex = pixelCount + (row >> 1) * (width / 2) + (column >> 1);
    frame[chromaIndex] = isLabel ? 128 : 116;
    frame[chromaIndex + pixelCount / 4] = isLabel ? 128 : 140;
  }
  return frame;
}

/** Returns the options of a Chromium whose camera sees the EAN-13 `code`, or a blank label. */
export function createCameraLaunchOptions(code: string | null) {
  const videoPath = path.join(REPOSITORY_ROOT, `.cache/barcodes/${code ?? 'blank'}.y4m`);
  const header = `YUV4MPEG2 W${FRAME.width} H${FRAME.height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  // Each worker writes the file, so it is replaced atomically.
  const temporaryPath = `${videoPath}.${process.pid}`;
  mkdirSync(path.dirname(videoPath), { recursive: true });
  writeFileSync(
    temporaryPath,
    Buffer.concat([Buffer.from(header), drawFrame(code ? encodeEan13(code) : '')]),
  );
  renameSync(temporaryPath, videoPath);
  return createLaunchOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${videoPath}`,
  ]);
}
