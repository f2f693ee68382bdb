import {
  renderCrewneck,
  renderHoodie,
  renderJoggers,
  renderPuffer,
  renderTee,
  renderTrackJacket,
} from './clothing';
import { createBasketballMid, createCourtLow, createHighTop } from './courtShoes';
import { createMaxCushion } from './maxCushionShoe';
import { createPalette, type Palette } from './palette';
import { createRunner, createTechRunner, createTrail } from './runningShoes';
import { renderShoe } from './shoe';
import { createTerrace } from './terraceShoe';
import { createCanvasHigh, createSkate } from './vulcanizedShoes';
import type { Silhouette } from '../catalog/types';

const RENDERERS: Record<Silhouette, (palette: Palette) => string> = {
  courtLow: (palette) => renderShoe(createCourtLow(palette)),
  highTop: (palette) => renderShoe(createHighTop(palette)),
  basketballMid: (palette) => renderShoe(createBasketballMid(palette)),
  terrace: (palette) => renderShoe(createTerrace(palette)),
  runner: (palette) => renderShoe(createRunner(palette)),
  techRunner: (palette) => renderShoe(createTechRunner(palette)),
  maxCushion: (palette) => renderShoe(createMaxCushion(palette)),
  trail: (palette) => renderShoe(createTrail(palette)),
  skate: (palette) => renderShoe(createSkate(palette)),
  canvasHigh: (palette) => renderShoe(createCanvasHigh(palette)),
  tee: renderTee,
  hoodie: renderHoodie,
  crewneck: renderCrewneck,
  trackJacket: renderTrackJacket,
  puffer: renderPuffer,
  joggers: renderJoggers,
};

/** Returns an SVG of `silhouette` in the colours that `colourway` names. */
export function renderIllustration(silhouette: Silhouette, colourway: string): string {
  return RENDERERS[silhouette](createPalette(colourway));
}
