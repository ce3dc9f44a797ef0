import type { FileReason } from '@/domain/files/reasons';

export const files = {
  open: '{{name}}, open',
  position: '{{number}} of {{total}}',
  page: 'Page {{number}} of {{total}}',
  previous: 'Previous file',
  next: 'Next file',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  rotate: 'Rotate',
  fullScreen: 'Full screen',
  save: 'Save or share',
  saveFailed: 'The file could not be saved. Try again.',
  cannotShow: {
    title: 'This file can’t be shown here',
    local: 'It will open once it has been uploaded.',
    stored: 'Save it to open it in another app.',
  },
  locked: {
    title: 'This PDF is locked',
    message: 'Its password stays on this device.',
    password: 'PDF password',
    wrong: 'That password doesn’t open this PDF',
    action: 'Unlock',
  },
} as const;

export const fileProblems: Record<FileReason, string> = {
  fileTypeNotSupported: 'File type not supported',
  fileTooLarge: 'This file is larger than 10 MB',
  fileEmpty: 'This file is empty',
  fileDamaged: 'This file is damaged and cannot be opened',
  tooManyPixels: 'This photo is larger than 65 megapixels',
  tooManyFiles: 'A request holds at most 10 files',
  fileNotFound: 'This file is no longer available',
  fileIdUsed: 'This file was removed or changed elsewhere. Attach it again.',
  fileSealed: 'A submitted file cannot be changed or removed',
  filesClosed: 'Files cannot be added to a request that has been submitted',
};
