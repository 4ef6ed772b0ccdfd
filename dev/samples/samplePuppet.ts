import { plainFigure } from '@/domain/puppet/plainFigure';
import type { Stores } from '@/stores/openStores';
import { PART_KINDS, type PartArt, type PuppetPictures } from '@/types/puppet';

type WithPuppets = Pick<Stores, 'puppets'>;

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWN4fbgFAATPAjNzNNAVAAAAAElFTkSuQmCC',
  'base64',
);

/** Stands in for the painters where nobody looks at the pictures. */
export async function onePixelPictures(): Promise<PuppetPictures> {
  const pictures = [...PART_KINDS, 'thumbnail'].map((name) => [name, ONE_PIXEL_PNG]);
  return Object.fromEntries(pictures);
}

/** Adds a puppet with these parts at the colouring step, ready to finish. Returns its id. */
export async function addColouredPuppet(
  { puppets }: WithPuppets,
  name: string,
  parts: PartArt[],
  templateId: string | null = null,
): Promise<string> {
  const id = puppets.getState().create({ name, templateId, parts });
  await puppets.getState().stepOnFrom(id, 'pattern');
  await puppets.getState().stepOnFrom(id, 'carving');
  return id;
}

/** A complete puppet at almost no cost: nothing is painted. Returns its id. */
export async function addPlainPuppet(
  stores: WithPuppets,
  name = 'Plain puppet',
  parts = plainFigure(),
): Promise<string> {
  const id = await addColouredPuppet(stores, name, parts);
  await stores.puppets.getState().finish(id, onePixelPictures);
  return id;
}
