import { View } from 'react-native';
import { useLook } from '../context/theme';
import { Check } from './icons';

export function Tick({ checked }: { checked: boolean }) {
    const { tw, colors } = useLook();
    const fill = checked ? 'border-accent bg-accent' : 'border-quiet';
    return (
        <View style={tw`size-6 items-center justify-center rounded-small border ${fill}`}>
            {checked && <Check size={16} strokeWidth={3} color={colors['on-accent']} />}
        </View>
    );
}
