import type { NewAssistantToken } from "@/libs/api/generated";

export type ClientId = "other" | "claudeCode" | "cursor";

interface ClientSetup {
  instruction: string;
  label: string;
  text: string;
}

export const CLIENT_OPTIONS: { value: ClientId; label: string }[] = [
  { value: "other", label: "Any MCP app" },
  { value: "claudeCode", label: "Claude Code" },
  { value: "cursor", label: "Cursor" },
];

export function getClientSetup(clientId: ClientId, token: NewAssistantToken): ClientSetup {
  const authorization = `Bearer ${token.secret}`;
  switch (clientId) {
    case "other":
      return {
        instruction:
          "In your assistant’s settings, add a remote MCP server with this address. Give the token as its bearer token.",
        label: "Address",
        text: token.serverUrl,
      };
    case "claudeCode":
      return {
        instruction: "Run this in a terminal. It includes your token.",
        label: "Command",
        text: `claude mcp add --transport http waylark ${token.serverUrl} --header "Authorization: ${authorization}"`,
      };
    case "cursor": {
      const waylark = { url: token.serverUrl, headers: { Authorization: authorization } };
      return {
        instruction: "Add this to your mcp.json file. It includes your token.",
        label: "Configuration",
        text: JSON.stringify({ mcpServers: { waylark } }, null, 2),
      };
    }
  }
}
