import type { AttachmentRecord, Mutation } from "@/libs/api/generated";

import { getChangedFields } from "./changed-fields";
import {
  type Collection,
  type CollectionRecord,
  type Fields,
  getRecordKey,
  type RecordTypes,
  type StoredRecord,
} from "./collections";
import type { Database, Executor, Transaction } from "./database";
import { deriveCreatedFields, deriveUpdatedFields } from "./derived-fields";
import { appendEntry } from "./outbox";
import { applyFields } from "./projection";
import { rebaseRecords } from "./rebase";
import { findRecord, listChildRecords } from "./records";
import type { NewOutboxEntry } from "./schema";

type Change = Mutation["change"];
type EditableCollection = Change["collection"];

/** The fields that the server accepts. null clears a field and undefined leaves it. */
export type RecordChanges<C extends Collection> = Extract<Change, { collection: C }>["fields"];

type NewRecordFields<C extends Collection> = RecordChanges<C> & { id?: string };

export type RecordEdit = {
  [C in EditableCollection]:
    | { operation: "create"; collection: C; fields: NewRecordFields<C> }
    | {
        operation: "update";
        collection: C;
        id: string;
        changes: RecordChanges<C>;
        initialRecord?: RecordTypes[C];
      };
}[EditableCollection];

type UploadFields = Pick<
  AttachmentRecord,
  "id" | "planId" | "kind" | "isPrivate" | "fileName" | "mimeType" | "sizeBytes"
>;

type EntryDraft = Pick<
  NewOutboxEntry,
  "collection" | "recordId" | "operation" | "fields" | "baseRecord" | "childRecords"
> &
  Partial<Pick<NewOutboxEntry, "derivedFields">>;

interface DeletedRecord {
  baseRecord: StoredRecord;
  childRecords: CollectionRecord[];
}

interface EditorOptions {
  database: Database;
  createId: () => string;
  getNow: () => Date;
  /** Called after each commit. */
  onEdit: () => void;
}

export type RecordEditor = ReturnType<typeof createRecordEditor>;

function getRecordLabel(record: StoredRecord): string | null {
  const label = record.title ?? record.name ?? record.fileName;
  return typeof label === "string" ? label : null;
}

async function getExistingRecord(sql: Executor, collection: Collection, id: string) {
  const record = await findRecord(sql, collection, id);
  if (!record) throw new Error(`${collection} has no record with id ${id}`);
  return record;
}

/** Each edit writes its outbox entry and the visible record in one transaction, online or not. */
export function createRecordEditor({ database, createId, getNow, onEdit }: EditorOptions) {
  // Once a delete has synced, its rows are gone, and Undo needs records to show.
  const deletedRecords = new Map<string, DeletedRecord>();

  async function commitEdit<Result>(work: (transaction: Transaction) => Promise<Result>) {
    const result = await database.runTransaction(async (transaction) => {
      const workResult = await work(transaction);
      await rebaseRecords(transaction);
      return workResult;
    });
    onEdit();
    return result;
  }

  function enqueueEntry(transaction: Transaction, record: StoredRecord, draft: EntryDraft) {
    return appendEntry(transaction, {
      id: createId(),
      editedAt: getNow().toISOString(),
      status: "pending",
      recordLabel: getRecordLabel(record),
      derivedFields: {},
      ...draft,
    });
  }

  async function enqueueCreate(
    transaction: Transaction,
    collection: Collection,
    values: Fields,
    operation: "create" | "upload" = "create",
  ) {
    const enteredRecord = applyFields({ id: "" }, { ...values, id: values.id ?? createId() });
    const { id: recordId, ...fields } = enteredRecord;
    const baseRecord = {
      ...(await deriveCreatedFields(transaction.sql, collection, enteredRecord, getNow())),
      ...enteredRecord,
    };
    await enqueueEntry(transaction, baseRecord, {
      collection,
      recordId,
      operation,
      fields,
      baseRecord,
    });
    return baseRecord;
  }

  async function enqueueUpdate(
    transaction: Transaction,
    collection: Collection,
    id: string,
    changes: Fields,
    initialRecord?: StoredRecord,
  ) {
    const record = initialRecord ?? (await getExistingRecord(transaction.sql, collection, id));
    const fields = getChangedFields(collection, record, changes);
    if (Object.keys(fields).length === 0) return;
    await enqueueEntry(transaction, record, {
      collection,
      recordId: id,
      operation: "update",
      fields,
      derivedFields: deriveUpdatedFields(collection, fields),
    });
  }

  return {
    createId,

    /** Generates the id unless `fields` has one. */
    async createRecord<C extends EditableCollection>(collection: C, fields: NewRecordFields<C>) {
      const record = await commitEdit((transaction) =>
        enqueueCreate(transaction, collection, fields),
      );
      return record as RecordTypes[C];
    },

    /**
     * Sends the `changes` that differ from `initialRecord`, which defaults to the current record.
     * A form must pass the record that it opened with, or it reverts what a companion changed since.
     */
    updateRecord<C extends EditableCollection>(
      collection: C,
      id: string,
      changes: RecordChanges<C>,
      initialRecord?: RecordTypes[C],
    ): Promise<void> {
      return commitEdit((transaction) =>
        enqueueUpdate(transaction, collection, id, changes, initialRecord),
      );
    },

    /** Saves all of `edits` or none. The server receives them one by one, in order. */
    applyEdits(edits: RecordEdit[]): Promise<void> {
      return commitEdit(async (transaction) => {
        for (const edit of edits) {
          if (edit.operation === "create") {
            await enqueueCreate(transaction, edit.collection, edit.fields);
          } else {
            const { collection, id, changes, initialRecord } = edit;
            await enqueueUpdate(transaction, collection, id, changes, initialRecord);
          }
        }
      });
    },

    deleteRecord(collection: EditableCollection, id: string): Promise<void> {
      return commitEdit(async (transaction) => {
        const record = await findRecord(transaction.sql, collection, id);
        if (!record) return;
        const childRecords = await listChildRecords(transaction.sql, { collection, record });
        deletedRecords.set(getRecordKey(collection, id), { baseRecord: record, childRecords });
        await enqueueUpdate(transaction, collection, id, { deletedAt: getNow().toISOString() });
      });
    },

    canRestoreRecord: (collection: EditableCollection, id: string): boolean =>
      deletedRecords.has(getRecordKey(collection, id)),

    /** Undoes a `deleteRecord` call made since the app started. */
    async restoreRecord(collection: EditableCollection, id: string): Promise<void> {
      const deletedRecord = deletedRecords.get(getRecordKey(collection, id));
      if (!deletedRecord) throw new Error(`${collection} has no deleted record with id ${id}`);
      await commitEdit((transaction) =>
        enqueueEntry(transaction, deletedRecord.baseRecord, {
          collection,
          recordId: id,
          operation: "update",
          fields: { deletedAt: null },
          ...deletedRecord,
        }),
      );
    },

    /** The file must already be in the file store under `upload.id`. */
    async enqueueUpload(upload: UploadFields): Promise<void> {
      await commitEdit((transaction) =>
        enqueueCreate(transaction, "attachments", upload, "upload"),
      );
    },
  };
}
