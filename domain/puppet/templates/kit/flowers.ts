// Embroidery: flowers and leaves that are outlined with the knife and take dyes of their own.
import { slit } from '@/domain/puppet/motifs/blades';
import { arc, around, polar } from '@/domain/puppet/motifs/lines';
import type { Shape } from '@/types/geometry';
import { at, circle, lobed, put } from './areas';
import { rosette, slits } from './cuts';
import type { Dye, Panel } from './panels';

export type FlowerSpot = [x: number, y: number, radius: number];

/** A leaf grows from (x, y) towards a bearing. */
export type LeafSpot = [x: number, y: number, length: number, bearing: number];

const LEAF_LENGTH = 30;
const LEAF = 'M0 0 C-10 -7 -9 -20 1 -30 C8 -20 10 -7 0 0 Z';
const MIDRIB = 'M0 -4 Q-1 -14 0.5 -25';

function hearts(name: string, spots: FlowerSpot[], share: number, dye: Dye): Panel {
  const area = spots.flatMap(([x, y, radius]) => circle(at(x, y), radius * share));
  return { name, area, dye, edge: 'wash' };
}

/** Five-petalled plum flowers. They need a radius of 11 or more. */
export function blossoms(name: string, dye: Dye, spots: FlowerSpot[]): Panel[] {
  return [
    {
      name,
      area: spots.flatMap(([x, y, radius]) => lobed(at(x, y), radius, 5)),
      dye,
      edge: 'seam',
      cuts: () => spots.map(([x, y, radius]) => rosette(at(x, y), 2.2, radius * 0.6, 5)),
    },
    hearts(name, spots, 0.3, dye === 'red' ? 'yellow' : 'red'),
  ];
}

function peonyCuts([x, y, radius]: FlowerSpot): Shape[] {
  const centre = at(x, y);
  const innerPetals = around(8, (bearing) => {
    const turn = bearing + 22.5;
    const edge = arc(radius * 0.17, turn - 72, turn + 72, polar(radius * 0.48, turn, centre));
    return slit(edge, radius * 0.09);
  });
  const veins = around(8, (bearing) =>
    slit(
      [0.66, 0.72, 0.8, 0.86].map((share) => polar(radius * share, bearing, centre)),
      radius * 0.08,
    ),
  );
  return [innerPetals, veins, ...rosette(centre, radius * 0.12, radius * 0.42, 8)];
}

/** Full flowers with three rings of petals. They need a radius of 20 or more. */
export function peonies(name: string, dye: Dye, spots: FlowerSpot[]): Panel[] {
  const inner = spots.flatMap(([x, y, radius]) => lobed(at(x, y), radius * 0.65, 8, 22.5));
  return [
    {
      name,
      area: spots.flatMap(([x, y, radius]) => lobed(at(x, y), radius, 8)),
      dye,
      edge: 'seam',
      cuts: () => spots.map(peonyCuts),
    },
    { name, area: inner, dye: dye === 'yellow' ? 'red' : 'yellow', edge: 'wash' },
  ];
}

export function leaves(name: string, dye: Dye, spots: LeafSpot[]): Panel {
  const onEachLeaf = (drawn: Shape | string): Shape[] =>
    spots.map(([x, y, length, bearing]) => put(drawn, at(x, y), length / LEAF_LENGTH, bearing));
  return {
    name,
    area: onEachLeaf(LEAF).flat(),
    dye,
    edge: 'seam',
    cuts: () => [onEachLeaf(slits(MIDRIB)[0])],
  };
}
