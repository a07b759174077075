import { DomainError, type UploadPhotoRequest } from '@eixo/domain';
import { httpsCallable } from 'firebase/functions';

import { refreshToken, toDomainError } from '../firebase';
import type { DataServices } from '../services/services';
import type { Member } from '../sync';

/** The largest photo takes this long at 80 kbit/s. Nobody waits on the screen for an upload. */
const PHOTO_UPLOAD_TIMEOUT_MS = 120_000;

/** Makes the outbox's calls as `member`, and refreshes the token before it reports a denial. */
export class OutboxTransport {
  constructor(
    private readonly services: DataServices,
    private readonly member: Member,
    private readonly callAndRefetch: (functionName: string, request: object) => Promise<unknown>,
  ) {}

  uploadPhoto(request: UploadPhotoRequest): Promise<void> {
    const { functions } = this.services.firebase;
    const callable = httpsCallable(functions, 'uploadPhoto', { timeout: PHOTO_UPLOAD_TIMEOUT_MS });
    return this.send(() => callable(request));
  }

  submitRecord(functionName: string, request: object): Promise<void> {
    return this.send(() => this.callAndRefetch(functionName, request));
  }

  private async send(makeCall: () => Promise<unknown>): Promise<void> {
    try {
      await this.runAsMember(makeCall);
    } catch (error) {
      if (toDomainError(error).code !== 'common.permissionDenied') throw error;
      await this.runAsMember(() => refreshToken(this.services, this.member));
      await this.runAsMember(makeCall);
    }
  }

  /** After a sign-out the item must wait for its author: it is neither refused nor sent as the next user. */
  private async runAsMember(makeCall: () => Promise<unknown>): Promise<void> {
    const isSignedIn = this.services.firebase.auth.currentUser?.uid === this.member.id;
    if (!isSignedIn || !this.services.connectivity.isOnline()) throw new DomainError('common.offline');
    await makeCall();
  }
}
