import { ActivityIndicator, View } from 'react-native';
import { useLook } from '../context/theme';
import { Label } from './Label';

export function Waiting({ text }: { text: string }) {
    const { tw, colors } = useLook();
    return (
        <View role="status" style={tw`items-center gap-3 p-8`}>
            <ActivityIndicator aria-hidden color={colors.accent} />
            <Label size="small" tone="quiet" centered>
                {text}
            </Label>
        </View>
    );
}
