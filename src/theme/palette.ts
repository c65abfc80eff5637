export type Scheme = 'light' | 'dark';

export type Palette = Record<
    | 'page'
    | 'surface'
    | 'raised'
    | 'line'
    | 'ink'
    | 'quiet'
    | 'accent'
    | 'on-accent'
    | 'good'
    | 'caution'
    | 'danger'
    | 'thumb'
    | 'scrim',
    string
>;
