import { getAddresses } from "./addresses";

interface RequestOptions {
  /** The account whose session token is sent. */
  account?: { token: string };
  /** Sent as JSON, or as multipart when it is FormData. */
  body?: unknown;
}

/** Calls an API route or a dev route, such as "POST /trips". Throws unless the status is 2xx. */
export async function callApi<ResponseBody = unknown>(
  route: `${"GET" | "POST" | "PUT" | "PATCH" | "DELETE"} /${string}`,
  { account, body }: RequestOptions = {},
): Promise<ResponseBody> {
  const [method, routePath] = route.split(" ");
  const isMultipart = body instanceof FormData;
  const response = await fetch(`${getAddresses().apiUrl}${routePath}`, {
    method,
    headers: {
      ...(account && { Authorization: `Bearer ${account.token}` }),
      ...(!isMultipart && { "Content-Type": "application/json" }),
    },
    body: isMultipart ? body : JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${route} answered ${response.status}: ${text}`);
  const isJson = text !== "" && response.headers.get("Content-Type")?.includes("json");
  return isJson ? JSON.parse(text) : (text as ResponseBody);
}
