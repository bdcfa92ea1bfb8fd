export type Point = { x: number; y: number };

export type Size = { width: number; height: number };

/** A rectangle from the top left, in fractions of the page unless a field says otherwise. */
export type Box = { x: number; y: number; w: number; h: number };

/** Top-left, top-right, bottom-right and bottom-left corners, in fractions of the image. */
export type Quad = [Point, Point, Point, Point];

/** Clockwise degrees. */
export type Rotation = 0 | 90 | 180 | 270;
