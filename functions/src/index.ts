import { createFunctions } from './createFunctions';

export const { api, account, editors, sweepDeletions } = createFunctions({ verifier: null, mail: null });
