import { AxiosError } from "axios";

import { buildCapabilities, buildPullResponse } from "./factories";

interface MockRequest {
  /** "POST /sync/pull" */
  route: string;
  body: unknown;
  authorization: string | undefined;
}

interface MockResponse {
  status?: number;
  body?: unknown;
}

type MockHandler = (request: MockRequest) => MockResponse | Promise<MockResponse>;

/** Keyed by "METHOD /path", where "*" matches one segment. A handler throws to lose the response. */
export type MockHandlers = Record<string, MockHandler>;

function findHandler(handlers: MockHandlers, route: string): MockHandler {
  const pattern = Object.keys(handlers).find((key) =>
    new RegExp(`^${key.replaceAll("*", "[^/]+")}$`).test(route),
  );
  if (!pattern) throw new Error(`no handler for ${route}`);
  return handlers[pattern];
}

/**
 * An axios adapter that stands in for the API. A route with no handler fails as a network error,
 * so by default edits stay in the outbox, where a test can read them.
 */
export function createMockApi(initialHandlers: MockHandlers = {}) {
  const pullResponses = [];
  const api = {
    isOnline: true,
    requests: [] as MockRequest[],
    handlers: {
      "GET /capabilities": () => ({ body: buildCapabilities() }),
      "POST /auth/sign-out": () => ({ status: 204 }),
      "POST /sync/pull": () => ({ body: pullResponses.shift() ?? buildPullResponse() }),
      ...initialHandlers,
    } as MockHandlers,

    /** Makes the next pull return `changes`. */
    enqueuePull(changes: object) {
      pullResponses.push(buildPullResponse(changes));
    },

    listRequests: (route: string) => api.requests.filter((request) => request.route === route),

    async adapter(config) {
      const path = config.url.replace(/^https?:\/\/[^/]+/, "").split("?")[0];
      const request = {
        route: `${config.method.toUpperCase()} ${path}`,
        body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
        authorization: config.headers.Authorization,
      };
      let result: MockResponse;
      try {
        if (!api.isOnline) throw new Error("the mock API is offline");
        api.requests.push(request);
        result = await findHandler(api.handlers, request.route)(request);
      } catch (error) {
        throw new AxiosError(String(error), AxiosError.ERR_NETWORK, config);
      }
      const { status = 200, body } = result;
      const response = { status, statusText: "", headers: {}, data: body, config };
      if (status >= 400) throw new AxiosError(`status ${status}`, undefined, config, {}, response);
      return response;
    },
  };
  return api;
}
