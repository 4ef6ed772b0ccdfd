// Fails if an exported phone bundle holds anything that must not ship.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const NEVER_SHIPPED = /^\/(dev|test|server|scripts)\//;

function sourcesIn(folder: string): string[] {
  return readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(join(folder, name), 'utf8')).sources);
}

for (const platform of ['ios', 'android']) {
  const sources = sourcesIn(join(process.argv[2], '_expo/static/js', platform));
  // Proves that paths have the form that the pattern expects.
  assert(sources.includes('/app/App.tsx'), `The ${platform} source map does not list the app.`);
  assert.deepEqual(
    sources.filter((source) => NEVER_SHIPPED.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or server/`);
}
