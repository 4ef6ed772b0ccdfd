import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { remainingHide } from '@/domain/puppet/hide';
import {
  findTemplate,
  TEMPLATES,
  traditionalFigure,
  traditionalPart,
} from '@/domain/puppet/templates';
import { disposing } from '@/drawing/disposing';
import { renderImage } from '@/drawing/renderImage';
import { PART_KINDS } from '@/types/puppet';
import sharp from 'sharp';
import { z } from 'zod';
import { appPictures } from './appPictures';
import { lessonPictures } from './lessonPictures';
import { onCloth, padded, type Picture } from './picture';
import { piece, scene } from './subjects';
import { templateIndex, templatePictures } from './templatePictures';

const PROOF = { file: '.cache/proof.png', size: { width: 1300, height: 1500 } };

/** Painted larger and then reduced, fine lattices stay crisp. */
const OVERSAMPLING = 2;

function render({ size, paint }: Picture, density: number): ReturnType<typeof sharp> {
  const frame = { x: 0, y: 0, width: size.width * density, height: size.height * density };
  return disposing((temporary) => {
    const image = temporary(renderImage(frame, (canvas) => paint(canvas, frame)));
    return sharp(image.encodeToBytes()).resize(size);
  });
}

async function writePicture(picture: Picture): Promise<void> {
  const image = render(picture, OVERSAMPLING);
  // The App Store refuses an icon that has an alpha channel.
  if ((await image.stats()).isOpaque) image.removeAlpha();
  const packed = picture.file.endsWith('.png')
    ? image.png({ palette: true })
    : image.webp({ quality: 80, smartSubsample: true });
  await mkdir(dirname(picture.file), { recursive: true });
  const { size } = await packed.toFile(picture.file);
  console.log(`${picture.file} ${Math.round(size / 1000)} KB`);
}

export async function writeAllPictures(): Promise<void> {
  const pictures = [...templatePictures(), ...appPictures(), ...lessonPictures()];
  for (const picture of pictures) await writePicture(picture);
  await writeFile('assets/templates/index.ts', templateIndex());
}

export async function writeProof(templateId: string, partKind?: string): Promise<void> {
  const template = findTemplate(templateId);
  if (!template) throw new Error(`Name one of: ${TEMPLATES.map(({ id }) => id).join(', ')}`);
  const parts = traditionalFigure(template);
  const subject = partKind
    ? piece(traditionalPart(template, z.enum(PART_KINDS).parse(partKind)))
    : scene({ parts });

  await mkdir(dirname(PROOF.file), { recursive: true });
  await render({ ...PROOF, paint: onCloth(padded(0.03, subject)) }, 1).toFile(PROOF.file);
  const openings = parts.flatMap((part) => remainingHide(part).slice(1)).length;
  const kilobytes = Math.round(JSON.stringify(parts).length / 1000);
  console.log(
    `${PROOF.file}: the ${template.id} has ${openings} openings and takes ${kilobytes} KB`,
  );
}
