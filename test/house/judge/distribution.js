import { createHistogram } from 'node:perf_hooks';

/** Percentiles of non-negative values in constant memory, to three digits or `resolution`. They are NaN when empty. */
export function createDistribution(resolution) {
  const histogram = createHistogram();

  function getSummary(convertValue = (value) => value) {
    const getPercentile = (percentile) =>
      histogram.count === 0 ? NaN : convertValue(histogram.percentile(percentile) * resolution);
    return { p50: getPercentile(50), p95: getPercentile(95), p99: getPercentile(99), max: getPercentile(100) };
  }

  return { addValue: (value) => histogram.record(Math.max(1, Math.round(value / resolution))), getSummary };
}
