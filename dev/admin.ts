import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { DEV_VARIABLES, PROJECT_ID } from './environment';

// The Admin SDK finds the emulators through these variables.
Object.assign(process.env, DEV_VARIABLES);

const app = getApps()[0] ?? initializeApp({ projectId: PROJECT_ID });

export const adminAuth = getAuth(app);
export const adminFirestore = getFirestore(app);
