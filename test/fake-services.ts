import initSqlJs, { type SqlValue } from "sql.js";

import type { Services } from "@/libs/services";
import { unavailableBilling } from "@/libs/services/billing";
import type { OpenDatabase, SqlConnection } from "@/libs/services/database";
import type { FileStore } from "@/libs/services/file-store";
import type { Notifications } from "@/libs/services/notifications";
import type { SecureStore } from "@/libs/services/secure-store";

import { fakeControls } from "./fake-controls";

async function openInMemoryDatabase(): Promise<SqlConnection> {
  const database = new (await initSqlJs()).Database();
  return {
    executeSql: async (sql, params) => database.exec(sql, params as SqlValue[])[0]?.values ?? [],
  };
}

/** Every call returns the same database, as a relaunch of the app does. */
function createDatabaseOpener(): OpenDatabase {
  let connection: Promise<SqlConnection> | undefined;
  return () => (connection ??= openInMemoryDatabase());
}

function createSecureStore(): SecureStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

function createFileStore(): FileStore {
  const storedIds = new Set<string>();
  return {
    importFile: jest.fn(async (id) => void storedIds.add(id)),
    downloadFile: jest.fn(async (id) => void storedIds.add(id)),
    hasFile: async (id) => storedIds.has(id),
    listFileIds: async () => [...storedIds],
    getFileUri: async (id) => (storedIds.has(id) ? `file:///attachments/${id}` : null),
    removeFile: async (id) => void storedIds.delete(id),
    removeAllFiles: async () => storedIds.clear(),
    appendToFormData: async (formData, fieldName, file) => formData.append(fieldName, file.id),
    shareFile: jest.fn(async () => {}),
    shareTextFile: jest.fn(async () => {}),
  };
}

export function createFakeNotifications(overrides: Partial<Notifications> = {}): Notifications {
  const scheduledIds = new Set<string>();
  return {
    getPermission: jest.fn(async () => "granted"),
    requestPermission: jest.fn(async () => "granted"),
    getPushId: jest.fn(async () => null),
    scheduleNotification: jest.fn(async ({ id }) => void scheduledIds.add(id)),
    cancelNotification: jest.fn(async (id) => void scheduledIds.delete(id)),
    listScheduledIds: async () => [...scheduledIds],
    showOngoingNotification: jest.fn(async () => {}),
    dismissNotification: jest.fn(async () => {}),
    clearNotifications: jest.fn(async () => scheduledIds.clear()),
    addTapListener: jest.fn(() => () => {}),
    ...overrides,
  };
}

/** In-memory services. By default dialogs are confirmed and the file picker is cancelled. */
export function createFakeServices(overrides: Partial<Services> = {}): Services {
  return {
    apiUrl: "https://api.waylark.test",
    billing: unavailableBilling,
    brightness: { maximizeBrightness: jest.fn(async () => async () => {}) },
    controls: fakeControls,
    crashReporter: { reportError: jest.fn() },
    dialogs: { confirm: jest.fn(async () => true) },
    filePicker: { pickFile: jest.fn(async () => ({ status: "cancelled" })) },
    fileStore: createFileStore(),
    identity: { providers: [], requestCredential: jest.fn(async () => null) },
    legalUrls: {},
    liveActivity: {
      showActivity: jest.fn(async () => {}),
      endActivity: jest.fn(async () => {}),
      addTokenListener: jest.fn(() => () => {}),
    },
    notifications: createFakeNotifications(),
    openDatabase: createDatabaseOpener(),
    secureStore: createSecureStore(),
    systemAppearance: { applyPreference: jest.fn() },
    ...overrides,
  };
}
