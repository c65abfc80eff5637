import { useState } from 'react';
import type { Reading } from '../domain/typed';

export type Typed<Value> = ReturnType<typeof useTyped<Value>>;

interface Options<Value> {
    show?(value: Value): string;
    onAccept?(value: Value): void;
}

/** A field's text, and the last good value that it stood for. Text that can't be read stays, with its problem. */
export function useTyped<Value>(
    initial: Value,
    read: (text: string) => Reading<Value>,
    { show = String, onAccept }: Options<Value> = {},
) {
    const [value, setValue] = useState(initial);
    const [text, setText] = useState(() => show(initial));
    const [problem, setProblem] = useState<string>();
    const reading = read(text);

    function edit(typed: string) {
        setText(typed);
        setProblem(undefined);
    }

    function accept(next: Value) {
        setValue(next);
        edit(show(next));
        onAccept?.(next);
    }

    /** Gives the value, or undefined after showing what is wrong. */
    function commit() {
        if (reading.problem !== undefined) {
            setProblem(reading.problem);
            return undefined;
        }
        accept(reading.value);
        return reading.value;
    }

    // A phone keeps the field focused while minus or plus is tapped, so they step from what is typed.
    const latest = reading.problem === undefined ? reading.value : value;
    return { value: latest, show, accept, commit, field: { value: text, problem, onChangeText: edit } };
}
