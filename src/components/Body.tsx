import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useLook } from '../context/theme';
import { Rise } from './Rise';

/** The part of a screen that scrolls. */
export function Body({ children }: { children: ReactNode }) {
    const { tw } = useLook();
    return (
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={tw`grow`}>
            <Rise style={tw`grow gap-4 px-4 pb-4 pt-2`}>{children}</Rise>
        </ScrollView>
    );
}
