export const total = <Item>(items: readonly Item[], amountOf: (item: Item) => number) =>
    items.reduce((sum, item) => sum + amountOf(item), 0);
