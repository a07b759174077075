import { countDaysBetween, getQuoteStatus, type Quote } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/shared/session';
import { Badge } from '@/shared/ui';

import { QUOTE_STATUS_DISPLAY } from './status';

/** The labels of a sent quote, indexed by the days until its `validUntil`. */
const EXPIRY_LABELS = ['quotes.sentExpiresToday', 'quotes.sentExpiresTomorrow'] as const;

export function QuoteStatusBadge({
  quote,
  showsExpiry = true,
}: {
  quote: Quote;
  showsExpiry?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const status = getQuoteStatus(quote, today);
  const expiryLabel =
    showsExpiry && status === 'sent' ? EXPIRY_LABELS[countDaysBetween(today, quote.validUntil)] : undefined;
  return (
    <Badge label={t(expiryLabel ?? `quotes.statuses.${status}`)} tone={QUOTE_STATUS_DISPLAY[status].tone} />
  );
}
