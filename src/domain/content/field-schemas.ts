import { z } from 'zod';

export const textSchema = z.string().trim().min(1);

/** `YYYY-MM-DD`, independent of the time zone. */
export const dateSchema = z.iso.date();

export const webUrlSchema = z.url({ protocol: /^https?$/ });

/** A path on the feed's own host, such as `./files/guide.pdf`. */
export const relativeUrlSchema = textSchema.regex(/^\.?\/(?![/\\])/);

function isBlank(value: unknown): boolean {
  return value === null || (typeof value === 'string' && value.trim() === '');
}

/** Treats a missing key, `null` and blank text alike, as `undefined`. */
export function makeOptional<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodOptional<z.ZodType<z.output<Schema> | undefined>> {
  return z
    .preprocess((value) => (isBlank(value) ? undefined : value), schema.optional())
    .optional();
}

/** Treats a missing key and `null` as an empty array. */
export function makeOptionalArray<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodType<z.output<Schema>[]>> {
  return z.preprocess((value) => value ?? [], z.array(schema)).default([]);
}

/** `translations.fr`, which overrides the fields of an item that `shape` names. */
export function makeTranslations<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodOptional<z.ZodType<{ fr?: z.output<z.ZodObject<Shape>> } | undefined>> {
  return makeOptional(z.object({ fr: makeOptional(z.object(shape)) }));
}
