import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import type { ShownFile } from '@/lib/media/shown-file';

import { SaveButton } from './SaveButton';
import { useViewer } from './use-viewer';
import { ViewerBody } from './ViewerBody';
import { ViewerToolbar } from './ViewerToolbar';

interface Props {
  files: ShownFile[];
  file: ShownFile;
  onChange(openId: string | null): void;
}

export function ViewerScreen({ files, file, onChange }: Props): ReactElement {
  const viewer = useViewer(files, file, onChange);
  return (
    <Screen
      scroll={false}
      title={file.fileName}
      subtitle={viewer.positionLabel}
      onBack={() => onChange(null)}
      actions={<SaveButton file={file} />}
      footer={<ViewerToolbar viewer={viewer} />}
    >
      <ViewerBody file={file} viewer={viewer} />
    </Screen>
  );
}
