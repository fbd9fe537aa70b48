import { useWindowDimensions } from 'react-native';

/** Material Design's "expanded" window class starts at 840; two columns of cards beside the side bar need this. */
const WIDE_MIN_WIDTH = 900;
/** Below this width, a name and a button no longer fit on one line. */
const NARROW_MAX_WIDTH = 359;
/** Narrower than any phone: only large text gets here, and decoration gives its space to words. */
const TEXT_ONLY_MAX_WIDTH = 279;

/** Large text counts as a narrower window. */
export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  const effectiveWidth = width / Math.max(1, fontScale);
  return {
    isWide: effectiveWidth >= WIDE_MIN_WIDTH,
    isNarrow: effectiveWidth <= NARROW_MAX_WIDTH,
    isTextOnly: effectiveWidth <= TEXT_ONLY_MAX_WIDTH,
  };
}
