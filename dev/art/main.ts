// npm run art                    renders every bundled picture
// npm run art -- warrior [head]  renders one template, or one part, large, to .cache/proof.png
import { loadSkia } from '../node/loadSkia';

async function main([templateId, partKind]: string[]): Promise<void> {
  await loadSkia();
  const { writeAllPictures, writeProof } = await import('./writePictures');
  await (templateId ? writeProof(templateId, partKind) : writeAllPictures());
}

main(process.argv.slice(2));
