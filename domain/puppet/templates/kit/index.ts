export { at, circle, inset, join, lobed, put, ribbon, shape, within, without } from './areas';
export {
  beads,
  border,
  lattice,
  motif,
  repeatAlong,
  rosette,
  scroll,
  slits,
  strands,
  wheel,
  windows,
} from './cuts';
export { defineTemplate } from './defineTemplate';
export { blossoms, leaves, peonies } from './flowers';
export { OPEN_HAND, ORCHID_HAND } from './hands';
export { openFace } from './openFace';
export { fromPanels } from './panels';
export type { Panel, PartDrawing } from './panels';
export { seam } from './seam';
export { band, jointWheel } from './trimmings';
