import { Image } from 'expo-image';
import { lazy, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Size } from '@/domain/files/photo-size';

import { Turned } from './Turned';
import { turned, type FileViewProps } from './viewing';

const Zoomable = lazy(async () => ({ default: (await import('./Zoomable')).Zoomable }));

/** The minimum width at zoom 1. A very tall photo scrolls instead of shrinking to fit. */
const READABLE_WIDTH = 320;

export function PhotoView({
  uri,
  name,
  frame,
  quarterTurns,
  onFail,
  ...zooming
}: FileViewProps): ReactElement {
  const [shape, setShape] = useState<Size>(frame);
  const shown = turned(shape, quarterTurns);
  const toFitHeight = (frame.height * shown.width) / shown.height;
  const width = Math.min(frame.width, Math.max(toFitHeight, READABLE_WIDTH));

  return (
    <Zoomable {...zooming} frame={frame} width={width}>
      <Turned shape={shape} quarterTurns={quarterTurns}>
        <Image
          source={{ uri }}
          accessible
          accessibilityLabel={name}
          contentFit="contain"
          cachePolicy="none"
          allowDownscaling={false}
          onLoad={({ source }) => setShape(source)}
          onError={onFail}
          style={StyleSheet.absoluteFill}
        />
      </Turned>
    </Zoomable>
  );
}
