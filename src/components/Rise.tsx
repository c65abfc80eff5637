import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION_MS } from '../theme/theme';

const DISTANCE = 8;

/** Fades and rises into place. Reanimated skips this under reduced motion. */
export function Rise({ style, ...view }: ViewProps) {
    const away = useSharedValue(1);
    useEffect(() => away.set(withTiming(0, { duration: MOTION_MS })), [away]);
    const arriving = useAnimatedStyle(() => ({
        opacity: 1 - away.get(),
        transform: [{ translateY: away.get() * DISTANCE }],
    }));
    return <Animated.View {...view} style={[style, arriving]} />;
}
