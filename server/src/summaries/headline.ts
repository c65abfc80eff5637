import { spanText } from '../../../common/amounts';
import type { Week } from './week';

const lists = new Intl.ListFormat('en-GB');

/** The top of a summary. Code writes it, so the best day and the totals are right whatever the model says. */
export function headlineOf({ bestDays, bestFocusMin, totals }: Week) {
    const best = bestDays.length > 1 ? 'Best days' : 'Best day';
    const lines = [
        bestDays.length > 0 && `- **${best}:** ${lists.format(bestDays)}, ${spanText(bestFocusMin)}`,
        `- **Focus time:** ${spanText(totals.focusMin)}`,
        `- **Goal met:** ${totals.daysGoalMet} of 7 days`,
        `- **Sessions completed:** ${totals.sessionsCompleted} of ${totals.sessionCount}`,
        `- **Tasks done:** ${totals.tasksDone}`,
        totals.unlockMinUsed > 0 && `- **Unlock time used:** ${spanText(totals.unlockMinUsed)}`,
    ];
    return `## Your week\n\n${lines.filter(Boolean).join('\n')}`;
}
