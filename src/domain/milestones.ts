import { MILESTONE_KINDS, type MilestoneKind } from '../../common/kinds';

export interface Tally {
    streakDays: number;
    focusHours: number;
}

export const MILESTONE_TARGETS: Record<MilestoneKind, { measure: keyof Tally; target: number }> = {
    streak3: { measure: 'streakDays', target: 3 },
    streak7: { measure: 'streakDays', target: 7 },
    streak30: { measure: 'streakDays', target: 30 },
    hours10: { measure: 'focusHours', target: 10 },
    hours50: { measure: 'focusHours', target: 50 },
    hours100: { measure: 'focusHours', target: 100 },
};

export const milestonesReached = (tally: Tally) =>
    MILESTONE_KINDS.filter(kind => tally[MILESTONE_TARGETS[kind].measure] >= MILESTONE_TARGETS[kind].target);

export function milestoneName(kind: MilestoneKind): string {
    const { measure, target } = MILESTONE_TARGETS[kind];
    return measure === 'streakDays' ? `${target}-day streak` : `${target} focus hours`;
}
