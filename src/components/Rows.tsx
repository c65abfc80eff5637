import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { RowFrame } from './RowFrame';

export function Rows({ children }: { children: ReactNode }) {
    const rows = Children.toArray(children) as ReactElement[];
    return (
        <View>
            {rows.map((row, index) => (
                <RowFrame key={row.key} first={index === 0} last={index === rows.length - 1}>
                    {row}
                </RowFrame>
            ))}
        </View>
    );
}
