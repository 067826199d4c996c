import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import sirv from "sirv";

import { startStack } from "../../scripts/start-stack";
import { saveAddresses } from "./addresses";
import { prepareWebExport } from "./web-export";

/** Starts a temporary stack and serves the app. Returns the function that stops both. */
export default async function setUpRun(): Promise<() => Promise<void>> {
  const stackPromise = startStack(["--temporary"]);
  const exportDirectory = await prepareWebExport().catch(async (error) => {
    await (await stackPromise)?.stop();
    throw error;
  });
  const stack = await stackPromise;
  if (!stack) throw new Error("The server stack did not start; the cause is printed above.");

  const webServer = createServer(sirv(exportDirectory, { single: true })).listen(0, "127.0.0.1");
  await once(webServer, "listening");
  const { port } = webServer.address() as AddressInfo;
  saveAddresses({ ...stack.addresses, webUrl: `http://127.0.0.1:${port}` });

  return async () => {
    webServer.close();
    await stack.stop();
  };
}
