class Assistant:
    """An MCP client over plain JSON-RPC, connected with a new token of `traveler`."""

    def __init__(self, traveler, *, can_read_trips=False):
        body = {"label": "Claude", "canReadTrips": can_read_trips}
        token = traveler.send_request("POST", "/assistant-tokens", json=body).raise_for_status()
        self.client = traveler.client
        self.token_id = token.json()["id"]
        self.secret = token.json()["secret"]

    def send_request(self, method, **params):
        return self.client.post(
            "/mcp",
            json={"jsonrpc": "2.0", "id": 1, "method": method, "params": params},
            headers={
                "Authorization": f"Bearer {self.secret}",
                "Accept": "application/json, text/event-stream",
            },
        )

    def send_tool_call(self, tool_name, **arguments):
        """Return the MCP result, which has `isError` and `content`."""
        response = self.send_request("tools/call", name=tool_name, arguments=arguments)
        return response.raise_for_status().json()["result"]

    def call_tool(self, tool_name, **arguments):
        result = self.send_tool_call(tool_name, **arguments)
        assert not result.get("isError"), result["content"]
        return result["structuredContent"]

    def get_tool_error(self, tool_name, **arguments):
        result = self.send_tool_call(tool_name, **arguments)
        assert result.get("isError"), result["content"]
        return result["content"][0]["text"]
