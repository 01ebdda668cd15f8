import { startConsole } from '../../admin/startConsole';
import { addressesAt } from '../addresses';

const { api, signIn, standIns } = addressesAt(location.hostname);

void startConsole({
  apiUrl: api,
  signIn,
  getMediaUrl: (mediaId, token, draftVersion) =>
    `${standIns}/media/${mediaId}?token=${token}${draftVersion ? `&draft=${draftVersion}` : ''}`,
});
