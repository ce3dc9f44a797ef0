import { refuse } from '@/domain/problems';

/** Wraps a decoder's work: its failure is the file's fault, and is told as such. */
export async function orDamaged<T>(decoding: Promise<T>): Promise<T> {
  try {
    return await decoding;
  } catch {
    refuse('fileDamaged');
  }
}
