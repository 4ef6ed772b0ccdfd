const jobs: (() => unknown)[] = [];

afterEach(async () => {
  for (const job of jobs.splice(0).reverse()) await job();
});

/** Closes something when the running test ends, and hands it back. */
export function closedAfterTest<Thing extends { close: () => unknown }>(thing: Thing) {
  jobs.push(() => thing.close());
  return thing;
}
