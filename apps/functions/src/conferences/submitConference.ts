import { PERMISSIONS, recordConference, submitConferenceRequestSchema } from '@eixo/domain';

import { defineMemberCallable } from '../core/callable';
import { assertPhotosUploaded } from './photos';

export const submitConference = defineMemberCallable(
  { roles: PERMISSIONS.conferences.write, requestSchema: submitConferenceRequestSchema },
  async ({ user, runTransaction }, request) => {
    await runTransaction(async (transaction) => {
      await assertPhotosUploaded(transaction, 'conferences', request.id, request.photoPaths);
      await recordConference(transaction, request, user);
    });
    return null;
  },
);
