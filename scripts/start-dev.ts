/** Runs the server's dev stack and Expo. When either exits, the other is stopped. */
import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { networkInterfaces } from "node:os";

import { EXPO_PATH, startStack, type StackAddresses } from "./start-stack";

const DEFAULT_EXPO_PORT = "8081";

/** A phone cannot reach the API at localhost. */
function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanAddress = addresses.find(({ family, internal }) => family === "IPv4" && !internal);
  return lanAddress?.address ?? "127.0.0.1";
}

function printAddresses({ apiUrl, smtpPort }: StackAddresses, expoPort: string): void {
  console.log(`
  Browser preview  http://localhost:${expoPort}
  API              ${apiUrl}
  SMTP listener    127.0.0.1:${smtpPort}
  Logins           pro@waylark.example, free@waylark.example, empty@waylark.example
  Password         waylark-dev
  Send an email    npm run dev:forward -- FILE (samples are in server/dev/sample_emails)
  Outbound mail    ${apiUrl}/dev/mail (codes and invites)
`);
}

async function runDevelopment(): Promise<number> {
  if (existsSync(".env")) process.loadEnvFile(".env");
  const host = process.env.DEV_HOST || findLanAddress();
  const expoPort = process.env.EXPO_PORT || DEFAULT_EXPO_PORT;

  const stack = await startStack(["--host", host, ...process.argv.slice(2)]);
  if (!stack) return 1;
  printAddresses(stack.addresses, expoPort);

  const expo = spawn(
    EXPO_PATH,
    ["start", "dev", "--dev-client", "--scheme", "waylark", "--port", expoPort],
    {
      stdio: "inherit",
      env: {
        ...process.env,
        // The project uses no Expo account, and online mode fails without a connection.
        EXPO_OFFLINE: "1",
        EXPO_PUBLIC_API_URL: stack.addresses.apiUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
      },
    },
  );
  const expoExitPromise = once(expo, "exit");
  const exitCode = await Promise.race([
    once(process, "SIGINT").then(() => 0),
    once(process, "SIGTERM").then(() => 0),
    expoExitPromise.then(() => expo.exitCode ?? 0),
    stack.exitPromise.then(() => 1),
  ]);
  expo.kill();
  await Promise.all([expoExitPromise, stack.stop()]);
  return exitCode;
}

void runDevelopment().then((exitCode) => process.exit(exitCode));
