// The Hermes CLI has no Intl at all. This stands in for the one part that translating needs.
globalThis.Intl = {
  PluralRules: function createRules(locale) {
    return { select: count => (count === 1 && !locale.startsWith('zh') ? 'one' : 'other') };
  },
};
