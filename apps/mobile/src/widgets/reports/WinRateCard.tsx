import type { Tone } from '@eixo/design-tokens';
import { calculateWinRate, type QuoteOutcome, type ReportPeriod, sumNumbers } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openFigure, type QuoteOutcomeTotal } from '@/entities/report';
import { useFormatter } from '@/shared/i18n';
import { Inline, Text } from '@/shared/ui';

import { FigureRow, getFraction } from './FigureRow';
import { ReportCard } from './ReportCard';

const OUTCOME_TONES: Record<QuoteOutcome, Tone> = {
  accepted: 'success',
  rejected: 'danger',
  expired: 'neutral',
  open: 'info',
};

export function WinRateCard({
  totals,
  period,
}: {
  totals: QuoteOutcomeTotal[];
  period: ReportPeriod;
}): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const winRate = calculateWinRate(totals);
  const totalCount = sumNumbers(totals.map((total) => total.quoteCount));
  return (
    <ReportCard title={t('reports.titles.quotes')} emptyHint={totalCount === 0 && t('reports.quotes.empty')}>
      <Inline align="baseline">
        <Text variant="display">{winRate === null ? '—' : `${formatNumber(winRate * 100, 0)}%`}</Text>
        <Text variant="detail" color="muted" fill>
          {t('reports.quotes.ofDecided')}
        </Text>
      </Inline>
      {totals.map(({ outcome, quoteCount }) => (
        <FigureRow
          key={outcome}
          label={t(`reports.quotes.outcomes.${outcome}`)}
          value={formatNumber(quoteCount)}
          share={{ fraction: getFraction(quoteCount, totalCount), tone: OUTCOME_TONES[outcome] }}
          onPress={() => openFigure({ figure: 'quotes', outcome, ...period })}
        />
      ))}
    </ReportCard>
  );
}
