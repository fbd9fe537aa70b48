import { normalizeName } from '@roomchoir/core';

/** The form in which typed names are compared: without regard to letter case or spacing. */
export const foldName = (text) => normalizeName(text).toLowerCase();

export const isSameName = (firstText, secondText) => foldName(firstText) === foldName(secondText);
