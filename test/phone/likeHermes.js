// Node has these and Hermes may not, so nothing that runs on a phone can count on them.
const iteratorPrototype = Object.getPrototypeOf(Object.getPrototypeOf([].values()));
const INTL_IN_HERMES = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

for (const [owner, names] of [
  [globalThis, ['crypto', 'WebAssembly']],
  [Intl, Object.getOwnPropertyNames(Intl).filter((name) => !INTL_IN_HERMES.includes(name))],
  [Array.prototype, ['toSorted']],
  [Set.prototype, ['union', 'intersection', 'difference', 'isSubsetOf']],
  [iteratorPrototype, Object.getOwnPropertyNames(iteratorPrototype)],
]) {
  for (const name of names) delete owner[name];
}
