import type { ReactNode } from 'react';
import { useLook } from '../context/theme';
import { Rise } from './Rise';
import { Scroller } from './Scroller';

/** The part of a screen that scrolls. */
export function Body({ children }: { children: ReactNode }) {
    const { tw } = useLook();
    return (
        <Scroller tabIndex={0} contentContainerStyle={tw`grow`}>
            <Rise style={tw`grow gap-4 px-4 pb-4 pt-2`}>{children}</Rise>
        </Scroller>
    );
}
