import { doc, getDoc } from 'firebase/firestore/lite';

import { sendRequest } from '@/shared/firebase';
import type { Workspace } from '@/shared/session';

/** The last number of a series, or 0 for an unused one. Counters are not cached. */
export async function fetchLastNumber({ services }: Workspace, counterId: string): Promise<number> {
  const reference = doc(services.firebase.firestore, 'counters', counterId);
  const snapshot = await sendRequest(services, () => getDoc(reference));
  return snapshot.exists() ? snapshot.get('lastNumber') : 0;
}
