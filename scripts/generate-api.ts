/** Writes server/openapi.json from the server's routes, then the app's API client from it. */
import { execFileSync } from "node:child_process";
import { renameSync, writeFileSync } from "node:fs";

const DOCUMENT_PATH = "./server/openapi.json";
const CLIENT_DIRECTORY = "libs/api/generated";

const openApiDocument = execFileSync(".venv/bin/waylark", ["openapi"], {
  cwd: "server",
  stdio: ["ignore", "pipe", "inherit"],
  maxBuffer: Infinity,
});
// The rename is atomic, so an interrupted run leaves the previous document intact.
writeFileSync(`${DOCUMENT_PATH}.tmp`, openApiDocument);
renameSync(`${DOCUMENT_PATH}.tmp`, DOCUMENT_PATH);

execFileSync(
  "openapi-ts",
  ["-i", DOCUMENT_PATH, "-o", CLIENT_DIRECTORY, "-c", "@hey-api/client-axios", "--no-log-file"],
  { stdio: "inherit" },
);
