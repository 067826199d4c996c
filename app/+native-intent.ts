import { savePendingLink } from "@/libs/auth/pending-link";

/** expo-auth-session consumes a sign-in provider's redirect, which Android also sends the router. */
const PROVIDER_REDIRECT_PATTERN = /^[\w.]+:\/{1,2}oauthredirect/;

export function redirectSystemPath({ path }: { path: string }): string | null {
  if (PROVIDER_REDIRECT_PATTERN.test(path)) return null;
  savePendingLink(path);
  return path;
}
