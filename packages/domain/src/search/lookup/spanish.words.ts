// Spanish words that the search understands; model-labelled. Many restaurants have Spanish names, so
// these words are added to the English ones and never replaced by them. Accents are left out.

/** Each English food word and its Spanish ones, in the singular, without spaces. */
const FOODS = `american: americana estadounidense; chinese: china; mexican: mexicana; italian: italiana;
  japanese: japonesa japones; korean: coreana; thai: tailandesa tailandes; indian: india hindu;
  french: francesa frances; greek: griega; spanish: espanola espanol; peruvian: peruana;
  latin: latina latinoamericana hispana; caribbean: caribena; asian: asiatica; turkish: turca;
  mediterranean: mediterranea; middleeastern: arabe; brazilian: brasilena; african: africana;
  russian: rusa; german: alemana aleman; irish: irlandesa irlandes; filipino: filipina; chilean: chilena;
  vietnamese: vietnamita; jamaican: jamaiquina; dominican: dominicana; colombian: colombiana;
  ecuadorian: ecuatoriana; salvadoran: salvadorena; venezuelan: venezolana; cuban: cubana;
  puertorican: puertorriquena boricua; vegan: vegana; vegetarian: vegetariana; kosher: judia;
  bakery: panaderia pasteleria reposteria pandulce; dessert: postre; cake: pastel bizcocho;
  cookie: galleta; coffee: cafeteria; icecream: helado heladeria; donut: dona; pancake: panqueque;
  chicken: pollo pollofrito polloasado polleria; wings: alita; burger: hamburguesa hamburgueseria;
  seafood: marisco marisqueria pescado camaron; steak: bistec carneasada asador; soup: sopa caldo;
  barbecue: barbacoa parrillada; salad: ensalada; juice: jugo jugueria batido licuado;
  sandwich: emparedado bocadillo; hotdog: perrocaliente perroscaliente; tamale: tamal;
  honduran: hondurena; guatemalan: guatemalteca; argentinian: argentina; haitian: haitiana;
  breakfast: desayuno; ribs: costilla; noodle: fideo; friedrice: arrozchino arrozfrito`;

/** Returns each Spanish food word, with its masculine and plural forms, and its English word. */
export function listSpanishFoodWords(): [spanish: string, english: string][] {
  return FOODS.split(';').flatMap(entry => {
    const [english = '', ...words] = entry.trim().split(/:? /);
    return words
      .flatMap(word => (/(na|ca|ga|ea|sa)$/.test(word) ? [word, `${word.slice(0, -1)}o`] : word))
      .flatMap(word => (/[aeiou]$/.test(word) ? word : [word, `${word}es`]))
      .map((word): [string, string] => [word, english]);
  });
}

/** Keyed by the gazetteer's name. */
export const SPANISH_PLACE_NAMES: Record<string, string[]> = {
  Chinatown: ['Barrio Chino'],
  Koreatown: ['Barrio Coreano'],
  'Little Italy': ['Pequena Italia'],
  'East Harlem': ['Harlem del Este', 'Harlem Hispano'],
  'Upper Manhattan': ['Alto Manhattan'],
  'Lower Manhattan': ['Bajo Manhattan'],
  'Financial District': ['Distrito Financiero'],
  'South Bronx': ['Sur del Bronx'],
  'Central Park': ['Parque Central'],
  'Yankee Stadium': ['Estadio Yankee', 'Estadio de los Yankees'],
};
