/** expo-local-authentication has no web implementation. */
export function AppLock(): null {
  return null;
}
