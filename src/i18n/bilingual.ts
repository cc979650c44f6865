/** Makes the compiler hold both languages to the same keys. */
export function bilingual<T>(strings: { en: T; ko: NoInfer<T> }): { en: T; ko: T } {
  return strings;
}
