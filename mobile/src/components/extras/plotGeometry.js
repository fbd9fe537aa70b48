export const HISTORY_SECONDS = 120;

/** The smallest of 1, 2 and 5 times a power of ten that holds `value`. */
export function roundUpScale(value) {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return [1, 2, 5, 10].map((factor) => factor * magnitude).find((scale) => scale >= value);
}

function splitAtGaps(points) {
  const segments = [[]];
  for (const point of points) {
    if (point.value === null) segments.push([]);
    else segments[segments.length - 1].push(point);
  }
  return segments.filter((segment) => segment.length > 0);
}

/** SVG paths for `[{ ageSeconds, value }]`, with now at the right edge and 0 at `height`. A null value leaves a gap. */
export function buildPlotPaths(points, { width, height, maxValue }) {
  const toX = ({ ageSeconds }) => (width * (1 - ageSeconds / HISTORY_SECONDS)).toFixed(1);
  const toY = ({ value }) => (height * (1 - value / maxValue)).toFixed(1);
  const segments = splitAtGaps(points);
  const lines = segments.map((segment) => `M${segment.map((point) => `${toX(point)} ${toY(point)}`).join('L')}`);
  const areas = segments.map((segment, index) => `${lines[index]}V${height}H${toX(segment[0])}Z`);
  return { linePath: lines.join(''), areaPath: areas.join('') };
}
