import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { WeeklySummary } from '../../../common/api';
import { SUMMARIES_PER_PAGE } from '../../../common/limits';
import { mergedSummaries } from '../../domain/summaries';

/** The newest page, kept for reading offline. Earlier weeks stay on the server. */
const initialState: WeeklySummary[] = [];

const newestPage = (known: WeeklySummary[], newer: WeeklySummary[]) =>
    mergedSummaries(known, newer).slice(0, SUMMARIES_PER_PAGE);

export const summariesSlice = createSlice({
    name: 'summaries',
    initialState,
    reducers: {
        summariesFetched: (known, { payload }: PayloadAction<WeeklySummary[]>) => newestPage(known, payload),
        summaryRequested(known, { payload: weekStart }: PayloadAction<string>) {
            const earlier = known.find(summary => summary.weekStart === weekStart);
            const blank = { weekStart, markdown: '', generatedAt: null, inputHash: '' };
            return newestPage(known, [{ ...blank, ...earlier, status: 'pending' }]);
        },
        summaryWithdrawn: (known, { payload: weekStart }: PayloadAction<string>) =>
            known.filter(summary => summary.weekStart !== weekStart),
        waitingGivenUp(known) {
            for (const summary of known.filter(({ status }) => status === 'pending')) {
                summary.status = 'failed';
            }
        },
    },
});

export const { summariesFetched, summaryRequested, summaryWithdrawn, waitingGivenUp } = summariesSlice.actions;
