import type { ModelRow } from './types';

/** Real model names with invented prices. Most style codes are generated in the brand's shape. */
// prettier-ignore
export const SHOE_MODELS: Record<string, ModelRow[]> = {
  Nike: [
    ["Air Force 1 '07", 'courtLow', 120, 'CW2288-###', 'Triple White=CW2288-111, Triple Black=CW2288-001, White Pine Green, Wheat Gum, Sail University Red'],
    ['Dunk Low', 'courtLow', 120, 'DD1391-###', 'White Black=DD1391-100, University Blue=DD1391-102, Varsity Green=DD1391-101, Grey Fog=DD1391-103, Maize Navy, Team Red'],
    ['Dunk Low', 'courtLow', 120, 'DD1503-###', 'Rose Whisper=DD1503-118, Sail Mint, Lilac White, Sail Cacao', 'women'],
    ['Dunk Low', 'courtLow', 95, 'CW1590-###', 'White Black=CW1590-100, Royal Blue, Pink White', 'kids'],
    ['Dunk High', 'highTop', 130, 'DD1399-###', 'White Navy, Maize Black, White Orange'],
    ['Air Max 1', 'runner', 150, 'FD9082-###', 'White Grey Red, White Grey Royal, Sail Olive Orange, Black Anthracite Volt'],
    ['Air Max 90', 'runner', 150, 'CN8490-###', 'White Grey Infrared, Triple Black, Olive Black Orange, Grey Navy'],
    ['Zoom Vomero 5', 'techRunner', 160, 'FB9149-###', 'Silver Grey, Oatmeal Sand, Black Anthracite, White Silver Royal'],
    ['P-6000', 'techRunner', 110, 'CD6404-###', 'White Silver Red, Silver Black, Sail Khaki'],
    ['Pegasus 41', 'maxCushion', 140, 'FD2722-###', 'Volt Black, Black White, Sky Blue Navy'],
    ["Blazer Mid '77", 'highTop', 110, 'BQ6806-###', 'White Grey Black, Sail Sand Pine Green, White Grey Red'],
    ['Air Max 95', 'techRunner', 190, 'HM4740-###', 'Grey Anthracite Volt, Black Anthracite Red, White Grey Navy'],
    ['V2K Run', 'techRunner', 120, 'FD0736-###', 'White Silver, Sail Sand Cacao, Black Anthracite', 'women'],
    ['Killshot 2', 'terrace', 90, '432997-###', 'Sail Navy Gum, Sail Green Gum, Black Sail Gum'],
    ['Pegasus Trail 5', 'trail', 140, 'DV3864-###', 'Khaki Olive Orange, Glacier Teal Volt'],
    ['Cortez', 'runner', 90, 'DN1791-###', 'White Sail Red, Black White, Sail Sand Green', 'women'],
    ['ACG Mountain Fly 2 Low GORE-TEX Winterized Premium Special Edition', 'trail', 200, 'HF6245-###', 'Dark Olive Anthracite Safety Orange Summit White=HF6245-300'],
  ],
  Jordan: [
    ['Air Jordan 1 High OG', 'highTop', 190, 'DZ5485-###', 'White Red Black=DZ5485-612, University Blue Black=DZ5485-400, White Pine Green Black, Sail Mocha Black, Black Royal, White Purple Black'],
    ['Air Jordan 1 Low', 'courtLow', 130, '553558-###', 'White Wolf Grey, White Red Black, Sail Navy, Black Olive'],
    ['Air Jordan 1 Mid', 'highTop', 110, 'DQ8423-###', 'White Grey Black, White Red, White Aqua Black', 'kids'],
    ['Air Jordan 3 Retro', 'basketballMid', 210, 'DN3707-###', 'White Cement Red, Black Cement Red, Sail Cement Pine Green'],
    ['Air Jordan 4 Retro', 'basketballMid', 210, 'FV5029-###', 'Black Cement Red=FV5029-006, White Grey Royal=FV5029-141, White Grey Pine Green, Black Anthracite Yellow, Sail Sand Orange=FV5029-108'],
  ],
  adidas: [
    ['Samba OG', 'terrace', 120, 'IG####', 'Cloud White Black Gum=B75806, Core Black White Gum=B75807, Cream Green Gum, Navy Cream Gum, Maroon Cream Gum'],
    ['Gazelle Indoor', 'terrace', 120, 'JI####', 'Royal Blue White Gum, Scarlet White Gum, Green White Gum, Yellow Black Gum'],
    ['Handball Spezial', 'terrace', 110, 'IF####', 'Navy Sky Blue Gum, Sky Blue White Gum, Brown Cream Gum, Black White Gum'],
    ['Gazelle Bold', 'terrace', 120, 'IE####', 'Pink White Gum, Lilac Cream Gum, Green Pink Gum', 'women'],
    ['Campus 00s', 'skate', 120, 'HQ####', 'Core Black White, Grey White, Dark Green White, Scarlet White'],
    ['Campus 00s', 'skate', 90, 'JH####', 'Grey White Gum, Pink White Gum', 'kids'],
    ['Forum Low', 'courtLow', 120, 'FY####', 'White Royal Blue, Cream Green Gum, Triple White'],
    ['Stan Smith', 'terrace', 110, 'FX####', 'White Green, White Navy, Cream Burgundy'],
    ['SL 72 RS', 'runner', 100, 'JS####', 'Royal Blue Navy White, Yellow Sand Black, Maroon Brown Cream'],
    ['Superstar II', 'courtLow', 120, 'IH####', 'White Black, Black White, Cream Maroon'],
    ['Adistar Cushion', 'techRunner', 130, 'ID####', 'White Silver Navy, Silver Graphite Orange, Black Anthracite Silver'],
    ['Terrex Agravic 3', 'trail', 140, 'JR####', 'White Black Orange, Sage Dark Green Yellow'],
    ['Adizero Evo SL', 'maxCushion', 150, 'JP####', 'White Black, Black White, Coral Navy'],
  ],
  'New Balance': [
    ['550', 'courtLow', 130, 'BB550@@#', 'White Green=BB550WT1, White Grey, Sea Salt Burgundy, White Navy'],
    ['480', 'courtLow', 100, 'BB480L@@', 'White Sky Blue, White Black, Sea Salt Olive'],
    ['2002R', 'runner', 160, 'M2002R@@', 'Rain Cloud Grey Navy=M2002RDA, Phantom Black, Sea Salt Sand Orange, Olive Khaki'],
    ['9060', 'techRunner', 190, 'U9060@@@', 'Sea Salt Sand=U9060ECA, Rain Cloud Grey, Black Anthracite, Mushroom Brown'],
    ['1906R', 'techRunner', 160, 'M1906R@@', 'Olive Black Volt, Silver Navy, White Silver Gold'],
    ['530', 'techRunner', 120, 'MR530@@', 'White Silver Navy, White Silver Green, Beige Sand'],
    ['990v6', 'runner', 250, 'M990@@6', 'Grey Silver, Navy Grey, Black Grey'],
    ['574', 'runner', 110, 'ML574@@@', 'Grey White, Burgundy Maroon White, Forest Green Cream'],
    ['740', 'techRunner', 120, 'U740@@2', 'White Silver Green, Navy Silver White, Black Grey Silver'],
    ['Fresh Foam X 1080v14', 'maxCushion', 180, 'M1080@14', 'Glacier Royal, Black Grey, Mint Navy'],
    ['Numeric 440', 'skate', 95, 'NM440@@@', 'Navy White Gum, Sea Salt Forest Green'],
    ['327', 'runner', 130, 'WS327@@', 'Sea Salt Sand Black, Rose Cream, Sage Cream', 'women'],
  ],
  ASICS: [
    ['Gel-NYC', 'runner', 150, '1201A789-###', 'Cream Sand Orange=1201A789-103, Graphite Black, Oatmeal Grey Navy, White Sage Green'],
    ['Gel-Kayano 14', 'techRunner', 170, '1201A019-###', 'White Silver Midnight, Cream Silver Black, Black Silver, White Silver Green'],
    ['Gel-1130', 'techRunner', 110, '1201A256-###', 'White Silver Clay, Black Graphite, White Silver Royal'],
    ['GT-2160', 'techRunner', 130, '1202A509-###', 'White Silver Lilac, Cream Sand Rose, White Silver Mint', 'women'],
    ['Gel-Lyte III OG', 'runner', 130, '1191A266-###', 'Cream Sage Forest Green, White Grey Purple, Black Anthracite Teal'],
    ['Japan S', 'courtLow', 80, '1191A163-###', 'White Midnight, Cream Burgundy'],
    ['Novablast 5', 'maxCushion', 150, '1011B974-###', 'Aqua Navy, Orange Black, Black Graphite'],
  ],
  Puma: [
    ['Suede Classic', 'terrace', 85, '374915-##', 'Black White, Red White, Navy White, Forest Green White'],
    ['Palermo', 'terrace', 90, '396463-##', 'Sky Blue Cream Gum, Green Yellow Gum, Pink Green Gum'],
    ['Speedcat OG', 'terrace', 110, '398846-##', 'Red White Black, Black White, Brown Cream', 'women'],
    ['Slipstream', 'courtLow', 110, '388549-##', 'White Navy, White Burgundy Gum'],
  ],
  Converse: [
    ['Chuck Taylor All Star Hi', 'canvasHigh', 75, 'A0####C', 'Black, Optical White, Red, Navy, Pink'],
    ['Chuck 70 Hi', 'canvasHigh', 95, '16####C', 'Parchment, Sunflower, Forest Green, Burgundy'],
  ],
  Vans: [
    ['Old Skool', 'skate', 85, 'VN000D3H@#@', 'Black White, Navy White, Burgundy White, Olive Cream Gum'],
    ['Knu Skool', 'skate', 95, 'VN0009QC@#@', 'Black White, Brown Cream, Royal Blue White'],
    ['Sk8-Hi', 'canvasHigh', 95, 'VN000D5I@#@', 'Black, Navy, Mustard'],
  ],
  Reebok: [
    ['Club C 85', 'terrace', 100, '10000####', 'Chalk Green, White Navy, Chalk Burgundy Gum'],
    ['Classic Leather', 'runner', 95, '10003####', 'Triple White, Black Anthracite Gum, Chalk Sand Navy'],
  ],
  Salomon: [
    ['XT-6', 'trail', 180, 'L4729####', 'Olive Black Volt, Black Phantom, Vanilla Sand Orange, White Silver Sky Blue'],
    ['XT-4 OG', 'trail', 190, 'L4713####', 'Yellow Black Red, Silver Navy Orange, Red Black White'],
    ['Speedcross 6', 'trail', 150, 'L4173####', 'Black Anthracite, Teal Navy Orange'],
  ],
  On: [
    ['Cloud 6', 'maxCushion', 160, '3MF1007####', 'Black White, Glacier Grey, Midnight White'],
    ['Cloudmonster 2', 'maxCushion', 190, '3ME1012####', 'Ivory Orange, Black Anthracite, Sage Olive'],
    ['Cloudtilt', 'maxCushion', 170, '3WE1005####', 'Ivory Sand, Lilac Purple', 'women'],
  ],
  Hoka: [
    ['Clifton 10', 'maxCushion', 160, '1162030-@@@', 'Sky Blue Orange, Black White, Oatmeal Sand'],
    ['Bondi 9', 'maxCushion', 180, '1162012-@@@', 'Coral Cream, Mint Teal, Triple White', 'women'],
    ['Speedgoat 6', 'trail', 165, '1147791-@@@', 'Orange Navy Yellow, Sage Olive Volt'],
  ],
  Saucony: [
    ['Shadow 6000', 'runner', 100, 'S70441-##', 'Cream Sand Green=S70441-55, Grey Navy Red, Navy Grey Orange=S70441-12'],
    ['ProGrid Omni 9', 'techRunner', 170, 'S70739-##', 'Silver Purple, White Silver Orange, Black Silver Gold=S70739-13'],
  ],
};

// prettier-ignore
export const CLOTHING_MODELS: Record<string, ModelRow[]> = {
  Nike: [
    ['Club Fleece Hoodie', 'hoodie', 65, 'FN3859-###', 'Heather Grey=FN3859-063, Black, Navy, Pine Green'],
    ['Tech Fleece Joggers', 'joggers', 100, 'FB8002-###', 'Heather Grey Black, Black Anthracite, Khaki Black'],
    ['Sportswear Club T-Shirt', 'tee', 25, 'AR4997-###', 'White, Black, University Red, Sky Blue'],
    ['Windrunner Jacket', 'trackJacket', 100, 'DA0001-###', 'Black White, Royal Blue White, Olive Sail'],
    ['Club Puffer Jacket', 'puffer', 160, 'FB7368-###', 'Black, Olive Black, Orange Black'],
    ['Phoenix Fleece Sweatshirt', 'crewneck', 65, 'DQ5761-###', 'Sail, Rose, Lilac', 'women'],
  ],
  Jordan: [
    ['Brooklyn Fleece Hoodie', 'hoodie', 70, 'FV7281-###', 'Red, Black, Sail'],
    ['Flight Essentials T-Shirt', 'tee', 40, 'FB7394-###', 'White Red, Black Red, Mocha Sail'],
  ],
  adidas: [
    ['Firebird Track Jacket', 'trackJacket', 80, 'IJ####', 'Black White=IJ7058, Scarlet White, Green White, Navy White'],
    ['Firebird Track Pants', 'joggers', 70, 'IM####', 'Black White, Navy White, Maroon Cream'],
    ['Adicolor Classics T-Shirt', 'tee', 35, 'IA####', 'White Black, Green White, Yellow Navy'],
    ['Essentials Hoodie', 'hoodie', 60, 'IW####', 'Royal Blue, Heather Grey, Maroon'],
  ],
  'New Balance': [
    ['Athletics French Terry Sweatshirt', 'crewneck', 75, 'MT41506@@', 'Heather Grey, Navy, Forest Green'],
    ['Sport Essentials T-Shirt', 'tee', 30, 'MT41509@@', 'Sea Salt Navy, Burgundy Cream'],
    ['Athletics Puffer Jacket', 'puffer', 180, 'MJ43500@@', 'Navy Grey, Sand Brown'],
  ],
  Puma: [
    ['T7 Track Jacket', 'trackJacket', 75, '629588-##', 'Navy Cream, Red White, Brown Cream'],
    ['Essentials Sweatpants', 'joggers', 45, '682606-##', 'Heather Grey, Forest Green Cream'],
  ],
  Vans: [['Core Basic Hoodie', 'hoodie', 70, 'VN0A7YDV@#@', 'Mustard, Black']],
  Reebok: [['Identity Fleece Sweatshirt', 'crewneck', 50, '10007####', 'Chalk Green, Burgundy']],
  Salomon: [['Elixir Ultra Down Jacket', 'puffer', 260, 'LC23#####', 'Teal Navy, Yellow Black']],
};
