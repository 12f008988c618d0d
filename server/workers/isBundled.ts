/** The built program finds its workers and fonts beside itself; the source finds them in the checkout. */
export const isBundled = !import.meta.url.endsWith('.ts');
