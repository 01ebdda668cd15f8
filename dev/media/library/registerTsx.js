import { register } from 'tsx/esm/api';

// `--import tsx` does not register its loader in worker threads on Node 20.
register();
