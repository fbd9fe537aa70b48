const UNKNOWN_FIGURE = '–';

export const formatSignedNumber = (value) => (value > 0 ? `+${value}` : String(value).replace('-', '−'));

export const formatMs = (t, ms) =>
  Number.isFinite(ms) ? t('common:units.ms', { value: Math.round(ms) }) : UNKNOWN_FIGURE;

export const formatSignedMs = (t, ms) => t('common:units.ms', { value: formatSignedNumber(Math.round(ms)) });

/** Rounds up to a tenth of a millisecond, so that the figure never understates the error. */
export function formatSyncError(t, errorUs) {
  if (!Number.isFinite(errorUs)) return UNKNOWN_FIGURE;
  return t('common:units.decimalMs', { value: Math.ceil(Math.abs(errorUs) / 100) / 10 });
}

/** A Bluetooth output has a name of its own; the other kinds are named in the user's language. */
export const formatRouteName = (t, route) =>
  route.kind === 'bluetooth' && route.label ? route.label : t(`common:route.${route.kind}`);
