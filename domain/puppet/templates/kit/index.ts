export {
  at,
  circle,
  inset,
  join,
  lobed,
  put,
  ribbon,
  shape,
  withMirrorImage,
  without,
  type Area,
} from './areas';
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
  windows,
} from './cuts';
export { defineTemplate } from './defineTemplate';
export { blossoms, leaves, peonies } from './flowers';
export { fist, openHand, orchidHand } from './hands';
export { hips, jointWheel, medallion, roundel, standingCollar } from './joints';
export { openFace } from './openFace';
export { fromPanels, garment, type Dye, type Panel, type PartDrawing } from './panels';
export { seam } from './seam';
export { band, framed, fringe, lace, pompom, streamer, tassel } from './trimmings';
