import { View } from 'react-native';
import { useLook } from '../context/theme';
import { Label } from './Label';
import { Touchable } from './Touchable';

interface Props<Value> {
    label: string;
    values: readonly Value[];
    nameOf?(value: Value): string;
    chosen: Value;
    onChoose(value: NoInfer<Value>): void;
    /** Tabs switch what shows below; otherwise the bar sets a value. */
    tabs?: boolean;
}

export function SegmentBar<Value>({ label, values, nameOf = String, chosen, onChoose, tabs }: Props<Value>) {
    const { tw, scheme } = useLook();
    // The chosen segment is lighter than the track in both themes.
    const lifted = scheme === 'dark' ? 'bg-line' : 'bg-surface';
    return (
        <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={tw`flex-row rounded-control bg-raised`}>
            {values.map(value => {
                const on = value === chosen;
                const face = on ? `border-line ${lifted}` : 'border-transparent';
                return (
                    <Touchable
                        key={String(value)}
                        {...(tabs ? { role: 'tab', 'aria-selected': on } : { role: 'radio', 'aria-checked': on })}
                        onPress={() => onChoose(value)}
                        style={tw`min-h-11 flex-1 p-0.75`}>
                        <View style={tw`grow justify-center rounded-small border py-1 ${face}`}>
                            <Label
                                size="small"
                                weight={on ? 'strong' : 'mid'}
                                tone={on ? 'ink' : 'quiet'}
                                centered
                                maxFontSizeMultiplier={1.2}>
                                {nameOf(value)}
                            </Label>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}
