/** Hosts the hooks that run on every screen while the user is signed in. */
export function BackgroundEffects() {
  return null;
}
