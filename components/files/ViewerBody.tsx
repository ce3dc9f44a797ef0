import type { ReactElement } from 'react';

import { QueryState } from '@/components/ui/QueryState';
import { useFileUrl } from '@/lib/hooks/use-file-url';
import type { ShownFile } from '@/lib/media/shown-file';

import { FileContent } from './FileContent';
import { Spinner } from './Spinner';
import type { Viewer } from './use-viewer';

/** Downloads `file` and fills the parent with it. */
export function ViewerBody({ file, viewer }: { file: ShownFile; viewer: Viewer }): ReactElement {
  const url = useFileUrl(file, 'full');
  if (url.downloading) return <Spinner />;
  return (
    <QueryState query={url}>
      {(uri) => (
        <FileContent
          key={uri}
          file={file}
          uri={uri}
          zoom={viewer.zoom}
          onZoom={viewer.onZoom}
          quarterTurns={viewer.quarterTurns}
        />
      )}
    </QueryState>
  );
}
