import { createFunctions } from './createFunctions';

export const { api, editors, sweepDeletions } = createFunctions({ verifier: null, mail: null });
