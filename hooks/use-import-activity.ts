import { useRecords } from "./use-records";

/** Returns the number of imports that are still being read, or failed and are not yet removed. */
export function useImportActivity(): number {
  const { data: emails = [] } = useRecords("inboundEmails");
  return emails.filter(({ parseStatus }) => ["queued", "failed"].includes(parseStatus)).length;
}
