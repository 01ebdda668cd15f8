/** Babel and React allocate many short-lived objects, which V8 collects less often in a larger young generation. */
export const HEAP_ENV = { NODE_OPTIONS: `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}` };
