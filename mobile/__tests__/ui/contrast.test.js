import Color from 'color';

import { PALETTES } from '../../src/theme';

/** WCAG 1.4.3, level AA. */
const MIN_TEXT_CONTRAST = 4.5;

/** Composites translucent colours, bottom first. */
const flattenLayers = (layers) =>
  layers.map((layer) => Color(layer)).reduce((below, above) => below.mix(above.alpha(1), above.alpha()));

const findLowContrast = (stacks) =>
  stacks.filter((stack) => flattenLayers(stack).contrast(flattenLayers(stack.slice(0, -1))) < MIN_TEXT_CONTRAST);

describe.each(Object.entries(PALETTES))('the %s theme', (_, colors) => {
  const plainBackgrounds = [colors.page, colors.pageGlow, colors.surface, colors.tabBar];
  const backgrounds = plainBackgrounds.flatMap((background) => [[background], [background, colors.card]]);

  test('has readable text on every background', () => {
    const textColors = [colors.text, colors.textSecondary, ...Object.values(colors.inks)];
    const stacks = backgrounds.flatMap((layers) => textColors.map((textColor) => [...layers, textColor]));

    expect(findLowContrast(stacks)).toEqual([]);
  });

  test("has a readable ink on each tone's tint", () => {
    const stacks = backgrounds.flatMap((layers) =>
      Object.keys(colors.inks).map((tone) => [...layers, colors.tints[tone], colors.inks[tone]]),
    );

    expect(findLowContrast(stacks)).toEqual([]);
  });

  test('has readable labels on filled controls', () => {
    const stacks = [...colors.buttonGradient, colors.selected].map((fill) => [fill, colors.onButton]);

    expect(findLowContrast(stacks)).toEqual([]);
  });
});
