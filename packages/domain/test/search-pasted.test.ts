import { describe, expect, test } from 'vitest';
import { buildHistory } from './support/builders';
import { buildSearch, PLACES } from './support/search.builders';

describe('a chain filed under several names', async () => {
  const chicken = { cuisine: 'Chicken', street: '3 AVENUE' };
  const search = await buildSearch({
    longName: { ...chicken, name: 'CLUCKWICK BAYOU KITCHEN', street: 'MAIN STREET' },
    first: { ...chicken, name: 'CLUCKWICK', building: '10' },
    second: { ...chicken, name: 'CLUCKWICK', building: '900' },
    third: { ...chicken, name: 'CLUCKWICK #4411', building: '2200' },
    initials: { ...chicken, name: 'KFC', street: 'MAIN STREET' },
  });

  test('its long name and a street find every branch there', () => {
    expect(search('cluckwick bayou kitchen 3rd ave').keys).toEqual(['first', 'second', 'third']);
  });

  test('a name that is not on file finds the filed one', () => {
    expect(search('kentucky fried chicken').keys[0]).toBe('initials');
  });
});

describe('pasted text', async () => {
  const linden = { ...PLACES.flushing, street: 'LINDEN PLACE', zip: '11354' };
  const search = await buildSearch({
    neighbor: { ...linden, name: 'MOONTERN', building: '34-20' },
    namesake: { ...PLACES.bedStuy, name: "VOLTZ'S PIZZA" },
    target: { ...linden, name: "VOLTZ'S DELICATESSEN", building: '3402', phone: '2125550142' },
  });

  test.each([
    '34-02 Linden Place, Flushing, NY 11354',
    '34-02 Linden Pl, Queens, NY 11354-2810, USA',
    '34-02 Linden Place 2nd Floor',
    'Ghostwick Wings 34-02 Linden Pl',
    'ghostwick 212-555-0142',
    'https://www.yelp.com/biz/voltzs-delicatessen-flushing-2?osq=deli',
    'https://resy.com/cities/new-york-ny/venues/voltzs-delicatessen?seats=2',
    "https://www.google.com/maps/place/Voltz's+Delicatessen/@40.76,-73.83,17z",
    "Check out Voltz's Delicatessen on Yelp https://yelp.to/Zx81",
    "Voltz's Delicatessen\nhttps://maps.app.goo.gl/Zx81",
  ])('%j finds the restaurant', q => expect(search(q).keys[0]).toBe('target'));

  test('a link without a name matches nothing', () => {
    expect(search('https://maps.app.goo.gl/Zx81').keys).toEqual([]);
  });
});

test('an inspected permit outranks its never-inspected twin', async () => {
  const history = buildHistory(['2026-01-05', { score: 9, grade: 'A' }]);
  const search = await buildSearch({ twin: {}, inspected: { history } });
  expect(search('drowsy heron').keys).toEqual(['inspected', 'twin']);
});
