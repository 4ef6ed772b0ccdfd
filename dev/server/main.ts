import { createStableDiffusion } from '@/server/backdrops/stableDiffusion';
import { readConfig } from '@/server/config';
import { runServer } from '@/server/runServer';
import cors from '@fastify/cors';
import { ensureDatabase } from './databases';
import { standInGenerator } from './standInGenerator';
import { PREVIEW_ACCESS } from './throwawayServer';

async function main(): Promise<void> {
  const databaseUrl = process.env.DATABASE_URL || (await ensureDatabase('lamphide_dev'));
  const config = readConfig({ ...process.env, DATABASE_URL: databaseUrl });
  const generator = config.stableDiffusion && createStableDiffusion(config.stableDiffusion);
  if (!generator) {
    console.log('STABLE_DIFFUSION_URL is not set, so a stand-in paints hills for every prompt.');
  }
  // The preview is a web page at another port. A phone needs no such permission.
  await runServer(config, generator ?? standInGenerator, (app) =>
    app.register(cors, PREVIEW_ACCESS),
  );
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
