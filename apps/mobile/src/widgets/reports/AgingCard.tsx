import type { Tone } from '@eixo/design-tokens';
import { type AgingBucket, sumNumbers } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type AgingTotal, openFigure } from '@/entities/report';
import { useFormatter } from '@/shared/i18n';

import { FigureRow, getFraction } from './FigureRow';
import { ReportCard } from './ReportCard';

const BUCKET_TONES: Record<AgingBucket, Tone> = {
  notDue: 'success',
  upTo30: 'warning',
  upTo60: 'danger',
  upTo90: 'danger',
  over90: 'danger',
};

export function AgingCard({ totals }: { totals: AgingTotal[] }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const openCents = sumNumbers(totals.map((total) => total.balanceCents));
  return (
    <ReportCard
      title={t('reports.titles.aging')}
      summary={t('reports.aging.asOfToday')}
      emptyHint={openCents === 0 && t('reports.aging.empty')}
    >
      {totals.map(({ bucket, balanceCents }) => (
        <FigureRow
          key={bucket}
          label={t(`reports.aging.buckets.${bucket}`)}
          value={formatMoney(balanceCents)}
          share={{ fraction: getFraction(balanceCents, openCents), tone: BUCKET_TONES[bucket] }}
          onPress={() => openFigure({ figure: 'aging', bucket })}
        />
      ))}
    </ReportCard>
  );
}
