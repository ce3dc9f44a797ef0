import { randomInt } from 'node:crypto';

import { READABLE_ALPHABET } from '@/domain/ids';

export function readableCode(length: number): string {
  return Array.from({ length }, () => READABLE_ALPHABET[randomInt(READABLE_ALPHABET.length)]).join(
    '',
  );
}
