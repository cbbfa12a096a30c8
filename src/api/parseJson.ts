import type { ZodType } from 'zod';

/** Returns undefined if `text` is not JSON or fails `schema`. */
export function parseJson<Value>(text: string, schema: ZodType<Value>): Value | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
