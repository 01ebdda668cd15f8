import { RELEASE_SETTINGS } from '../admin/session/releaseSettings';
import { startAccountPage } from './startAccountPage';

void startAccountPage({ ...RELEASE_SETTINGS, contactEmail: process.env.EXPO_PUBLIC_CONTACT_EMAIL });
