import type { InvitationInput, SendInvitationRequest, SentInvitation } from '@eixo/domain';

import { useLocale } from '@/shared/i18n';
import { useNewId } from '@/shared/services';
import { useWorkspace } from '@/shared/session';

/** Every call from one mount repeats the same `nonce`, so a retry yields the same code and one e-mail. */
export function useSendInvitation(): (id: string, input: InvitationInput) => Promise<SentInvitation> {
  const workspace = useWorkspace();
  const locale = useLocale();
  const nonce = useNewId();
  return (id, { email, role }) =>
    workspace.call('sendInvitation', { id, email, role, nonce, locale } satisfies SendInvitationRequest);
}
