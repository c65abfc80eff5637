import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLook } from '../context/theme';
import { Label } from './Label';

export function Section({ title, children }: { title: string; children?: ReactNode }) {
    const { tw } = useLook();
    return (
        <View style={tw`gap-2 pt-1`}>
            <Label role="heading" aria-level={2} size="caps" weight="strong" tone="quiet">
                {title}
            </Label>
            {children}
        </View>
    );
}
