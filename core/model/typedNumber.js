const TYPED_NUMBER_PATTERN = /^([+-]?(?:\d+\.?\d*|\.\d+))(?:ms|%|db|min)?$/;

/**
 * Parses a number as people type it ("+35 ms", "−12,5", " 40 % ") and rounds it to an integer.
 * Returns NaN for any other text, which every schema rejects.
 */
export function parseTypedInteger(text) {
  const compactText = text.normalize('NFKC').toLowerCase().replace(/\s/g, '').replace(/[−–—]/, '-').replace(',', '.');
  const match = TYPED_NUMBER_PATTERN.exec(compactText);
  if (!match) return NaN;
  const value = Number(match[1]);
  // Adding 0 turns -0 into 0.
  return Math.sign(value) * Math.round(Math.abs(value)) + 0;
}
