import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import RotateCw from 'lucide-react-native/icons/rotate-cw-square';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';

import type { Viewer } from './use-viewer';
import { clampZoom, MAX_ZOOM } from './viewing';

const ZOOM_STEP = 1.5;

export function ViewerToolbar({ viewer }: { viewer: Viewer }): ReactElement {
  const { t } = useTranslation();
  const { zoom, positionLabel, onZoom, onRotate, onMove } = viewer;
  const hasSeveralFiles = positionLabel !== undefined;
  return (
    <Row style={styles.row}>
      {hasSeveralFiles && (
        <IconButton
          icon={ArrowLeft}
          tone="grey"
          label={t('files.previous')}
          onPress={() => onMove(-1)}
        />
      )}
      <Row style={styles.row}>
        <IconButton
          icon={ZoomOut}
          label={t('files.zoomOut')}
          disabled={zoom === 1}
          onPress={() => onZoom(clampZoom(zoom / ZOOM_STEP))}
        />
        <IconButton
          icon={ZoomIn}
          label={t('files.zoomIn')}
          disabled={zoom === MAX_ZOOM}
          onPress={() => onZoom(clampZoom(zoom * ZOOM_STEP))}
        />
        <IconButton icon={RotateCw} label={t('files.rotate')} onPress={onRotate} />
      </Row>
      {hasSeveralFiles && (
        <IconButton
          icon={ArrowRight}
          tone="grey"
          label={t('files.next')}
          onPress={() => onMove(1)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, justifyContent: 'center' },
});
