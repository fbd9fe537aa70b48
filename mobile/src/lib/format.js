const UNKNOWN_FIGURE = '–';

export const formatSignedNumber = (value) => (value > 0 ? `+${value}` : String(value).replace('-', '−'));

export const formatMs = (t, ms) =>
  Number.isFinite(ms) ? t('common:units.ms', { value: Math.round(ms) }) : UNKNOWN_FIGURE;

export const formatSignedMs = (t, ms) => t('common:units.ms', { value: formatSignedNumber(Math.round(ms)) });

/** Rounds up to the tenth of a millisecond that is shown, so that the figure never understates the error. */
export const roundSyncErrorUs = (errorUs) =>
  Number.isFinite(errorUs) ? Math.ceil(Math.abs(errorUs) / 100) * 100 : null;

export function formatSyncError(t, errorUs) {
  const roundedUs = roundSyncErrorUs(errorUs);
  return roundedUs === null ? UNKNOWN_FIGURE : t('common:units.decimalMs', { value: roundedUs / 1000 });
}

/** A Bluetooth output has a name of its own; the other kinds are named in the user's language. */
export const formatRouteName = (t, route) =>
  route.kind === 'bluetooth' && route.label ? route.label : t(`common:route.${route.kind}`);
