import { eq } from 'drizzle-orm';
import type { z } from 'zod/v3';

import type { Database } from './createDatabase';
import { keyValues } from './schema';

export interface KeyValueRepository {
  /** Null when the key is absent or its value does not match `schema`. */
  getValue<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null>;
  setValue(key: string, value: NonNullable<unknown>): Promise<void>;
  deleteValue(key: string): Promise<void>;
}

export function createKeyValueRepository({ orm, runExclusive }: Database): KeyValueRepository {
  return {
    async getValue(key, schema) {
      const row = await runExclusive(() =>
        orm.select().from(keyValues).where(eq(keyValues.key, key)).get(),
      );
      return schema.safeParse(row?.value).data ?? null;
    },
    async setValue(key, value) {
      await runExclusive(() =>
        orm
          .insert(keyValues)
          .values({ key, value })
          .onConflictDoUpdate({ target: keyValues.key, set: { value } }),
      );
    },
    async deleteValue(key) {
      await runExclusive(() => orm.delete(keyValues).where(eq(keyValues.key, key)));
    },
  };
}
