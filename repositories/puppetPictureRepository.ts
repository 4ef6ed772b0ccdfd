import { PART_KINDS, type PartKind, type PuppetPictures, type PuppetSummary } from '@/types/puppet';
import type { FileStore } from '@/types/services';

// Each set of pictures has a folder of its own, `puppets/<puppet id>_<set id>`. A new set never
// touches the one in use, and has new addresses, so no image cache can show an old picture.
const ROOT = 'puppets';

export interface PictureSet {
  puppetId: string;
  folder: string;
}

export async function listPictureSets(files: FileStore): Promise<PictureSet[]> {
  const names = await files.list(ROOT);
  return names.map((name) => ({ puppetId: name.split('_')[0], folder: `${ROOT}/${name}` }));
}

export function isShownBy({ thumbnailPath }: PuppetSummary, { folder }: PictureSet): boolean {
  return thumbnailPath === `${folder}/thumbnail.png`;
}

/** A part's PNG lies beside the thumbnail, so one write of the summary switches the whole set. */
export function partImagePath(summary: PuppetSummary, kind: PartKind): string | null {
  if (summary.stage !== 'complete' || !summary.thumbnailPath) return null;
  return summary.thumbnailPath.replace(/thumbnail\.png$/, `${kind}.png`);
}

/** Writes a new set, and returns the path of its thumbnail. */
export async function writePictures(
  files: FileStore,
  puppetId: string,
  setId: string,
  pictures: Partial<PuppetPictures>,
): Promise<string | null> {
  const folder = `${ROOT}/${puppetId}_${setId}`;
  for (const [name, bytes] of Object.entries(pictures)) {
    await files.write(`${folder}/${name}.png`, bytes);
  }
  return pictures.thumbnail ? `${folder}/thumbnail.png` : null;
}

/** The pictures that a puppet has now: all eight when complete, and at most a thumbnail before. */
export async function readPictures(
  files: FileStore,
  summary: PuppetSummary,
): Promise<Partial<PuppetPictures>> {
  const pictures: Partial<PuppetPictures> = {};
  if (summary.thumbnailPath) pictures.thumbnail = await files.read(summary.thumbnailPath);
  for (const kind of PART_KINDS) {
    const path = partImagePath(summary, kind);
    if (path) pictures[kind] = await files.read(path);
  }
  return pictures;
}
