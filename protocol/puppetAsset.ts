import { Gunzip, gzipSync, strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';
import { figureSchema } from '@/domain/puppet/schema';
import type { PartArt } from '@/types/puppet';
import { MAX_ASSET_BYTES } from './limits';

/** Gzip can swell a thousandfold, so it is unpacked in steps that cannot overshoot by much. */
const UNPACK_STEP_BYTES = 4_096;
/** Vectors are ASCII, which converts fastest as Latin-1. */
const AS_LATIN_1 = true;

const assetSchema = z.object({ parts: figureSchema });

/** Gzipped JSON of a figure's vectors. The schema drops ids and file paths. */
export function packPuppet(parts: PartArt[]): Uint8Array {
  const text = JSON.stringify(assetSchema.parse({ parts }));
  return gzipSync(strToU8(text, AS_LATIN_1), { level: 1, mtime: 0 });
}

/** Throws unless the bytes hold a whole figure that is safe to draw. */
export function unpackPuppet(bytes: Uint8Array): PartArt[] {
  let text = '';
  const unpacker = new Gunzip((chunk) => (text += strFromU8(chunk, AS_LATIN_1)));
  for (let start = 0; start < bytes.length; start += UNPACK_STEP_BYTES) {
    const end = start + UNPACK_STEP_BYTES;
    unpacker.push(bytes.subarray(start, end), end >= bytes.length);
    if (text.length > MAX_ASSET_BYTES) throw new Error('This puppet is too large.');
  }
  return assetSchema.parse(JSON.parse(text)).parts;
}
