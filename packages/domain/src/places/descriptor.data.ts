/** Words that say what a business serves or is, and do not identify it. Singular, in lower case. */
export const DESCRIPTOR_WORDS: ReadonlySet<string> = new Set(
  `bakery bar bistro brasserie cafe cantina caterer catering club cocina company cucina cuisine deli
  diner eatery grill house izakaya karaoke kitchen lounge luncheonette market osteria patisserie pub
  restaurante ristorante shop steakhouse taqueria tavern taverna trattoria

  bagel bbq beer burger chicken cocktail coffee dessert donut dumpling espresso food hibachi juice
  noodle pastry pizza ramen salad sandwich seafood sport steak sushi taco tapa tea wine

  african american argentinian asian brazilian caribbean chinese colombian cuban dominican
  ecuadorian ethiopian filipino french georgian greek halal indian irish italian jamaican japanese
  korean kosher latin lebanese mediterranean mexican peruvian polish sichuan spanish thai turkish
  vegan vegetarian vietnamese

  authentic famous fusion gourmet el il la le`.split(/\s+/),
);

export const STANDARD_SPELLINGS: ReadonlyMap<string, string> = new Map([
  ['barbecue', 'bbq'],
  ['caffe', 'cafe'],
  ['co', 'company'],
  ['delicatessen', 'deli'],
  ['grille', 'grill'],
  ['pizzeria', 'pizza'],
  ['shoppe', 'shop'],
  ['theatre', 'theater'],
]);
