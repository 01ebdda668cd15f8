import { initializeApp } from 'firebase-admin/app';
import { PROJECT_ID } from '../addresses';
import { EMULATOR_ENV } from './emulators';

// The Admin SDK learns of emulators only from the environment.
Object.assign(process.env, EMULATOR_ENV);

export const adminApp = initializeApp({ projectId: PROJECT_ID });
