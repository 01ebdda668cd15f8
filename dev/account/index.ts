import { startAccountPage } from '../../account/startAccountPage';
import { addressesAt } from '../addresses';

const { api, signIn } = addressesAt(location.hostname);

void startAccountPage({ apiUrl: api, signIn, contactEmail: 'hello@example.com' });
