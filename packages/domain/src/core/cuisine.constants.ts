/** The city's cuisine descriptions that describe food, roughly most common first. */
export const CUISINES = `American; Chinese; Coffee/Tea; Pizza; Mexican; Latin American; Japanese;
  Italian; Bakery Products/Desserts; Caribbean; Chicken; Donuts; Juice, Smoothies, Fruit Salads;
  Spanish; Hamburgers; Asian/Asian Fusion; Sandwiches; Korean; Frozen Desserts; Thai; Jewish/Kosher;
  Indian; Mediterranean; Tex-Mex; French; Middle Eastern; Seafood; Bagels/Pretzels; Irish;
  New American; Sandwiches/Salads/Mixed Buffet; Greek; Eastern European; Salads; Bottled Beverages;
  Southeast Asian; Fusion; Peruvian; Steakhouse; African; Bangladeshi; Turkish; Vegan; Vegetarian;
  Soul Food; Soups/Salads/Sandwiches; Barbecue; Tapas; Continental; Hawaiian; Pancakes/Waffles;
  Russian; Filipino; Pakistani; Chinese/Japanese; Brazilian; German; Australian; Hotdogs/Pretzels;
  Hotdogs; New French; Californian; Creole; Ethiopian; Polish; Chinese/Cuban; Afghan; Portuguese;
  English; Egyptian; Moroccan; Armenian; Fruits/Vegetables; Scandinavian; Indonesian;
  Nuts/Confectionary; Cajun; Lebanese; Southwestern; Soups; Czech; Creole/Cajun; Iranian; Basque;
  Chilean; Haute Cuisine; Polynesian; Chimichurri`.split(/;\s+/);
