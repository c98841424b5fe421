import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import IconButton from '@/components/IconButton';
import { spacing } from '@/constants/theme';

type Props = { uri: string; label: string };

const MAX_SCALE = 8;
const BUTTON_ZOOM_FACTOR = 2;

/** Fills its parent. Pinch zooms and dragging pans; the buttons zoom with gloves on. */
export default function ZoomableImage({ uri, label }: Props) {
  const { t } = useTranslation();
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  // In unscaled points, so that zooming keeps the center of the view in place.
  const offset = useSharedValue({ x: 0, y: 0 });

  function clampOffset({ x, y }: { x: number; y: number }) {
    'worklet';
    const hiddenFraction = (1 - 1 / scale.get()) / 2;
    const maxX = size.get().width * hiddenFraction;
    const maxY = size.get().height * hiddenFraction;
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    const { x, y } = clampOffset(offset.get());
    offset.set({ x: x + changeX / scale.get(), y: y + changeY / scale.get() });
  });

  const transformStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get());
    return { transform: [{ scale: scale.get() }, { translateX: x }, { translateY: y }] };
  });

  function zoomBy(factor: number) {
    scale.set(withTiming(clamp(scale.get() * factor, 1, MAX_SCALE)));
  }

  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) =>
        size.set({ width: layout.width, height: layout.height })
      }
    >
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.content, transformStyle]}>
            <Image
              accessible
              accessibilityLabel={label}
              source={uri}
              contentFit="contain"
              allowDownscaling={false}
              cachePolicy="none"
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.buttons}>
        <IconButton
          variant="surface"
          icon="add"
          label={t('photos.zoomIn')}
          onPress={() => zoomBy(BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          variant="surface"
          icon="remove"
          label={t('photos.zoomOut')}
          onPress={() => zoomBy(1 / BUTTON_ZOOM_FACTOR)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  // Touches go to the untransformed parent, which has the gestures.
  content: { flex: 1, pointerEvents: 'none' },
  buttons: { position: 'absolute', top: spacing.md, right: spacing.md, gap: spacing.sm },
});
