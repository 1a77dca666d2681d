import { countOf } from './count.messages';

interface CuisineWording {
  /** Defaults to the city's description. */
  label?: string;
  /** One restaurant of this cuisine. Defaults to the label followed by "restaurant". */
  noun?: string;
  plural?: string;
}

const UNSPECIFIED_CUISINE = /^(Other$|Not Listed)/;

/** Keyed by the city's description. A cuisine that is absent reads well with the defaults. */
const WORDINGS = new Map<string, CuisineWording>(
  Object.entries({
    'Asian/Asian Fusion': { label: 'Asian & Asian Fusion', noun: 'Asian restaurant' },
    'Bagels/Pretzels': {
      label: 'Bagels & Pretzels',
      noun: 'bagel or pretzel shop',
      plural: 'bagel and pretzel shops',
    },
    'Bakery Products/Desserts': { label: 'Bakery & Desserts', noun: 'bakery', plural: 'bakeries' },
    Barbecue: { noun: 'barbecue restaurant' },
    'Bottled Beverages': { label: 'Drinks', noun: 'place for drinks', plural: 'places for drinks' },
    Chicken: { noun: 'chicken restaurant' },
    'Chinese/Cuban': { label: 'Cuban Chinese' },
    'Chinese/Japanese': { label: 'Chinese & Japanese' },
    'Coffee/Tea': {
      label: 'Coffee & Tea',
      noun: 'coffee or tea shop',
      plural: 'coffee and tea shops',
    },
    'Creole/Cajun': { label: 'Creole & Cajun' },
    Donuts: { noun: 'donut shop' },
    'Frozen Desserts': { noun: 'frozen dessert shop' },
    'Fruits/Vegetables': { label: 'Fruit & Vegetables', noun: 'fruit and vegetable shop' },
    Fusion: { noun: 'fusion restaurant' },
    Hamburgers: { label: 'Burgers', noun: 'burger restaurant' },
    'Haute Cuisine': { label: 'Fine Dining', noun: 'fine dining restaurant' },
    Hotdogs: { label: 'Hot Dogs', noun: 'hot dog place' },
    'Hotdogs/Pretzels': { label: 'Hot Dogs & Pretzels', noun: 'hot dog and pretzel place' },
    'Jewish/Kosher': { label: 'Jewish & Kosher', noun: 'Jewish or kosher restaurant' },
    'Juice, Smoothies, Fruit Salads': { label: 'Juice & Smoothies', noun: 'juice bar' },
    'Nuts/Confectionary': { label: 'Nuts & Candy', noun: 'nut and candy shop' },
    'Pancakes/Waffles': { label: 'Pancakes & Waffles', noun: 'pancake and waffle place' },
    Pizza: { noun: 'pizza place' },
    Salads: { noun: 'salad place' },
    Sandwiches: { noun: 'sandwich shop' },
    'Sandwiches/Salads/Mixed Buffet': {
      label: 'Deli & Buffet',
      noun: 'deli or buffet',
      plural: 'delis and buffets',
    },
    Seafood: { noun: 'seafood restaurant' },
    'Soul Food': { noun: 'soul food restaurant' },
    Soups: { noun: 'soup shop' },
    'Soups/Salads/Sandwiches': { label: 'Soups & Sandwiches', noun: 'soup and sandwich shop' },
    Steakhouse: { noun: 'steakhouse' },
    Tapas: { noun: 'tapas restaurant' },
    Vegan: { noun: 'vegan restaurant' },
    Vegetarian: { noun: 'vegetarian restaurant' },
  }),
);

/** "Coffee & Tea" for "Coffee/Tea". Returns null where `cuisine` names no food. */
export function formatCuisine(cuisine: string | null): string | null {
  if (!cuisine || UNSPECIFIED_CUISINE.test(cuisine)) return null;
  return WORDINGS.get(cuisine)?.label ?? cuisine;
}

/** "15 Thai restaurants", "1 bakery", "No pizza places", "3 restaurants" */
export function formatRestaurantCount(count: number, cuisine: string | null): string {
  const label = formatCuisine(cuisine);
  const wording = cuisine ? WORDINGS.get(cuisine) : undefined;
  const noun = wording?.noun ?? (label ? `${label} restaurant` : 'restaurant');
  const plural = wording?.plural ?? `${noun}s`;
  return count === 0 ? `No ${plural}` : countOf(count, noun, plural);
}
