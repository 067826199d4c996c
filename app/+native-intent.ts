/** expo-auth-session consumes a sign-in provider's redirect, which Android also sends the router. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return /^[\w.]+:\/{1,2}oauthredirect/.test(path) ? null : path;
}
