/**
 * The path to each plain function that a worklet captures, itself or through what it captures.
 * On a phone, calling one throws; under Jest it would run, so this is how a test notices.
 */
export function plainFunctionsIn(
  value: unknown,
  path = 'worklet',
  seen = new Set<unknown>(),
): string[] {
  if (Object(value) !== value || seen.has(value)) return [];
  seen.add(value);
  if (typeof value === 'function' && !('__workletHash' in value)) return [path];
  const captured = typeof value === 'function' ? value.__closure : value;
  return Object.entries(captured).flatMap(([name, inner]) =>
    plainFunctionsIn(inner, `${path}.${name}`, seen),
  );
}
