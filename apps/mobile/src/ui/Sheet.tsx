import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { SlideInDown, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useOverlay } from './OverlayProvider';
import { Text } from './Text';
import { createThemedStyles } from './theme';

const DISMISS_DISTANCE = 60;

export interface SheetProps {
  title?: string;
  description?: string;
  children: ReactNode;
}

/** A bottom sheet, for showOverlay. Dragging its header down closes it. */
export function Sheet({ title, description, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { hideOverlay } = useOverlay();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }, isCompleted) => {
      if (isCompleted && translationY > DISMISS_DISTANCE) scheduleOnRN(hideOverlay);
      else dragOffset.set(withTiming(0));
    });

  return (
    <Animated.View entering={SlideInDown.duration(220)} style={styles.container}>
      <Animated.View style={[styles.sheet, { paddingBottom: bottom + 8 }, dragStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            {title && (
              <Text role="heading" variant="headline" numberOfLines={3}>
                {title}
              </Text>
            )}
          </View>
        </GestureDetector>
        <ScrollView bounces={false}>
          {description && (
            <Text variant="subhead" color="secondaryText" style={styles.description}>
              {description}
            </Text>
          )}
          {children}
        </ScrollView>
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0, maxHeight: '88%' },
  sheet: { flexShrink: 1, borderTopLeftRadius: 22, borderTopRightRadius: 22, backgroundColor: colors.card },
  header: { gap: 6, paddingHorizontal: 20, paddingVertical: 8 },
  description: { paddingHorizontal: 20, paddingBottom: 8 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginBottom: 6,
    borderRadius: 3,
    backgroundColor: colors.secondaryText,
    opacity: 0.35,
  },
}));
