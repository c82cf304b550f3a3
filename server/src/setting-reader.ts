import * as z from 'zod';

/** The message is one line that names the setting. It never includes the value, which may be a secret. */
export class InvalidSettingError extends Error {}

export type Environment = Readonly<Record<string, string | undefined>>;

/** Parses the environment variable `name`. The schema's error message must complete the sentence "`name` …". */
export type ReadSetting = <T>(name: string, schema: z.ZodType<T>) => T;

/** Values are trimmed, and a blank value counts as unset. */
export function createSettingReader(env: Environment): ReadSetting {
  return (name, schema) => {
    const result = schema.safeParse(env[name]?.trim() || undefined);
    if (!result.success) throw new InvalidSettingError(`${name} ${result.error.issues[0]!.message}.`);
    return result.data;
  };
}

export function createIntegerSchema(min: number, max = 1e12) {
  return z.coerce.number(`must be a whole number from ${min} to ${max}`).int().min(min).max(max);
}

export const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });
