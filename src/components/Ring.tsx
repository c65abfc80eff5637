import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useLook } from '../context/theme';
import { MOTION_MS, type Signal } from '../theme/theme';

const EasingCircle = Animated.createAnimatedComponent(Circle);
const THICKNESS = 8;
const FROM_THE_TOP = { transform: [{ rotate: '-90deg' }] };

interface Props {
    size: number;
    /** How much of the ring is drawn; more than 1 is a full ring. */
    share: number;
    tone?: Signal;
    children: ReactNode;
}

export function Ring({ size, share, tone = 'accent', children }: Props) {
    const { tw, colors } = useLook();
    const circle = { cx: size / 2, cy: size / 2, r: (size - THICKNESS) / 2, strokeWidth: THICKNESS, fill: 'none' };
    const length = 2 * Math.PI * circle.r;
    const target = length * (1 - Math.min(1, Math.max(0, share)));

    const gap = useSharedValue(target);
    useEffect(() => gap.set(withTiming(target, { duration: MOTION_MS })), [gap, target]);
    const arc = useAnimatedProps(() => ({ strokeDashoffset: gap.get() }));

    return (
        <View style={tw.style('items-center justify-center self-center', { minWidth: size, minHeight: size })}>
            <View aria-hidden style={[tw`absolute`, FROM_THE_TOP]}>
                <Svg width={size} height={size}>
                    <Circle {...circle} stroke={colors.line} />
                    <EasingCircle
                        {...circle}
                        stroke={share > 0 ? colors[tone] : 'none'}
                        strokeLinecap="round"
                        strokeDasharray={[length, length]}
                        animatedProps={arc}
                    />
                </Svg>
            </View>
            {children}
        </View>
    );
}
