import { TEMPLATES, traditionalFigure } from '@/domain/puppet/templates';
import { onCloth, padded, type Picture } from './picture';
import { scene } from './subjects';

const CARD_SIZE = { width: 600, height: 800 };
const LINE_UP_PITCH_UNITS = 6900;

export function templatePictures(): Picture[] {
  const figures = TEMPLATES.map(traditionalFigure);
  const cards = TEMPLATES.map(({ id }, index) => ({
    file: `assets/templates/${id}.webp`,
    size: CARD_SIZE,
    paint: onCloth(padded(0.04, scene({ parts: figures[index] }))),
  }));
  const lineUp = figures.map((parts, index) => ({ parts, x: index * LINE_UP_PITCH_UNITS }));
  return [
    ...cards,
    {
      file: 'docs/images/templates.png',
      size: { width: 2200, height: 720 },
      paint: onCloth(padded(0.05, scene(...lineUp))),
    },
  ];
}

/** Metro bundles only the pictures that a module names, so this writes one that names them all. */
export function templateIndex(): string {
  const ids = TEMPLATES.map(({ id }) => id).sort();
  return [
    '// Written by `npm run art`.',
    ...ids.map((id) => `import ${id} from './${id}.webp';`),
    '',
    'export const TEMPLATE_PICTURES: Record<string, number> = {',
    ...ids.map((id) => `  ${id},`),
    '};\n',
  ].join('\n');
}
