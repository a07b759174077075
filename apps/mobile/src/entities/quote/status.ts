import type { Tone } from '@eixo/design-tokens';
import type { QuoteStatus } from '@eixo/domain';

export type QuoteActionName =
  'edit' | 'send' | 'accept' | 'reject' | 'renew' | 'duplicate' | 'openLoad' | 'delete';

interface QuoteStatusDisplay {
  tone: Tone;
  /** The bottom bar, with the primary action last. */
  barActions: QuoteActionName[];
  menuActions: QuoteActionName[];
}

export const QUOTE_STATUS_DISPLAY: Record<QuoteStatus, QuoteStatusDisplay> = {
  draft: {
    tone: 'neutral',
    barActions: ['edit', 'send'],
    menuActions: ['accept', 'reject', 'duplicate', 'delete'],
  },
  sent: { tone: 'brand', barActions: ['reject', 'accept'], menuActions: ['edit', 'duplicate', 'delete'] },
  accepted: { tone: 'success', barActions: ['duplicate', 'openLoad'], menuActions: [] },
  rejected: { tone: 'danger', barActions: ['duplicate'], menuActions: ['delete'] },
  expired: { tone: 'neutral', barActions: ['duplicate', 'renew'], menuActions: ['edit', 'reject', 'delete'] },
};
