import { createContext, runInContext } from 'node:vm';

/** On a phone these are there on every thread. Under Jest they are ordinary JavaScript. */
const NATIVE_NAMES = ['Skia', 'scheduleOnRN'];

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
  return Object.entries(captured)
    .filter(([name, inner]) => !NATIVE_NAMES.includes(name) && !inner?._isReanimatedSharedValue)
    .flatMap(([name, inner]) => plainFunctionsIn(inner, `${path}.${name}`, seen));
}

/**
 * Rebuilds a worklet from its compiled text in a runtime of its own, as a phone does. Anything that
 * it uses without capturing it is missing there. Plain functions pass as they are, like native ones.
 */
export function inOwnRuntime<Value>(value: Value, runtime = createContext()): Value {
  if (Array.isArray(value)) return value.map((item) => inOwnRuntime(item, runtime));
  if (typeof value === 'function' && '__workletHash' in value) {
    const rebuilt = runInContext(`(${value.__initData.code})`, runtime);
    return rebuilt.bind({ __closure: inOwnRuntime(value.__closure, runtime) });
  }
  if (value?.constructor !== Object) return value;
  return Object.fromEntries(
    Object.entries(value).map(([name, inner]) => [name, inOwnRuntime(inner, runtime)]),
  );
}
