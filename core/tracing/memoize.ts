/** A getter that calls `compute` on first use only, even if the result is null. */
export function memoize<Value>(compute: () => Value): () => Value {
  let result: { value: Value } | undefined;
  return () => (result ??= { value: compute() }).value;
}

/** A function that calls `compute` once for each argument, and lets the result go with the argument. */
export function memoizeByArgument<Argument extends object, Value>(
  compute: (argument: Argument) => Value,
): (argument: Argument) => Value {
  const values = new WeakMap<Argument, Value>();
  return (argument) => {
    const value = values.get(argument) ?? compute(argument);
    values.set(argument, value);
    return value;
  };
}
