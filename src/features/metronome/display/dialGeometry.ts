export interface Point {
  x: number;
  y: number;
}

/** The ring and the dial are drawn in one square of this size, centred on the origin. */
export const DIAL_CANVAS_SIZE = 324;
export const DIAL_VIEW_BOX = `${-DIAL_CANVAS_SIZE / 2} ${-DIAL_CANVAS_SIZE / 2} ${DIAL_CANVAS_SIZE} ${DIAL_CANVAS_SIZE}`;

/** One tick of the dial is 1 BPM, and a full turn is 60. */
export const DEGREES_PER_BPM = 6;

/** Near the centre a small movement is a large angle, so a drag there is ignored. */
const DEAD_ZONE_RATIO = 0.12;

/** Angles run clockwise from the top. */
export function getPointOnCircle(radius: number, angleDeg: number): Point {
  const angleRad = (angleDeg * Math.PI) / 180;
  return { x: radius * Math.sin(angleRad), y: -radius * Math.cos(angleRad) };
}

/** Converts a movement over a dial of `diameter` to BPM. Clockwise is faster. */
export function getDialBpmChange(diameter: number, from: Point, to: Point): number {
  const start = { x: from.x - diameter / 2, y: from.y - diameter / 2 };
  const end = { x: to.x - diameter / 2, y: to.y - diameter / 2 };
  const distanceFromCenter = Math.min(Math.hypot(start.x, start.y), Math.hypot(end.x, end.y));
  if (distanceFromCenter < diameter * DEAD_ZONE_RATIO) return 0;

  const crossProduct = start.x * end.y - start.y * end.x;
  const dotProduct = start.x * end.x + start.y * end.y;
  const rotationDeg = (Math.atan2(crossProduct, dotProduct) * 180) / Math.PI;
  return rotationDeg / DEGREES_PER_BPM;
}

function formatPoint(radius: number, angleDeg: number): string {
  const { x, y } = getPointOnCircle(radius, angleDeg);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

export function buildArcPath(radius: number, startDeg: number, endDeg: number): string {
  const largeArcFlag = endDeg - startDeg > 180 ? 1 : 0;
  return `M${formatPoint(radius, startDeg)}A${radius} ${radius} 0 ${largeArcFlag} 1 ${formatPoint(radius, endDeg)}`;
}

export function buildTicksPath(
  tickCount: number,
  innerRadius: number,
  outerRadius: number,
): string {
  return Array.from({ length: tickCount }, (_, index) => {
    const angleDeg = (index * 360) / tickCount;
    return `M${formatPoint(innerRadius, angleDeg)}L${formatPoint(outerRadius, angleDeg)}`;
  }).join('');
}
