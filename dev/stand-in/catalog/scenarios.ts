/** Style codes of the products with a guaranteed property, for tests and screenshots. */
export const STYLE_CODES = {
  /** Air Force 1 '07 Triple White: listed by all 60 shops that ship to Spain. */
  sixtyShops: 'CW2288-111',
  /** Dunk Low White Black: 14 shops, Kerbside among them. EU 41 is sold out everywhere. */
  typical: 'DD1391-100',
  /** Samba OG: an adidas shoe, so its EU sizes have thirds. */
  adidas: 'B75806',
  /** Shadow 6000: only at Kerbside, always €100.00, every size in stock. */
  singleShop: 'S70441-55',
  /** Every size is sold out in every shop. */
  soldOut: 'S70739-13',
  longName: 'HF6245-300',
  /** Its image URL responds with 404. */
  deadImage: 'S70441-12',
  women: 'DD1503-118',
  kids: 'CW1590-100',
  /** Club Fleece Hoodie Heather Grey. */
  clothing: 'FN3859-063',
  /** Air Jordan 4: a pre-order that is released in 12 days. */
  preorder: 'FV5029-108',
} as const;

/** A feed row without a size. It matches no product, so a scan finds only its title. */
export const UNMATCHED_ITEM = { barcode: '8400000000017', title: 'Nike Air Max 97 Silver Bullet' };

/** Kerbside: EUR, EU sizes, ships to Spain and not to the UK. */
export const PRIMARY_SHOP_SLUG = 'kerbside';

/** Number of shops, all shipping to Spain, for products that do not take a generated count. */
export const FIXED_SHOP_COUNTS: Record<string, number> = {
  [STYLE_CODES.sixtyShops]: 60,
  [STYLE_CODES.typical]: 14,
  [STYLE_CODES.adidas]: 18,
  [STYLE_CODES.singleShop]: 1,
  [STYLE_CODES.soldOut]: 3,
  [STYLE_CODES.longName]: 5,
  [STYLE_CODES.deadImage]: 4,
  [STYLE_CODES.women]: 8,
  [STYLE_CODES.kids]: 6,
  [STYLE_CODES.clothing]: 9,
  [STYLE_CODES.preorder]: 5,
};

/** Days until release, by `model colourway`. */
export const PREORDERS: Record<string, number> = {
  'Air Jordan 1 High OG White Purple Black': 2,
  'Gel-Kayano 14 White Silver Green': 2,
  'Handball Spezial Brown Cream Gum': 5,
  '9060 Mushroom Brown': 5,
  'Air Max 1 Sail Olive Orange': 9,
  'Air Jordan 4 Retro Sail Sand Orange': 12,
  'XT-4 OG Red Black White': 12,
  'T7 Track Jacket Brown Cream': 16,
  'Dunk Low Maize Navy': 19,
  'Air Jordan 3 Retro Sail Cement Pine Green': 26,
  'Adizero Evo SL Coral Navy': 33,
};
