import { View } from 'react-native';
import { MODES, type Mode } from '../../../common/kinds';
import { Label } from '../../components/Label';
import { Touchable } from '../../components/Touchable';
import { useLook } from '../../context/theme';
import { MAX_BREAKS } from '../../domain/session';
import { blocks } from '../../domain/shieldRecord';
import { MODE_NAMES } from '../../domain/wording';
import { MODE_ICONS } from '../parts/modeIcons';

const WHAT_IT_DOES: Record<Mode, string> = {
    chill: 'Nothing is blocked',
    focus: `Up to ${MAX_BREAKS} short breaks`,
    lockin: 'No breaks, no exit',
    sweat: 'Exercise to unlock',
};

interface Props {
    chosen: Mode;
    canBlock: boolean;
    onChoose(mode: Mode): void;
}

export function ModeCards({ chosen, canBlock, onChoose }: Props) {
    const { tw, colors } = useLook();
    return (
        <View role="radiogroup" aria-label="Mode" style={tw`flex-row flex-wrap gap-2`}>
            {MODES.map(mode => {
                const Icon = MODE_ICONS[mode];
                const on = mode === chosen;
                const face = on ? 'border-accent bg-accent-tint' : 'border-line bg-surface';
                return (
                    <Touchable
                        key={mode}
                        role="radio"
                        aria-checked={on}
                        disabled={blocks(mode) && !canBlock}
                        onPress={() => onChoose(mode)}
                        style={tw`grow basis-2/5 gap-1 rounded-card border p-3 ${face}`}>
                        <View style={tw`flex-row items-center gap-2`}>
                            <Icon size={18} color={on ? colors.accent : colors.quiet} />
                            <Label weight="strong" tone={on ? 'accent' : 'ink'} style={tw`shrink`}>
                                {MODE_NAMES[mode]}
                            </Label>
                        </View>
                        <Label size="small" tone="quiet">
                            {WHAT_IT_DOES[mode]}
                        </Label>
                    </Touchable>
                );
            })}
        </View>
    );
}
