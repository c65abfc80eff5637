import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLook } from '../context/theme';

/** A screen's main actions, pinned below what scrolls. */
export function Footer({ children }: { children: ReactNode }) {
    const { tw } = useLook();
    return <View style={tw`gap-2 border-t border-line bg-page px-4 py-3`}>{children}</View>;
}
