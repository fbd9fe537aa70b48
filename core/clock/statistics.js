export const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

export function getMedian(values) {
  const sorted = new Float64Array(values).sort();
  return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
}
