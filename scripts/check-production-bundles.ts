/** Exports the iOS and Android bundles, and fails when one holds development or test code. */
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { EXPO_PATH } from "./start-stack";

const PLATFORMS = ["ios", "android"];
const ENTRY_SOURCE = "/index.tsx";
const FORBIDDEN_SOURCE = /^\/(dev|test|e2e|scripts)\/|^\/(?!node_modules\/).*__tests__\//;

function listBundleSources(platform: string): string[] {
  const directory = path.join("dist/_expo/static/js", platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap((fileName) => {
      const sourceMap = readFileSync(path.join(directory, fileName), "utf8");
      return (JSON.parse(sourceMap) as { sources: string[] }).sources;
    });
}

// The Hermes compiler has no build for Linux on Arm, and the source maps do not need bytecode.
execFileSync(EXPO_PATH, ["export", "--source-maps", "--no-bytecode"], { stdio: "inherit" });

for (const platform of PLATFORMS) {
  const sources = listBundleSources(platform);
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}.`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(", ")}.`);
  }
  console.log(`${platform}: none of ${sources.length} modules is development or test code.`);
}
