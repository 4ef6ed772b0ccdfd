export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Box = Point & Size;

/** A closed polygon. The last point joins the first. */
export type Ring = Point[];

/** An area under the non-zero rule: a hole winds against the ring around it. */
export type Shape = Ring[];
