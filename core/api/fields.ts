import { z } from 'zod';

export const idSchema = z.guid();
export const idParamsSchema = z.object({ id: idSchema });

/** An ISO 8601 time in a reply. */
export const timestampSchema = z.string().meta({ format: 'date-time' });

/** An ISO 8601 time in a request. */
export const instantSchema = z.iso
  .datetime({ offset: true, error: 'Choose a date and time' })
  .refine(
    text => text >= '1970' && text < '3000',
    'Choose a year from 1970 to 2999',
  );

export const latitudeSchema = z
  .number('Enter a latitude from -90 to 90')
  .min(-90)
  .max(90);
export const longitudeSchema = z
  .number('Enter a longitude from -180 to 180')
  .min(-180)
  .max(180);

export interface Position {
  lat: number;
  lon: number;
}

/** One line that a person typed or pasted, with its white space tidied. It may be empty. */
export function line(
  maxLength: number,
  whenMissing = 'Enter some text',
): z.ZodString {
  return z
    .string(whenMissing)
    .overwrite(text => text.normalize('NFC').replace(/\s+/g, ' ').trim())
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine(
      text => !/[\p{Cc}\p{Cs}]/u.test(text),
      'Remove the hidden characters',
    );
}

export function requiredLine(
  maxLength: number,
  whenMissing: string,
): z.ZodString {
  return line(maxLength, whenMissing).min(1, whenMissing);
}

/** Any usual spelling. The server reads it in `phoneRegion` and stores it as E.164. */
export const phoneSchema = requiredLine(40, 'Enter a phone number');
export const phoneRegionSchema = line(3).toUpperCase().optional();

export const pageQuerySchema = z.object({
  limit: z.coerce
    .number('Ask for 1 to 100 items')
    .int()
    .min(1)
    .max(100)
    .default(20),
  cursor: line(1000).optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface List<Item> {
  items: Item[];
}

export interface Page<Item> extends List<Item> {
  nextCursor: string | null;
}

export function listOf<Item>(
  item: z.ZodType<Item, Item>,
): z.ZodType<List<Item>, List<Item>> {
  return z.object({ items: z.array(item) });
}

export function pageOf<Item>(
  item: z.ZodType<Item, Item>,
): z.ZodType<Page<Item>, Page<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
