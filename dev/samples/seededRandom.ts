/** Numbers from 0 up to 1 that are the same on every run with the same seed. */
export function seededRandom(seed: number): () => number {
  let count = seed;
  return () => {
    count += 1;
    // Two multiply-and-fold rounds scatter the counter's bits.
    let bits = Math.imul(count, 0x9e3779b1) ^ Math.imul(seed, 0x632be5ab);
    bits = Math.imul(bits ^ (bits >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
  };
}
