import { and, eq } from "drizzle-orm";

import type { Executor, Transaction } from "./database";
import { keyValues, type ValueScope } from "./schema";

export interface ValueAddress {
  scope: ValueScope;
  key: string;
}

export const ACCOUNT_VALUE: ValueAddress = { scope: "account", key: "account" };
export const CURSOR_VALUE: ValueAddress = { scope: "account", key: "syncCursor" };
export const HAS_PULLED_VALUE: ValueAddress = { scope: "account", key: "hasPulled" };
export const CAPABILITIES_VALUE: ValueAddress = { scope: "device", key: "capabilities" };

export async function readValue<Value>(
  sql: Executor,
  { scope, key }: ValueAddress,
): Promise<Value | null> {
  const [row] = await sql
    .select()
    .from(keyValues)
    .where(and(eq(keyValues.scope, scope), eq(keyValues.key, key)));
  return row ? (JSON.parse(row.valueJson) as Value) : null;
}

export async function writeValue(
  { sql, changes }: Transaction,
  address: ValueAddress,
  value: unknown,
): Promise<void> {
  const valueJson = JSON.stringify(value ?? null);
  if (valueJson === JSON.stringify(await readValue(sql, address))) return;
  await sql
    .insert(keyValues)
    .values({ ...address, valueJson })
    .onConflictDoUpdate({ target: [keyValues.scope, keyValues.key], set: { valueJson } });
  changes.values.push({ ...address, value: value ?? null });
}
