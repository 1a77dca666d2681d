import type { Dice } from '../support/dice';

// Every name holds a coined word or an unlikely pair, so that none is a real business's.

const list = (text: string) => text.split(/,\s+/);

const SYLLABLES = {
  english: [
    'ASHEN, BRAMBLE, CORLIS, DUNMER, FENNEL, GARROW, HOLLIN, KESTER, LARKEN, MERRO, PENNER, QUILLEN, ROOKS, TANSY, WICKER',
    'BY, COTT, DALE, FORTH, HURST, MERE, STEAD, THORPE, WICK, WOLD',
  ],
  italian: [
    'BELLAR, CASTRAV, DORAN, FERRAZ, GALVAR, LUCCAR, MONTEV, NOVAR, PELLAND, ROSSAV, TORVAL, VESPAR',
    'ELLINO, ETTONI, IANTO, INELLO, OZZINI, UCCINO, ANTELLI, ESINO',
  ],
  spanish: [
    'ALMEND, BRISAV, CANDEL, DORAV, ESTREV, LUNAV, MARISB, PALOV, ROSALV, SOLAV, TIERRAV, VERDAL',
    'ARITO, ERANO, INDA, OSITA, ONCITO, URA, ANEZ, UELO',
  ],
  chinese: [
    'BAO, FENG, HUA, JIN, LAN, MING, QING, SHUN, TAI, XING, YUE',
    'LUO WAN, HEYUAN, MEILOU, SHANJU, TINGFU, WEIXUAN, YUNGE, ZHULIN',
  ],
  japanese: [
    'AKI, FUYU, HANA, KAZE, KUMO, MIZU, NAMI, SORA, TSUKI, YUKI',
    'BANEYA, DORIN, GASUMO, HOTARO, KAGERI, MARUYO, NOKAZE, ZORAYA',
  ],
  korean: ['BARAM, DALBIT, HANEUL, NAMU, ONDAL, SOLIP', 'GOLMOK, NARU, TEO, MARU, GAON'],
  eastern: [
    'ANAR, DARYA, GULRA, MEHRA, NOORA, SAFRA, SITAR, ZARIN',
    'BAGH, DASHT, KHANA, MAHAN, VANI, ZAAR',
  ],
  french: [
    'BEAUV, CLAIRM, FONTEL, LAVAND, MIRAB, ROSEL',
    'ANCHE, ERINE, OISON, ONNET, OURELLE, UCHON',
  ],
};

const ADJECTIVES = list(`BASHFUL, CORDUROY, DAPPLED, DROWSY, FLANNEL, GALLANT, HUMMING, LOPSIDED,
  NIMBLE, PEWTER, PUNCTUAL, RUMPLED, TWEED, WHISTLING, WISTFUL, WOBBLY`);
const NOUNS = list(`BADGER, COLANDER, FERRYMAN, HERON, HYDRANT, LADLE, MARMOT, PARSNIP, PELICAN,
  QUINCE, RADIATOR, STOOP, TEAPOT, THIMBLE, TUGBOAT, TURNSTILE, WALRUS, WHISK`);

const CUISINES = (
  [
    [
      'American',
      52,
      'english',
      'DINER, BAR & GRILL, TAVERN, KITCHEN, LUNCHEONETTE, PUBLIC HOUSE, CHOP HOUSE, SUPPER CLUB',
    ],
    [
      'Chinese',
      23,
      'chinese',
      'KITCHEN, GARDEN, DUMPLING HOUSE, NOODLE SHOP, SEAFOOD RESTAURANT, HOT POT',
    ],
    ['Coffee/Tea', 17, 'english', 'COFFEE, CAFE, CAFÉ, ROASTERS, ESPRESSO BAR, TEA ROOM'],
    ['Pizza', 15, 'italian', 'PIZZA, PIZZERIA, BRICK OVEN PIZZA, PIZZA & PASTA, SLICE SHOP'],
    ['Mexican', 12, 'spanish', 'TAQUERIA, CANTINA, TACOS, MEXICAN GRILL, COCINA'],
    ['Latin American', 14, 'spanish', 'RESTAURANT, EMPANADAS, LECHONERA, PANADERÍA, AREPA BAR'],
    ['Japanese', 11, 'japanese', 'SUSHI, RAMEN, IZAKAYA, OMAKASE, UDON'],
    ['Italian', 10, 'italian', 'TRATTORIA, OSTERIA, RISTORANTE, WINE BAR, CUCINA'],
    ['Bakery Products/Desserts', 10, 'french', 'BAKERY, BAKE SHOP, PATISSERIE, CAKES AND PIES'],
    ['Caribbean', 7, 'english', 'JERK CENTER, ROTI SHOP, ISLAND KITCHEN, PATTY HOUSE'],
    ['Chicken', 5, 'english', 'FRIED CHICKEN, WINGS, ROTISSERIE, BBQ'],
    ['Juice, Smoothies, Fruit Salads', 5, 'spanish', 'JUICE BAR, SMOOTHIES, AÇAÍ'],
    ['Korean', 4, 'korean', 'KOREAN BBQ, TOFU HOUSE, POCHA, KITCHEN'],
    ['Indian', 4, 'eastern', 'TANDOOR, CURRY HOUSE, DOSA, SWEETS & SNACKS'],
    ['Thai', 4, 'eastern', 'THAI, THAI KITCHEN, NOODLE BAR'],
    ['Middle Eastern', 5, 'eastern', 'FALAFEL, KEBAB HOUSE, GRILL, SHAWARMA'],
    ['Jewish/Kosher', 5, 'english', 'DELICATESSEN, BAGELS, APPETIZING'],
    ['French', 3, 'french', 'BISTRO, BRASSERIE, CRÊPERIE'],
    ['Seafood', 3, 'english', 'OYSTER BAR, FISH & CHIPS, CRAB HOUSE'],
  ] as const
).map(([cuisine, weight, sound, kinds]) => ({
  cuisine,
  weight,
  parts: SYLLABLES[sound].map(list),
  kinds: list(kinds),
}));

// As in the city's data, a chain can be filed under a long and a short name.
const CHAINS = [
  { dba: "DIPPLIN' DONUTS", cuisine_description: 'Donuts', weight: 6 },
  { dba: 'MOONTERN COFFEE', cuisine_description: 'Coffee/Tea', weight: 3 },
  { dba: "MCQUIBBLE'S", cuisine_description: 'Hamburgers', weight: 2 },
  { dba: 'HEROWRIGHT SUBS', cuisine_description: 'Sandwiches', weight: 2 },
  { dba: "P.T. CLUCKERBY'S", cuisine_description: 'Chicken', weight: 1 },
  { dba: 'GUMBOLEAUX', cuisine_description: 'Chicken', weight: 2 },
  { dba: 'GUMBOLEAUX BAYOU KITCHEN', cuisine_description: 'Chicken', weight: 0.5 },
  { dba: 'BURRITOVA', cuisine_description: 'Mexican', weight: 1 },
  { dba: 'SLICEWICK', cuisine_description: 'Pizza', weight: 1 },
];

export function inventName(dice: Dice) {
  if (dice.chance(0.05)) {
    const { dba, cuisine_description } = dice.weighted(CHAINS);
    return {
      dba: dice.chance(0.1) ? `${dba} #${dice.between(1000, 9999)}` : dba,
      cuisine_description,
    };
  }
  const { cuisine, parts, kinds } = dice.weighted(CUISINES);
  const coin = () => parts.map(dice.pick).join('');
  const kind = dice.pick(kinds);
  const forms = [
    () => `${coin()} ${kind}`,
    () => `${coin()} ${kind}`,
    () => `${coin()}'S ${kind}`,
    () =>
      `${dice.pick(['LITTLE', 'NEW', 'OLD', 'GOLDEN', 'MAMA', 'UNCLE', 'MR.'])} ${coin()} ${kind}`,
    () => `${coin()} & ${coin()}`,
    () => `${coin()} ${kind} ${dice.pick(['II', 'EXPRESS', 'NO. 1', 'NYC', 'TO GO'])}`,
    () => `${dice.pick(['THE ', ''])}${dice.pick(ADJECTIVES)} ${dice.pick(NOUNS)} ${kind}`,
  ];
  return { dba: dice.chance(0.0008) ? '' : dice.pick(forms)(), cuisine_description: cuisine };
}
