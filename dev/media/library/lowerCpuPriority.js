// Preloaded by a background worker, which has no TypeScript loader.
import os from 'node:os';

os.setPriority(os.constants.priority.PRIORITY_LOW);
