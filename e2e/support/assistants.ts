import { getAddresses } from "./addresses";

/** Calls an MCP tool as an assistant does, with the secret of an AI connection. */
export function callTool(secret: string, name: string, toolArguments = {}): Promise<Response> {
  return fetch(`${getAddresses().apiUrl}/mcp`, {
    method: "POST",
    headers: {
      Authorization: `Bearer ${secret}`,
      Accept: "application/json, text/event-stream",
      "Content-Type": "application/json",
    },
    body: JSON.stringify({
      jsonrpc: "2.0",
      id: 1,
      method: "tools/call",
      params: { name, arguments: toolArguments },
    }),
  });
}
