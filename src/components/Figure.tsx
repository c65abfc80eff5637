import { View } from 'react-native';
import { useLook } from '../context/theme';
import { Label } from './Label';

export function Figure({ label, value }: { label: string; value: string }) {
    const { tw } = useLook();
    return (
        <View accessible role="group" aria-label={`${label}: ${value}`} style={tw`shrink grow`}>
            <Label size="small" tone="quiet">
                {label}
            </Label>
            <Label size="lead" weight="strong" tabular>
                {value}
            </Label>
        </View>
    );
}
