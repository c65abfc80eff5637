import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useLook } from '../context/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

const PRESSED_IN = { transform: [{ scale: 0.98 }] };

export function Touchable({ style, ...pressable }: TouchableProps) {
    const { tw } = useLook();
    const still = useReducedMotion();
    return (
        <Pressable
            role="button"
            // Or Android fades the border, fill and label one by one, and each shows through the next.
            needsOffscreenAlphaCompositing
            {...pressable}
            style={({ pressed }) => [
                pressable.disabled && tw`opacity-50`,
                style,
                pressed && [tw`opacity-75`, !still && PRESSED_IN],
            ]}
        />
    );
}
