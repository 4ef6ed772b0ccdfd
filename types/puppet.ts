export const PART_KINDS = [
  'head',
  'torso',
  'upperArmL',
  'upperArmR',
  'forearmL',
  'forearmR',
  'legs',
] as const;
export type PartKind = (typeof PART_KINDS)[number];

export const PUPPET_STAGES = ['pattern', 'carving', 'colouring', 'complete'] as const;
export type PuppetStage = (typeof PUPPET_STAGES)[number];

/** A stage at which the puppet is still being worked on. */
export type MakingStep = Exclude<PuppetStage, 'complete'>;

export interface Fill {
  path: string;
  color: string;
}

/**
 * All that is needed to draw a part. Paths and pivots are in figure space
 * (see `domain/puppet/skeleton.ts`), so a pivot is the same point on the part and on its parent.
 */
export interface PartArt {
  kind: PartKind;
  /** Empty until the part has been drawn. */
  outlinePath: string;
  cutPaths: string[];
  /** In the order they were laid on. A later dye replaces an earlier one where they meet. */
  fills: Fill[];
  pivotX: number;
  pivotY: number;
  parentKind: PartKind | null;
}

export interface PuppetPart extends PartArt {
  id: string;
  puppetId: string;
  /** The part's PNG, for as long as the puppet is complete. */
  imagePath: string | null;
}

/** A puppet without its geometry: what lists need. */
export interface PuppetSummary {
  id: string;
  name: string;
  templateId: string | null;
  stage: PuppetStage;
  thumbnailPath: string | null;
  createdAt: string;
  updatedAt: string;
}

export interface Puppet extends PuppetSummary {
  parts: PuppetPart[];
}

/** The PNGs that Finish makes. */
export type PuppetPictures = Record<PartKind | 'thumbnail', Uint8Array>;
