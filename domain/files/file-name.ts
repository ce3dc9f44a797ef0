import type { FileType } from './attachment';

const MAX_LABEL_LENGTH = 200;
// Keeps a name of four-byte characters inside the 255 bytes that file systems allow.
const MAX_STEM_LENGTH = 60;
const UNNAMED = 'receipt';

const EXTENSIONS: Record<FileType, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/heic': 'heic',
  'application/pdf': 'pdf',
};

/** The name as shown: as it was given, less control characters and text-direction overrides. */
export function fileLabel(givenName: string): string {
  const visible = givenName.replace(/[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu, '');
  return shorten(visible.normalize().trim(), MAX_LABEL_LENGTH) || UNNAMED;
}

/** A name that any file system takes, with the extension of what the file really is. */
export function nameOnDisk(fileName: string, mimeType: FileType): string {
  const stem = fileName
    .replace(/\.(jpe?g|png|hei[cf]|pdf)$/i, '')
    .replace(/[\\/:*?"<>|#%[\]{}^`]/g, '-')
    .replace(/^[.\s]+/, '');
  return `${shorten(stem, MAX_STEM_LENGTH).trim() || UNNAMED}.${EXTENSIONS[mimeType]}`;
}

function shorten(text: string, characters: number): string {
  return [...text].slice(0, characters).join('');
}
