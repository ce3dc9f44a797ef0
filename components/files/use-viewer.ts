import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ShownFile } from '@/lib/media/shown-file';

import type { Viewing } from './viewing';

export interface Viewer extends Viewing {
  /** Such as "2 of 3". Undefined if there is only one file. */
  positionLabel: string | undefined;
  onRotate(): void;
  /** Selects the file `offset` after the current one, wrapping around. */
  onMove(offset: number): void;
}

/** Holds the zoom and rotation of `file`. Both reset on a move to another of `files`. */
export function useViewer(
  files: ShownFile[],
  file: ShownFile,
  onSelect: (fileId: string) => void,
): Viewer {
  const { t } = useTranslation();
  const [zoom, setZoom] = useState(1);
  const [quarterTurns, setQuarterTurns] = useState(0);
  const index = files.indexOf(file);

  return {
    zoom,
    quarterTurns,
    positionLabel:
      files.length > 1
        ? t('files.position', { number: index + 1, total: files.length })
        : undefined,
    onZoom: setZoom,
    onRotate: () => setQuarterTurns((quarterTurns + 1) % 4),
    onMove(offset) {
      setZoom(1);
      setQuarterTurns(0);
      onSelect((files.at((index + offset) % files.length) ?? file).id);
    },
  };
}
