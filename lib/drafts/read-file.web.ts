export async function readUpTo(uri: string, maxBytes: number): Promise<Uint8Array> {
  const file = await (await fetch(uri)).blob();
  return new Uint8Array(await file.slice(0, maxBytes).arrayBuffer());
}
