import type { Range } from '../../common/limits';
import { readMinutes } from '../domain/typed';
import { StepField } from './StepField';
import { useTyped } from './useTyped';

const STEP = 5;

export const useMinutes = (initial: number, range: Range, onAccept?: (minutes: number) => void) => ({
    ...useTyped(initial, text => readMinutes(text, range), { onAccept }),
    range,
});

interface Props {
    label: string;
    minutes: ReturnType<typeof useMinutes>;
    presets: number[];
}

export function MinutesField({ label, minutes, presets }: Props) {
    const { value, range } = minutes;
    return (
        <StepField
            label={label}
            typed={minutes}
            inputMode="numeric"
            down={{ label: `${STEP} minutes less`, value: Math.max(range.min, value - STEP) }}
            up={{ label: `${STEP} minutes more`, value: Math.min(range.max, value + STEP) }}
            presets={presets}
        />
    );
}
