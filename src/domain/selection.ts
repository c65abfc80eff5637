export const APP_CATEGORIES = ['social', 'video', 'games', 'news', 'audio', 'photos'] as const;
export type AppCategory = (typeof APP_CATEGORIES)[number];

export interface PhoneApp {
    id: string;
    name: string;
    icon: string;
    category: AppCategory | null;
}

/** What our own screen edits. It passes through JavaScript on its way to the native side and is never stored there. */
export interface Choices {
    apps: string[];
    categories: AppCategory[];
    sites: string[];
}

export interface SelectionCounts {
    appCount: number;
    categoryCount: number;
    webDomainCount: number;
}

export interface BlockSelection extends SelectionCounts {
    id: string;
    opaqueToken: string;
    updatedAt: string;
}

export const NOTHING_SELECTED: SelectionCounts = { appCount: 0, categoryCount: 0, webDomainCount: 0 };

export const itemCount = (counts: SelectionCounts) => counts.appCount + counts.categoryCount + counts.webDomainCount;
