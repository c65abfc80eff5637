import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useLook } from '../context/theme';
import { Label } from './Label';
import { Row, type RowProps } from './Row';
import { RowFrame } from './RowFrame';
import { Scroller } from './Scroller';

interface Props<Item> {
    items: readonly Item[];
    rowOf(item: Item): RowProps;
    keyOf(item: Item, index: number): string;
    emptyText?: string;
    header?: ReactNode;
    footer?: ReactNode;
}

/** A group of rows of any length, of which only those near the screen are drawn. */
export function RowList<Item>({ items, rowOf, keyOf, emptyText, header, footer }: Props<Item>) {
    const { tw } = useLook();
    return (
        <FlatList
            data={items}
            keyExtractor={keyOf}
            renderItem={({ item, index }) => (
                <RowFrame first={index === 0} last={index === items.length - 1}>
                    <Row {...rowOf(item)} />
                </RowFrame>
            )}
            ListHeaderComponent={<View style={tw`gap-4 pb-4`}>{header}</View>}
            ListFooterComponent={<View style={tw`gap-4 pt-4`}>{footer}</View>}
            ListEmptyComponent={
                <Label size="small" tone="quiet">
                    {emptyText}
                </Label>
            }
            windowSize={5}
            // Clipping would take the focus from a field in the header.
            removeClippedSubviews={false}
            renderScrollComponent={scroll => <Scroller {...scroll} />}
            contentContainerStyle={tw`px-4 pb-4 pt-2`}
        />
    );
}
