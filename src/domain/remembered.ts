const MOST_REMEMBERED = 2000;

/** Keeps a pure function's results by its arguments, and starts afresh when there are too many. */
export function remembered<Args extends unknown[], Result>(
  compute: (...args: Args) => Result,
): (...args: Args) => Result {
  const results = new Map<string, Result>();
  return (...args) => {
    const key = JSON.stringify(args);
    if (!results.has(key)) {
      if (results.size >= MOST_REMEMBERED) results.clear();
      results.set(key, compute(...args));
    }
    return results.get(key) as Result;
  };
}
