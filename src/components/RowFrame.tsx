import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLook } from '../context/theme';

/** One row's share of a bordered group, so that a long list can draw the group a row at a time. */
export function RowFrame({ first, last, children }: { first: boolean; last: boolean; children: ReactNode }) {
    const { tw } = useLook();
    const ends = { 'rounded-t-card border-t': first, 'rounded-b-card': last };
    return <View style={tw.style('border-b border-l border-r border-line bg-surface', ends)}>{children}</View>;
}
