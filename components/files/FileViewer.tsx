import type { ReactElement } from 'react';
import { Modal } from 'react-native';

import { Overlays } from '@/components/ui/Overlays';
import type { ShownFile } from '@/lib/media/shown-file';

import { ViewerScreen } from './ViewerScreen';

export interface FileViewerProps {
  files: ShownFile[];
  /** The file on show, or `null` while the viewer is closed. */
  openId: string | null;
  onChange(openId: string | null): void;
}

export function FileViewer({ files, openId, onChange }: FileViewerProps): ReactElement | null {
  const file = files.find(({ id }) => id === openId);
  if (!file) return null;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={file.fileName}
      onRequestClose={() => onChange(null)}
    >
      <ViewerScreen files={files} file={file} onChange={onChange} />
      <Overlays />
    </Modal>
  );
}
