import { eq } from "drizzle-orm";

import { isRetryableError } from "@/libs/api/errors";
import type { Account } from "@/libs/api/generated";
import type { FileStore } from "@/libs/services/file-store";
import type { SecureStore } from "@/libs/services/secure-store";

import type { Database } from "./database";
import { ACCOUNT_VALUE, readValue, writeValue } from "./key-values";
import { keyValues, outbox, records } from "./schema";

const TOKEN_KEY = "session-token";
const UNREVOKED_TOKENS_KEY = "unrevoked-session-tokens";

export interface SessionState {
  token: string | null;
  /** The server refused the last session. Its data and unsent edits wait for the same account. */
  isExpired: boolean;
}

interface SessionOptions {
  database: Database;
  secureStore: SecureStore;
  fileStore: FileStore;
  revokeToken: (token: string) => Promise<unknown>;
  /** Must stop the previous session's sync before it returns. */
  onStateChange: (state: SessionState) => void;
  onWipe: () => Promise<void>;
}

export function createSession(options: SessionOptions) {
  const { database, secureStore, fileStore, revokeToken, onStateChange, onWipe } = options;

  const readAccount = () => database.runQuery((sql) => readValue<Account>(sql, ACCOUNT_VALUE));

  async function wipeLocalData(): Promise<void> {
    await database.runTransaction(async ({ sql }) => {
      await sql.delete(records);
      await sql.delete(outbox);
      await sql.delete(keyValues).where(eq(keyValues.scope, "account"));
    });
    await Promise.all([fileStore.removeAllFiles(), onWipe()]);
  }

  async function listUnrevokedTokens(): Promise<string[]> {
    return JSON.parse((await secureStore.getItem(UNREVOKED_TOKENS_KEY)) ?? "[]") as string[];
  }

  async function saveUnrevokedTokens(tokens: string[]): Promise<void> {
    if (tokens.length === 0) return secureStore.removeItem(UNREVOKED_TOKENS_KEY);
    return secureStore.setItem(UNREVOKED_TOKENS_KEY, JSON.stringify(tokens));
  }

  /** Completes each sign-out that the server has not yet confirmed. */
  async function revokeSignedOutTokens(): Promise<void> {
    for (const token of await listUnrevokedTokens()) {
      try {
        await revokeToken(token);
      } catch (error) {
        if (isRetryableError(error)) return;
      }
      await saveUnrevokedTokens((await listUnrevokedTokens()).filter((other) => other !== token));
    }
  }

  async function retireToken(): Promise<void> {
    const token = await secureStore.getItem(TOKEN_KEY);
    if (token === null) return;
    await saveUnrevokedTokens([...(await listUnrevokedTokens()), token]);
    await secureStore.removeItem(TOKEN_KEY);
  }

  return {
    revokeSignedOutTokens,

    /** Makes no request, so the app opens offline. */
    async restoreSession(): Promise<void> {
      const account = await readAccount();
      // The iOS keychain outlives a reinstall, and the database does not.
      if (!account) await retireToken();
      const token = await secureStore.getItem(TOKEN_KEY);
      onStateChange({ token, isExpired: token === null && account !== null });
    },

    async startSession({ token, account }: { token: string; account: Account }): Promise<void> {
      if ((await readAccount())?.id !== account.id) {
        onStateChange({ token: null, isExpired: false });
        await wipeLocalData();
      }
      await database.runTransaction((transaction) =>
        writeValue(transaction, ACCOUNT_VALUE, account),
      );
      await secureStore.setItem(TOKEN_KEY, token);
      onStateChange({ token, isExpired: false });
    },

    async expireSession(): Promise<void> {
      onStateChange({ token: null, isExpired: true });
      await secureStore.removeItem(TOKEN_KEY);
    },

    /** Does not wait for the server: offline, the token is revoked at the next connection. */
    async signOut(): Promise<void> {
      await retireToken();
      onStateChange({ token: null, isExpired: false });
      await wipeLocalData();
      void revokeSignedOutTokens();
    },
  };
}
