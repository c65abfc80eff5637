import { View, type TextInputProps } from 'react-native';
import { useLook } from '../context/theme';
import { Field } from './Field';
import { GlyphButton } from './GlyphButton';
import { Minus, Plus } from './icons';
import { Pill } from './Pill';
import type { Typed } from './useTyped';

interface Props<Value> extends Pick<TextInputProps, 'inputMode'> {
    label: string;
    typed: Typed<Value>;
    down: { label: string; value: Value };
    up: { label: string; value: Value };
    presets: Value[];
}

/** Minus, a value that can be typed, and plus, above a few common values. */
export function StepField<Value>({ label, typed, down, up, presets, inputMode }: Props<Value>) {
    const { tw } = useLook();
    const step = (to: typeof up) => ({
        label: to.label,
        disabled: to.value === typed.value,
        onPress: () => typed.accept(to.value),
    });
    return (
        <View style={tw`gap-2`}>
            <Field
                label={label}
                {...typed.field}
                inputMode={inputMode}
                returnKeyType="done"
                autoCorrect={false}
                selectTextOnFocus
                onBlur={typed.commit}
                style={tw`text-center font-strong text-[17px] tabular-nums`}
                before={<GlyphButton icon={Minus} {...step(down)} />}
                after={<GlyphButton icon={Plus} {...step(up)} />}
            />
            <View role="radiogroup" aria-label="Common choices" style={tw`flex-row flex-wrap gap-2`}>
                {presets.map(preset => (
                    <Pill
                        key={String(preset)}
                        role="radio"
                        label={typed.show(preset)}
                        on={preset === typed.value}
                        onPress={() => typed.accept(preset)}
                        style={tw`grow px-1`}
                    />
                ))}
            </View>
        </View>
    );
}
