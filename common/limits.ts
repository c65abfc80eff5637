export interface Range {
    min: number;
    max: number;
}

export const GOAL_MINUTES: Range = { min: 15, max: 600 };
export const MAX_DISPLAY_NAME_LENGTH = 60;
export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_MINUTES = 10;
export const SUMMARIES_PER_PAGE = 12;
