import { File, FileMode } from 'expo-file-system';

export async function readUpTo(uri: string, maxBytes: number): Promise<Uint8Array> {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(Math.min(file.size, maxBytes));
  } finally {
    handle.close();
  }
}
