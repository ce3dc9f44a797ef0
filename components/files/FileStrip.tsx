import { useState, type ReactElement } from 'react';

import { Row } from '@/components/ui/Row';
import type { ShownFile } from '@/lib/media/shown-file';

import { FileTile } from './FileTile';
import { FileViewer } from './FileViewer';

/** A request's files as tiles, each of which opens the viewer. */
export function FileStrip({ files }: { files: ShownFile[] }): ReactElement {
  const [openId, setOpenId] = useState<string | null>(null);
  return (
    <Row wrap>
      {files.map((file) => (
        <FileTile key={file.id} file={file} onPress={() => setOpenId(file.id)} />
      ))}
      <FileViewer files={files} openId={openId} onChange={setOpenId} />
    </Row>
  );
}
