import { findTemplate, traditionalFigure } from '@/domain/puppet/templates';
import { drawPuppetPictures } from '@/drawing/puppetPictures';
import type { Stores } from '@/stores/openStores';
import { addColouredPuppet } from './samplePuppet';

/** Adds a template, fully carved, dyed and painted. Returns its id. */
export async function addFinishedPuppet(stores: Stores, templateId: string): Promise<string> {
  const template = findTemplate(templateId);
  if (!template) throw new Error(`There is no template called ${templateId}.`);
  const id = await addColouredPuppet(
    stores,
    template.name,
    traditionalFigure(template),
    templateId,
  );
  await stores.puppets.getState().finish(id, drawPuppetPictures);
  return id;
}
