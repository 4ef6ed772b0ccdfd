import { createMemoryServices, type MemoryServices } from '@/dev/memory/memoryServices';
import { addPlainPuppet } from '@/dev/samples/samplePuppet';
import { sampleScript, type ScriptSketch } from '@/dev/samples/sampleScript';
import { DYES } from '@/domain/puppet/dyes';
import { plainFigure } from '@/domain/puppet/plainFigure';
import { openStores, type Stores } from '@/stores/openStores';

/** The app's stores on a phone in memory, with no screen. */
export async function startPhone(services: MemoryServices = createMemoryServices()) {
  const stores = await openStores(services);
  const saved = () => stores.saves.getState().flush();
  return { ...stores, services, saved, restart: () => saved().then(() => startPhone(services)) };
}

/** A plain figure in one dye all over, which is easy to find among a picture's pixels. */
export function figureIn(color: string) {
  return plainFigure().map((part) => ({ ...part, fills: [{ path: part.outlinePath, color }] }));
}

/** Adds a script whose roles are a red puppet and a green one. */
export async function addPlay(stores: Stores, sketch: ScriptSketch = {}) {
  const roles = {
    Hero: await addPlainPuppet(stores, 'Red', figureIn(DYES.red)),
    Rival: await addPlainPuppet(stores, 'Green', figureIn(DYES.green)),
  };
  const script = sampleScript({ roles, ...sketch });
  stores.scripts.getState().add(script);
  await stores.saves.getState().flush();
  return script;
}

export async function servicesWithPlay(sketch?: ScriptSketch) {
  const phone = await startPhone();
  await addPlay(phone, sketch);
  return phone.services;
}
