/** Maps a value, such as a bar index or a price, to points: `value × scale + offset`. */
export type Projection = { scale: number; offset: number };

export type PlaneProjection = { x: Projection; y: Projection };

export type PlaneTransform = [
  { translateX: number },
  { translateY: number },
  { scaleX: number },
  { scaleY: number },
];

export function projectValue({ scale, offset }: Projection, value: number): number {
  'worklet';
  return value * scale + offset;
}

export function unprojectPoint({ scale, offset }: Projection, point: number): number {
  'worklet';
  return (point - offset) / scale;
}

/** Returns the projection from the points of `source` to the points of `target`. */
export function getReprojection(source: Projection, target: Projection): Projection {
  'worklet';
  const scale = target.scale / source.scale;
  return { scale, offset: target.offset - source.offset * scale };
}

/** Returns the view transform, about the top left corner, that moves a drawing from `source` to `target`. */
export function getPlaneTransform(
  source: PlaneProjection,
  target: PlaneProjection,
): PlaneTransform {
  'worklet';
  const x = getReprojection(source.x, target.x);
  const y = getReprojection(source.y, target.y);
  return [
    { translateX: x.offset },
    { translateY: y.offset },
    { scaleX: x.scale },
    { scaleY: y.scale },
  ];
}
