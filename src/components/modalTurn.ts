import pLimit from 'p-limit';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** iOS presents one modal at a time, so a later one waits until those before it have closed. */
export const inModalTurn = pLimit(1);

/** True from this component's turn until it unmounts. */
export function useModalTurn() {
    const [due, setDue] = useState(false);
    useEffect(() => {
        let close = () => {};
        const closed = new Promise<void>(resolve => (close = resolve));
        inModalTurn(() => {
            // A modal makes room only for a keyboard that opens after it.
            Keyboard.dismiss();
            setDue(true);
            return closed;
        });
        return close;
    }, []);
    return due;
}
