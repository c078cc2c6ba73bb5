/** Caches a pure function's results by its arguments, which must come from a small set. */
export function memoize<Arguments extends string[], Result extends NonNullable<unknown>>(
  compute: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  const resultsByKey = new Map<string, Result>();
  return (...args) => {
    const key = args.join('|');
    const result = resultsByKey.get(key) ?? compute(...args);
    resultsByKey.set(key, result);
    return result;
  };
}
