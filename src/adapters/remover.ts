/** Turns a React Native subscription into the function that ends it. */
export const remover = (subscription: { remove(): void }) => () => subscription.remove();
