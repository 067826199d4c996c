import type { StackAddresses } from "../../scripts/start-stack";

type Addresses = StackAddresses & { webUrl: string };

/** The global setup runs in another process than the tests, which inherit its environment. */
export function saveAddresses(addresses: Addresses): void {
  process.env.WAYLARK_ADDRESSES = JSON.stringify(addresses);
}

export function getAddresses(): Addresses {
  const addresses = process.env.WAYLARK_ADDRESSES;
  if (!addresses) throw new Error("WAYLARK_ADDRESSES is set only while a test runs.");
  return JSON.parse(addresses);
}
