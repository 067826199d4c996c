import { execFile } from "node:child_process";
import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { promisify } from "node:util";

import { EXPO_PATH, ROOT_DIRECTORY } from "../../scripts/start-stack";

const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, "dev");
const EXPORTS_DIRECTORY = path.join(DEV_DIRECTORY, ".expo/web-exports");
const SOURCE_DIRECTORIES = ["app", "assets", "components", "db", "dev", "hooks", "libs"];
const EXCLUDED_NAMES = ["__tests__", "node_modules", ".expo"];
const RETENTION_MS = 60 * 60 * 1000;

function listFiles(directory: string): string[] {
  return fs
    .readdirSync(directory, { withFileTypes: true })
    .filter(({ name }) => !EXCLUDED_NAMES.includes(name))
    .flatMap((entry) => {
      const entryPath = path.join(directory, entry.name);
      return entry.isDirectory() ? listFiles(entryPath) : [entryPath];
    });
}

function hashSources(): string {
  const rootFiles = fs
    .readdirSync(ROOT_DIRECTORY)
    .filter((name) => /\.(tsx?|js|json)$/.test(name))
    .map((name) => path.join(ROOT_DIRECTORY, name));
  const sourceFiles = SOURCE_DIRECTORIES.flatMap((name) =>
    listFiles(path.join(ROOT_DIRECTORY, name)),
  );
  const hash = createHash("sha256");
  for (const file of [...rootFiles, ...sourceFiles].sort()) {
    hash.update(file).update(fs.readFileSync(file));
  }
  return hash.digest("hex").slice(0, 12);
}

function deleteExpiredExports(): void {
  for (const name of fs.readdirSync(EXPORTS_DIRECTORY)) {
    const directory = path.join(EXPORTS_DIRECTORY, name);
    const stats = fs.statSync(directory, { throwIfNoEntry: false });
    if (stats && Date.now() - stats.mtimeMs > RETENTION_MS) {
      fs.rmSync(directory, { recursive: true, force: true });
    }
  }
}

async function buildExport(outputDirectory: string): Promise<void> {
  // A concurrent run must never see a partly written export.
  const stagingDirectory = `${outputDirectory}-${process.pid}`;
  await promisify(execFile)(
    EXPO_PATH,
    ["export", "--platform", "web", "--output-dir", stagingDirectory],
    { cwd: DEV_DIRECTORY, env: { ...process.env, EXPO_OFFLINE: "1" } },
  );
  if (fs.existsSync(outputDirectory)) {
    fs.rmSync(stagingDirectory, { recursive: true });
  } else {
    fs.renameSync(stagingDirectory, outputDirectory);
  }
}

/** Returns the directory of a minified export of the dev entry, built only if a source changed. */
export async function prepareWebExport(): Promise<string> {
  const directory = path.resolve(EXPORTS_DIRECTORY, process.env.WEB_EXPORT || hashSources());
  if (!process.env.WEB_EXPORT && !fs.existsSync(directory)) await buildExport(directory);
  fs.mkdirSync(EXPORTS_DIRECTORY, { recursive: true });
  const now = new Date();
  fs.utimesSync(directory, now, now);
  deleteExpiredExports();
  console.log(`WEB_EXPORT=${path.basename(directory)}`);
  return directory;
}
