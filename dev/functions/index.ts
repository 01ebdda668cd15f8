import { createHttpMediaHost } from '../../functions/src/catalogue/httpMediaHost';
import { createFunctions } from '../../functions/src/createFunctions';
import { LOCAL } from '../addresses';
import { createFakeMailSender } from './fakeMailSender';
import { createStandInVerifier } from './standInVerifier';

export const { api, account, editors, sweepDeletions } = createFunctions({
  verifier: createStandInVerifier(LOCAL.standIns),
  mail: createFakeMailSender(LOCAL.standIns),
  mediaHost: createHttpMediaHost(`${LOCAL.standIns}/media/{id}?token={token}&draft&probe`),
});
