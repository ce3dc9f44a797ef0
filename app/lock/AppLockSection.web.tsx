export function AppLockSection(): null {
  return null;
}
