import Reply from 'lucide-react-native/icons/reply';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { playHapticImpact } from '../../../ui/haptics';
import { useTheme } from '../../../ui/theme';

const REPLY_DISTANCE = 56;

interface SwipeToReplyProps {
  isEnabled: boolean;
  onReply: () => void;
  children: ReactNode;
}

/** The swipe goes to the left, because a swipe to the right is the back gesture. */
export function SwipeToReply({ isEnabled, onReply, children }: SwipeToReplyProps): ReactNode {
  const { colors } = useTheme();
  const distance = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -distance.get() }] }));
  const gesture = Gesture.Pan()
    .withTestId('swipe-to-reply')
    .enabled(isEnabled)
    .activeOffsetX(-16)
    .failOffsetX(8)
    .failOffsetY([-12, 12])
    .onUpdate(({ translationX }) => {
      const nextDistance = Math.min(Math.max(0, -translationX), REPLY_DISTANCE);
      if (nextDistance === REPLY_DISTANCE && distance.get() < REPLY_DISTANCE) scheduleOnRN(playHapticImpact);
      distance.set(nextDistance);
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && -translationX >= REPLY_DISTANCE) scheduleOnRN(onReply);
      distance.set(withTiming(0, { duration: 180 }));
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={animatedStyle}>
        {children}
        <View style={styles.icon}>
          <Reply size={22} color={colors.accent} />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute', top: 0, bottom: 0, right: -36, justifyContent: 'center' },
});
