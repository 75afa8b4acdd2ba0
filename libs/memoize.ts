/** Caches one result per argument object, for as long as that object is alive. */
export function memoizeByReference<Argument extends object, Result>(
  computeResult: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const results = new WeakMap<Argument, Result>();
  return (argument) => {
    let result = results.get(argument);
    if (result === undefined) {
      result = computeResult(argument);
      results.set(argument, result);
    }
    return result;
  };
}
