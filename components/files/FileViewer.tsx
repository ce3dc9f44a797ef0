import type { ReactElement } from 'react';

import { ModalLayer } from '@/components/ui/ModalLayer';
import { Overlays } from '@/components/ui/Overlays';
import type { ShownFile } from '@/lib/media/shown-file';

import { ViewerScreen } from './ViewerScreen';

interface Props {
  files: ShownFile[];
  /** The id of the displayed file, or null while the viewer is closed. */
  openId: string | null;
  onChange(openId: string | null): void;
}

export function FileViewer({ files, openId, onChange }: Props): ReactElement | null {
  const file = files.find(({ id }) => id === openId);
  if (!file) return null;
  return (
    <ModalLayer label={file.fileName} onClose={() => onChange(null)}>
      <ViewerScreen files={files} file={file} onChange={onChange} />
      <Overlays />
    </ModalLayer>
  );
}
