/** Matches `waylark://plans/ID` and `waylark:///plans/ID`, and captures the path. */
const RECORD_LINK_PATTERN = /^(?:[\w.]+:\/{0,2})?(\/(?:trips|plans|claims)(?:\/[\w-]+)+)/;

// Module state, because the router reports a launch link before any component has mounted.
let pendingPath: string | undefined;

/** Keeps the path of `url` if it links to a trip, a plan or a claim. */
export function savePendingLink(url: string): void {
  pendingPath = RECORD_LINK_PATTERN.exec(url)?.[1] ?? pendingPath;
}

export function getPendingPath(): string | undefined {
  return pendingPath;
}

export function clearPendingLink(): void {
  pendingPath = undefined;
}
