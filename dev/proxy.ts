/** Vite's proxy setting that puts the backend under the page's /api. */
export const proxyTo = (target: string) => ({
    '/api/': { target, rewrite: (path: string) => path.slice('/api'.length) },
});
