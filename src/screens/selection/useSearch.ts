import { useMemo, useState } from 'react';

/** So that "cafe" finds "Café". */
const folded = (text: string) =>
    text
        .normalize('NFKD')
        .replace(/[\u0300-\u036f]/g, '')
        .toLowerCase()
        .trim();

/** `nameOf` must not change between renders. */
export function useSearch<Item>(items: Item[], nameOf: (item: Item) => string) {
    const [text, setText] = useState('');
    const query = folded(text);
    const searching = query !== '';
    const names = useMemo(() => (searching ? items.map(item => folded(nameOf(item))) : []), [searching, items, nameOf]);

    return {
        found: searching ? items.filter((_, index) => names[index]?.includes(query)) : items,
        searching,
        field: { value: text, onChangeText: setText, inputMode: 'search', autoCapitalize: 'none', autoCorrect: false },
    } as const;
}
