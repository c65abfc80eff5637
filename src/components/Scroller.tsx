import { createContext, useCallback, useImperativeHandle, useRef, useState, type Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useLook } from '../context/theme';

const MARGIN = 8;

/** Scrolls a view clear of the bottom edge. It is a new function whenever that edge moves. */
export const BringIntoView = createContext((_view: View) => {});

/** The keyboard shortens a scroll view, and iOS then leaves the field in use below the edge. */
export function Scroller({
    ref,
    contentContainerStyle,
    children,
    ...scroll
}: ScrollViewProps & { ref?: Ref<ScrollView> }) {
    const { tw } = useLook();
    const scroller = useRef<ScrollView>(null);
    const content = useRef<View>(null);
    const offset = useRef(0);
    const [room, setRoom] = useState(0);
    useImperativeHandle(ref, () => scroller.current as ScrollView, []);

    const bringIntoView = useCallback(
        (view: View) => {
            if (content.current && room > 0) {
                view.measureLayout(content.current, (_left, top, _width, height) => {
                    const y = Math.min(top, top + height + MARGIN - room);
                    if (y > offset.current) {
                        scroller.current?.scrollTo({ y, animated: false });
                    }
                });
            }
        },
        [room],
    );

    return (
        <ScrollView
            {...scroll}
            ref={scroller}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={tw`grow`}
            scrollEventThrottle={16}
            onScroll={event => {
                offset.current = event.nativeEvent.contentOffset.y;
                scroll.onScroll?.(event);
            }}
            onLayout={event => {
                setRoom(event.nativeEvent.layout.height);
                scroll.onLayout?.(event);
            }}>
            <View ref={content} style={contentContainerStyle}>
                <BringIntoView value={bringIntoView}>{children}</BringIntoView>
            </View>
        </ScrollView>
    );
}
