import { spacing } from '@eixo/design-tokens';
import { canRead, canWrite, getWallClock } from '@eixo/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OutboxNotice } from '@/entities/outbox';
import { useFormatter } from '@/shared/i18n';
import { useServices } from '@/shared/services';
import { useCompany, useCurrentUser, useToday } from '@/shared/session';
import { Avatar, DetailHeader, IconButton, Touchable, Wordmark } from '@/shared/ui';
import {
  AttentionSection,
  CountTiles,
  HistoryProgress,
  ReceivablesSummary,
  SetupList,
  Shortcuts,
} from '@/widgets/home';
import { Screen, useRefreshControl } from '@/widgets/screen';

function getDayPeriod(time: string): 'morning' | 'afternoon' | 'evening' {
  if (time >= '18:00' || time < '04:00') return 'evening';
  return time < '12:00' ? 'morning' : 'afternoon';
}

export function HomePage(): ReactNode {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatter();
  const { clock } = useServices();
  const { name, role } = useCurrentUser();
  const company = useCompany();
  const dateText = formatLongDate(useToday());
  const dayPeriod = getDayPeriod(getWallClock(clock.now(), company.timeZone).time);

  return (
    <Screen
      isTab
      title={t('common.tabs.index')}
      headerContent={<Wordmark />}
      headerActions={
        <>
          <IconButton
            icon="search-outline"
            label={t('common.actions.search')}
            onPress={() => router.push('/search')}
          />
          <Touchable
            aria-label={t('home.settings')}
            onPress={() => router.push('/settings')}
            style={{ padding: spacing.xs, marginRight: spacing.sm }}
          >
            <Avatar name={name} />
          </Touchable>
        </>
      }
      refreshControl={useRefreshControl()}
    >
      <DetailHeader
        headline={t(`home.greeting.${dayPeriod}`, { name: name.split(' ')[0] })}
        subtitle={`${dateText.charAt(0).toUpperCase()}${dateText.slice(1)} · ${company.name}`}
      />
      <OutboxNotice />
      <HistoryProgress />
      {canRead(role, 'financeEntries') && <ReceivablesSummary />}
      <CountTiles />
      {canWrite(role, 'companies') && <SetupList />}
      <Shortcuts />
      <AttentionSection />
    </Screen>
  );
}
