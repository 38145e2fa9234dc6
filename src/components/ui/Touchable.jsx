import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { PRESS_SPRING, SIZE } from '../../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export function Touchable({ role = 'button', disabled, style, ...props }) {
  const scale = useSharedValue(1);
  const pressStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPressIn={() => scale.set(withSpring(0.96, PRESS_SPRING))}
      onPressOut={() => scale.set(withSpring(1, PRESS_SPRING))}
      style={[styles.target, style, disabled && styles.disabled, pressStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.touchTarget, minHeight: SIZE.touchTarget, justifyContent: 'center' },
  disabled: { opacity: 0.5 },
});
