import { Zoomable, type ZoomableRef } from "@likashefqet/react-native-image-zoom";
import type { ReactElement, Ref } from "react";
import { StyleSheet } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { Picture } from "@/components/ui/picture";

const MAX_SCALE = 5;
export const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 90;

const styles = StyleSheet.create({ fill: { flex: 1 } });

interface ZoomablePhotoProps {
  ref: Ref<ZoomableRef>;
  path: string;
  label: string;
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
  onSwipeDown(): void;
  onSwipeAcross(step: -1 | 1): void;
}

export function ZoomablePhoto({
  ref,
  path,
  label,
  isZoomed,
  onZoomChange,
  onSwipeDown,
  onSwipeAcross,
}: ZoomablePhotoProps): ReactElement {
  const scale = useSharedValue(1);
  const dragged = useSharedValue(0);
  useAnimatedReaction(
    () => scale.get() > 1,
    (zoomed, before) => zoomed !== before && scheduleOnRN(onZoomChange, zoomed),
  );

  // While zoomed, one finger pans the photo instead.
  const swipe = Gesture.Pan()
    .enabled(!isZoomed)
    .maxPointers(1)
    .minDistance(16)
    .onUpdate(({ translationY }) => dragged.set(Math.max(0, translationY)))
    .onEnd(({ translationX, translationY }, isComplete) => {
      const across = Math.abs(translationX);
      if (!isComplete || Math.max(across, translationY) < SWIPE_DISTANCE) return;
      if (translationY > across) scheduleOnRN(onSwipeDown);
      else scheduleOnRN(onSwipeAcross, translationX < 0 ? 1 : -1);
    })
    .onFinalize(() => dragged.set(withTiming(0)));
  const following = useAnimatedStyle(() => ({ transform: [{ translateY: dragged.get() }] }));

  return (
    <GestureDetector gesture={swipe}>
      <Animated.View style={[styles.fill, following]}>
        <Zoomable
          ref={ref}
          scale={scale}
          minScale={1}
          maxScale={MAX_SCALE}
          doubleTapScale={DOUBLE_TAP_SCALE}
          isDoubleTapEnabled
          style={styles.fill}
        >
          <Picture
            path={path}
            label={label}
            contentFit="contain"
            testID="viewer-photo"
            style={styles.fill}
          />
        </Zoomable>
      </Animated.View>
    </GestureDetector>
  );
}
