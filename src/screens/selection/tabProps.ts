import type { ReactNode } from 'react';
import type { Draft } from './useDraft';

export interface TabProps {
    /** Scrolls away with the tab's list, which leaves room for the keyboard on a small phone. */
    header: ReactNode;
    draft: Draft;
    onEdit(changes: Partial<Draft>): void;
}
