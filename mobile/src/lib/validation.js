import { nameSchema, parseTypedInteger } from '@roomchoir/core';
import { z } from 'zod';

/** Wraps one of the device's integer schemas so that it accepts the text of a field. */
export const createTypedIntegerSchema = (schema) => z.string().transform(parseTypedInteger).pipe(schema);

export const blankTextSchema = z
  .string()
  .trim()
  .length(0)
  .transform(() => null);

export const nameFormSchema = z.object({ name: nameSchema });
export const optionalNameFormSchema = z.object({ name: z.union([nameSchema, blankTextSchema]) });
