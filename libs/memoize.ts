/** Caches `compute` by its arguments, without eviction. Use it only for small sets of inputs. */
export function memoize<Args extends (string | number | boolean)[], Result>(
  compute: (...args: Args) => Result,
): (...args: Args) => Result {
  const results = new Map<string, { value: Result }>();
  return (...args) => {
    const key = args.join("|");
    const result = results.get(key) ?? { value: compute(...args) };
    results.set(key, result);
    return result.value;
  };
}
