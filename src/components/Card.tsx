import { View, type ViewProps } from 'react-native';
import { useLook } from '../context/theme';

export function Card({ style, ...view }: ViewProps) {
    const { tw } = useLook();
    return <View {...view} style={[tw`gap-3 rounded-card border border-line bg-surface p-4`, style]} />;
}
