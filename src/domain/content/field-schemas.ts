import { z } from 'zod';

export const textSchema = z.string().trim().min(1);

/** `YYYY-MM-DD`, independent of the time zone. */
export const dateSchema = z.iso.date();

/** A date, or an ISO timestamp truncated to its date as written. */
export const dateOrTimestampSchema = z.preprocess(
  (value) => (typeof value === 'string' ? value.replace(/[T ]\d{2}:\d{2}[\d:.Z+-]*$/, '') : value),
  dateSchema,
);

export const webUrlSchema = z.url({ protocol: /^https?$/ });

/** A path on the feed's own host, such as `./files/guide.pdf`. */
export const relativeUrlSchema = textSchema.regex(/^\.?\/(?![/\\])/);

export function isBlank(value: unknown): boolean {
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

/** Like `makeOptional`, but an invalid value is also `undefined`, so its parent stays valid. */
export function makeLenient<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodOptional<z.ZodType<z.output<Schema> | undefined>> {
  return schema.optional().catch(undefined).optional();
}

/** An array without the elements that fail `schema`. */
export function makeFilteredArray<Element>(schema: z.ZodType<Element>): z.ZodType<Element[]> {
  return z.array(z.unknown()).transform((elements) =>
    elements.flatMap((element) => {
      const result = schema.safeParse(element);
      return result.success ? [result.data] : [];
    }),
  );
}

/** A translated array. With no valid element it is `undefined`, so the base array applies. */
export function makeTranslatedArray<Element>(
  schema: z.ZodType<Element>,
): z.ZodOptional<z.ZodType<Element[] | undefined>> {
  return makeLenient(makeFilteredArray(schema).refine((elements) => elements.length > 0));
}

/** `translations.fr`, which overrides the fields of an item that `shape` names. */
export function makeTranslations<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodOptional<z.ZodType<{ fr?: z.output<z.ZodObject<Shape>> } | undefined>> {
  return makeLenient(z.object({ fr: makeLenient(z.object(shape)) }));
}
