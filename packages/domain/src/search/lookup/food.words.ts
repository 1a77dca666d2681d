import { appendToGroup } from '../../core';
import { listSpanishFoodWords } from './spanish.words';

/**
 * Everyday words for the city's cuisines; model-labelled. A phrase is written without its spaces.
 * The first list stands for the cuisine. The second holds dishes that only some of its
 * restaurants serve, so a name with the dish ranks above the cuisine.
 */
const FOODS: [cuisines: string, words: string, dishes?: string][] = [
  ['American|New American', 'american', 'diner breakfast brunch'],
  [
    'Chinese|Chinese/Japanese|Chinese/Cuban',
    'chinese',
    'dimsum dumpling hotpot szechuan sichuan cantonese shanghainese wonton noodle bao pekingduck congee friedrice',
  ],
  ['Coffee/Tea', 'coffee coffeeshop espresso latte', 'tea bubbletea boba matcha'],
  ['Pizza', 'pizza pizzeria', 'slice'],
  [
    'Mexican|Tex-Mex',
    'mexican taco burrito taqueria',
    'quesadilla birria tamale nacho torta pozole enchilada',
  ],
  ['Tex-Mex', 'texmex'],
  [
    'Latin American',
    'latin latinamerican latino',
    `dominican colombian ecuadorian salvadoran venezuelan cuban puertorican honduran guatemalan
    argentinian empanada arepa pupusa mofongo sancocho bandejapaisa`,
  ],
  [
    'Japanese|Chinese/Japanese',
    'japanese sushi',
    'ramen udon soba izakaya omakase teriyaki hibachi sashimi',
  ],
  ['Italian', 'italian pasta'],
  [
    'Bakery Products/Desserts',
    'bakery bakeries pastry pastries dessert',
    'cake cookie cupcake croissant cheesecake churro',
  ],
  ['Caribbean', 'caribbean westindian', 'jamaican trinidadian haitian guyanese jerk roti oxtail'],
  ['Chicken', 'chicken friedchicken', 'wings'],
  ['Donuts', 'donut doughnut'],
  ['Juice, Smoothies, Fruit Salads', 'juice smoothie juicebar', 'acai'],
  ['Spanish', 'spanish', 'paella'],
  ['Hamburgers', 'burger hamburger cheeseburger'],
  ['Asian/Asian Fusion', 'asian asianfusion'],
  [
    'Sandwiches|Sandwiches/Salads/Mixed Buffet|Soups/Salads/Sandwiches',
    'sandwich sandwiches',
    'deli pastrami cheesesteak',
  ],
  ['Korean', 'korean', 'kbbq koreanbbq bibimbap'],
  ['Frozen Desserts', 'icecream frozendessert', 'gelato froyo frozenyogurt'],
  ['Thai', 'thai padthai'],
  ['Jewish/Kosher', 'kosher jewish'],
  ['Indian', 'indian', 'curry dosa biryani tandoori'],
  ['Mediterranean', 'mediterranean'],
  ['French|New French', 'french', 'crepe'],
  ['Middle Eastern|Lebanese|Egyptian', 'middleeastern', 'falafel shawarma hummus kebab yemeni'],
  ['Seafood', 'seafood', 'oyster lobster crab'],
  ['Bagels/Pretzels', 'bagel', 'pretzel'],
  ['Irish', 'irish irishpub'],
  ['New American', 'newamerican'],
  ['Greek', 'greek', 'gyro souvlaki'],
  ['Eastern European', 'easterneuropean', 'ukrainian georgian uzbek'],
  ['Salads|Soups/Salads/Sandwiches', 'salad'],
  ['Southeast Asian', 'southeastasian', 'vietnamese pho banhmi malaysian burmese'],
  ['Peruvian', 'peruvian', 'ceviche'],
  ['Steakhouse', 'steak steakhouse'],
  ['African', 'african', 'nigerian senegalese ghanaian jollof'],
  ['Vegan', 'vegan'],
  ['Vegetarian|Vegan', 'vegetarian'],
  ['Soul Food', 'soulfood'],
  ['Soups|Soups/Salads/Sandwiches', 'soup'],
  ['Barbecue', 'barbecue barbeque bbq', 'brisket ribs'],
  ['Hawaiian', 'hawaiian poke'],
  ['Pancakes/Waffles', 'pancake waffle'],
  ['Hotdogs|Hotdogs/Pretzels', 'hotdog'],
  ['Creole|Creole/Cajun', 'creole'],
  ['Cajun|Creole/Cajun', 'cajun'],
  ['Polish', 'polish', 'pierogi'],
  ['English', 'english british'],
  ['Iranian', 'iranian persian'],
];

/** Cuisines whose only word is their own name. */
const OTHER_CUISINES = `Bangladeshi Turkish Tapas Continental Russian Filipino Pakistani Brazilian
  German Australian Californian Ethiopian Afghan Portuguese Egyptian Moroccan Armenian Scandinavian
  Indonesian Lebanese Southwestern Czech Basque Chilean Polynesian Fusion`.split(/\s+/);

const SPANISH_PREFIXES = ['comida', 'cocina', 'restaurante', 'restaurantes'];

export interface Food {
  /** The main cuisine is first. */
  cuisines: string[];
  isDish: boolean;
  /** For a Spanish dish, the English word that names have for it. */
  englishDish?: string;
}

const FOODS_BY_WORD = new Map<string, Food>();
for (const cuisine of OTHER_CUISINES) {
  FOODS_BY_WORD.set(cuisine.toLowerCase(), { cuisines: [cuisine], isDish: false });
}
for (const [cuisineList, words, dishes] of FOODS) {
  const cuisines = cuisineList.split('|');
  for (const word of words.split(' ')) FOODS_BY_WORD.set(word, { cuisines, isDish: false });
  for (const dish of dishes?.split(/\s+/) ?? [])
    FOODS_BY_WORD.set(dish, { cuisines, isDish: true });
}

for (const [spanish, english] of listSpanishFoodWords()) {
  const englishFood = FOODS_BY_WORD.get(english)!;
  const food = englishFood.isDish ? { ...englishFood, englishDish: english } : englishFood;
  for (const prefix of ['', ...SPANISH_PREFIXES]) FOODS_BY_WORD.set(prefix + spanish, food);
}

/** `text` is a word or a phrase without spaces, singular or plural. */
export function findFood(text: string): Food | undefined {
  return (
    FOODS_BY_WORD.get(text) ??
    (text.endsWith('s') ? FOODS_BY_WORD.get(text.slice(0, -1)) : undefined)
  );
}

const WORDS_BY_CUISINE = new Map<string, string[]>();
FOODS_BY_WORD.forEach(({ cuisines }, word) => {
  if (!SPANISH_PREFIXES.some(prefix => word.startsWith(prefix)))
    appendToGroup(WORDS_BY_CUISINE, cuisines[0]!, word);
});

/** Returns the words, without spaces, whose main cuisine is `cuisine`. */
export const listFoodWords = (cuisine: string) => WORDS_BY_CUISINE.get(cuisine) ?? [];
