// A phone runs one copy of the app, which has its storage to itself.

export function whileInUse(start: () => () => void): () => void {
  return start();
}

export function watchOtherTabs(_onWrite: (key: string, text: string | null) => void): () => void {
  return () => undefined;
}
