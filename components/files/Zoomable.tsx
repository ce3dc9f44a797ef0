import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MAX_ZOOM, type FileViewProps } from './viewing';

export interface ZoomableProps extends Pick<FileViewProps, 'frame' | 'zoom' | 'onZoom'> {
  /** The content's width at a zoom of 1. */
  width: number;
  children: ReactNode;
}

const DOUBLE_TAP_ZOOM = 2.5;

/** Pinch, drag and double-tap. Content that is taller than the frame starts at its top. */
export function Zoomable({ frame, width, zoom, onZoom, children }: ZoomableProps): ReactElement {
  const [height, setHeight] = useState(0);
  const scale = useSharedValue(zoom);
  const x = useSharedValue(0);
  const y = useSharedValue(Infinity);

  useEffect(() => scale.set(withTiming(zoom)), [scale, zoom]);

  // Where the content's centre is drawn: as near (x, y) as leaves no gap at an edge.
  const offset = useDerivedValue(() => {
    const slackX = Math.max(0, width * scale.get() - frame.width) / 2;
    const slackY = Math.max(0, height * scale.get() - frame.height) / 2;
    return { x: clamp(x.get(), -slackX, slackX), y: clamp(y.get(), -slackY, slackY) };
  });

  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const change = clamp(scale.get() * scaleChange, 1, MAX_ZOOM) / scale.get();
      const focus = { x: focalX - frame.width / 2, y: focalY - frame.height / 2 };
      x.set(focus.x + (offset.get().x - focus.x) * change);
      y.set(focus.y + (offset.get().y - focus.y) * change);
      scale.set(scale.get() * change);
    })
    .onEnd(() => scheduleOnRN(onZoom, scale.get()));

  const drag = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      x.set(offset.get().x + changeX);
      y.set(offset.get().y + changeY);
    })
    .onEnd(({ velocityX, velocityY }) => {
      x.set(withDecay({ velocity: velocityX }));
      y.set(withDecay({ velocity: velocityY }));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => scheduleOnRN(onZoom, zoom > 1 ? 1 : DOUBLE_TAP_ZOOM));

  const placed = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pinch, drag), doubleTap)}>
        <View collapsable={false} style={styles.frame}>
          <Animated.View
            style={[{ width }, placed]}
            onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
          >
            {children}
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
