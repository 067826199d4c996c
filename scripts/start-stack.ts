import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import path from "node:path";
import { createInterface } from "node:readline";

export const ROOT_DIRECTORY = path.resolve(__dirname, "..");
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, ".venv/bin/python");
export const EXPO_PATH = path.join(ROOT_DIRECTORY, "node_modules/.bin/expo");

export interface StackAddresses {
  apiUrl: string;
  smtpPort: number;
  /** The variables that the server's processes read their settings from. */
  environment: Record<string, string>;
}

export interface Stack {
  addresses: StackAddresses;
  exitPromise: Promise<unknown>;
  stop(): Promise<void>;
}

/** Runs `python -m dev`. Resolves to null when it fails, after it has printed the cause. */
export async function startStack(commandArguments: string[]): Promise<Stack | null> {
  if (!existsSync(PYTHON_PATH)) {
    console.error("server/.venv is missing. Run `poetry -P server install` first.");
    return null;
  }
  const child = spawn(
    PYTHON_PATH,
    ["-m", "dev", "--parent-pid", String(process.pid), ...commandArguments],
    { cwd: SERVER_DIRECTORY, stdio: ["ignore", "pipe", "inherit"] },
  );
  const exitPromise = once(child, "exit");
  async function stop(): Promise<void> {
    child.kill();
    await exitPromise;
  }
  // The stack prints its addresses as the only line of its standard output.
  for await (const line of createInterface({ input: child.stdout })) {
    return { addresses: JSON.parse(line) as StackAddresses, exitPromise, stop };
  }
  return null;
}
