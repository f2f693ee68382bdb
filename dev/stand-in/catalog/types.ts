export type ShoeSilhouette =
  | 'courtLow'
  | 'highTop'
  | 'basketballMid'
  | 'terrace'
  | 'runner'
  | 'techRunner'
  | 'maxCushion'
  | 'trail'
  | 'skate'
  | 'canvasHigh';

export type ClothingSilhouette =
  'tee' | 'hoodie' | 'crewneck' | 'trackJacket' | 'puffer' | 'joggers';

export type Silhouette = ShoeSilhouette | ClothingSilhouette;

export type Gender = 'men' | 'women' | 'kids';

/**
 * One model with its colourways. In `styleCodePattern`, `#` is a digit and `@` a letter. A
 * colourway written as `Name=CODE` has that style code instead of a generated one.
 */
export type ModelRow = [
  model: string,
  silhouette: Silhouette,
  retailEuros: number,
  styleCodePattern: string,
  colourways: string,
  gender?: Gender,
];

export interface ProductSize {
  /** The size key of the API: the EU size of a shoe, else the letter. */
  key: string;
  us?: string;
  uk?: string;
  barcode: string;
}

export interface Product {
  styleCode: string;
  brand: string;
  model: string;
  colourway: string;
  gender: Gender;
  category: 'sneakers' | 'clothing';
  silhouette: Silhouette;
  retailEuros: number;
  sizes: ProductSize[];
  /** Set for a pre-order. */
  daysUntilRelease?: number;
}
