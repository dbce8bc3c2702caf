import type { z } from 'zod';

/** Throws an error that names every missing, empty or invalid setting, and holds no value. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  values: Record<string, string | undefined>,
): z.output<Schema> {
  const givenValues = Object.fromEntries(Object.entries(values).filter(([, value]) => value));
  const result = schema.safeParse(givenValues);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in givenValues ? `${name} is invalid (${message})` : `${name} is missing`;
  });
  throw new Error(`Cannot start: ${problems.join(', ')}`);
}
