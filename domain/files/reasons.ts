export type FileReason =
  | 'fileTypeNotSupported'
  | 'fileTooLarge'
  | 'fileEmpty'
  | 'fileDamaged'
  | 'tooManyPixels'
  | 'tooManyFiles'
  | 'fileNotFound'
  | 'fileIdUsed'
  | 'fileSealed'
  | 'filesClosed';
