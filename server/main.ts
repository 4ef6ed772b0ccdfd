import { createStableDiffusion } from './backdrops/stableDiffusion';
import { readConfig } from './config';
import { runServer } from './runServer';

async function main(): Promise<void> {
  const config = readConfig(process.env);
  const generator = config.stableDiffusion && createStableDiffusion(config.stableDiffusion);
  if (!generator) console.log('STABLE_DIFFUSION_URL is not set, so backdrops are unavailable.');
  await runServer(config, generator);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
