import { zipSync } from 'fflate';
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

function besideThumbnail({ thumbnailPath }: PuppetSummary, name: string): string {
  if (!thumbnailPath) throw new Error('This puppet has no pictures yet.');
  return thumbnailPath.replace(/thumbnail\.png$/, name);
}

/** A part's PNG lies beside the thumbnail, so one write of the summary switches the whole set. */
export function partImagePath(summary: PuppetSummary, kind: PartKind): string | null {
  if (summary.stage !== 'complete' || !summary.thumbnailPath) return null;
  return besideThumbnail(summary, `${kind}.png`);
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

// Another app may read a shared file long after the share sheet closes. So it is kept with the
// puppet's set of pictures, and goes when they do.

export async function writePoster(
  files: FileStore,
  summary: PuppetSummary,
  png: Uint8Array,
): Promise<string> {
  const path = besideThumbnail(summary, 'lamphide-puppet.png');
  await files.write(path, png);
  return path;
}

export async function writePartsArchive(files: FileStore, summary: PuppetSummary): Promise<string> {
  const pngs: Record<string, Uint8Array> = {};
  for (const kind of PART_KINDS)
    pngs[`${kind}.png`] = await files.read(besideThumbnail(summary, `${kind}.png`));
  const path = besideThumbnail(summary, 'lamphide-parts.zip');
  await files.write(path, zipSync(pngs, { level: 0 }));
  return path;
}
