import { useContext, useEffect, useRef, useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useLook } from '../context/theme';
import { Label } from './Label';
import { Problem } from './Problem';
import { BringIntoView } from './Scroller';

interface Props extends TextInputProps {
    label: string;
    problem?: string;
    before?: ReactNode;
    after?: ReactNode;
}

export function Field({ label, problem, before, after, style, onBlur, ...input }: Props) {
    const { tw, colors, scheme } = useLook();
    const [focused, setFocused] = useState(false);
    const frame = useRef<View>(null);
    const bringIntoView = useContext(BringIntoView);
    useEffect(() => {
        if (focused && frame.current) {
            bringIntoView(frame.current);
        }
    }, [focused, problem, bringIntoView]);

    const box = tw.style(
        'min-h-11 min-w-0 flex-1 rounded-control border border-line bg-surface px-3 py-2.5 font-regular text-[15px] text-ink',
        { 'border-accent': focused, 'border-danger': problem !== undefined },
        { outlineWidth: 0, outlineStyle: 'solid' },
    );
    return (
        <View ref={frame} style={tw`gap-1.5`}>
            <Label aria-hidden size="small" weight="mid" tone="quiet">
                {label}
            </Label>
            <View style={tw`flex-row items-start gap-2`}>
                {before}
                <TextInput
                    aria-label={label}
                    keyboardAppearance={scheme}
                    placeholderTextColor={colors.quiet}
                    cursorColor={colors.accent}
                    {...input}
                    onFocus={() => setFocused(true)}
                    onBlur={event => {
                        setFocused(false);
                        onBlur?.(event);
                    }}
                    style={[box, style]}
                />
                {after}
            </View>
            {problem !== undefined && <Problem text={problem} />}
        </View>
    );
}
