import { createFunctions } from './createFunctions';

export const { api, sweepDeletions } = createFunctions({ verifier: null, mail: null });
