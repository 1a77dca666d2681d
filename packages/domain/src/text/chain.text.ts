import { foldWords } from './fold.text';
import { getNameKey, tradingName } from './name.text';

/** Each chain's shortest filed name, then the other names that it has; model-labelled. */
const CHAINS = `dunkin: dunkin donuts, dunkin donut, dunkin doughnuts, dunkin express, dunks;
  kfc: kentucky fried chicken, kentucky fried, kentucky chicken;
  popeyes: popeyes louisiana kitchen, popeyes louisiana chicken, popeyes chicken, popeyes chicken and biscuits, popeyes fried chicken;
  mcdonalds: mickey ds, mcds, macdonalds; starbucks: starbucks coffee, starbucks coffee company;
  chipotle: chipotle mexican grill; dominos: dominos pizza; papa johns: papa johns pizza;
  little caesars: little caesars pizza; subway: subway sandwiches; carvel: carvel ice cream;
  golden krust: golden krust caribbean bakery and grill, golden krust caribbean, golden krust bakery;
  five guys: five guys famous burgers and fries, five guys burgers and fries; panera: panera bread;
  applebees: applebees neighborhood grill and bar, applebees grill and bar; pret: pret a manger;
  ihop: international house of pancakes; krispy kreme: krispy kreme doughnuts, krispy kreme donuts;
  auntie annes: auntie annes pretzels; van leeuwen: van leeuwen ice cream; dig: dig inn;
  blank street: blank street coffee; blue bottle: blue bottle coffee; cold stone: cold stone creamery;
  buffalo wild wings: buffalo wild wings go, bdubs; jersey mikes: jersey mikes subs;
  potbelly: potbelly sandwich works, potbelly sandwich shop; dos toros: dos toros taqueria;
  chopt: chopt creative salad, chopt creative salad co; wendys: wendys old fashioned hamburgers;
  jamba: jamba juice; qdoba: qdoba mexican eats, qdoba mexican grill`;

const CHAIN_WORDS_BY_KEY = new Map(
  CHAINS.split(';').flatMap(chain => {
    const [name = [], ...otherNames] = chain.split(/[:,]/).map(foldWords);
    return otherNames.map(otherName => [getNameKey(otherName), name] as const);
  }),
);

/** Returns the words of a chain's shortest name if `words` are one of its other names. */
export const findChainWords = (words: string[]) => CHAIN_WORDS_BY_KEY.get(getNameKey(words));

/** Equal for the branches of a chain. Of a joint name, such as "A / B", the first part counts. */
export function getChainKey(name: string): string {
  const [firstName = ''] = tradingName(name).split(/\(|(?<=[a-z'’ ]{3})[/,]/i);
  const words = foldWords(firstName);
  return getNameKey(findChainWords(words) ?? words);
}
