import type { ConferenceStage, Load } from '@eixo/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ConferenceCard,
  countLoadsToCheck,
  listLoadsToCheck,
  LoadToCheckCard,
  type LocalConference,
  useRecentConferences,
} from '@/entities/conference';
import { OutboxNotice } from '@/entities/outbox';
import { DraftSection, FindLoadSheet } from '@/features/conferences';
import { useRouteFilter } from '@/shared/navigation';
import { useLocalQuery, usePagedQuery } from '@/shared/session';
import { useOutboxItems } from '@/shared/session/useOutbox';
import { Button, FilterChips, GlovedContext } from '@/shared/ui';
import { ListScreen } from '@/widgets/screen';

const FILTERS = ['loading', 'delivery', 'recent'] as const;

const EMPTY_ICONS = {
  loading: 'scan-outline',
  delivery: 'truck-outline',
  recent: 'checkmark-done-outline',
} as const;

export function ConferenceListPage(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [isScanning, setIsScanning] = useState(false);
  const [filter, setFilter] = useRouteFilter('filter', FILTERS);
  const outboxItems = useOutboxItems('conferences');

  // A load leaves its queue as soon as its check is saved on this phone.
  const getQueue = (stage: ConferenceStage): { stage: ConferenceStage; excludedIds: string[] } => ({
    stage,
    excludedIds: outboxItems
      .filter(({ status, record }) => status === 'pending' && record.stage === stage)
      .map(({ record }) => record.loadId),
  });
  const stage = filter === 'delivery' ? 'delivery' : 'loading';
  const loads = usePagedQuery(listLoadsToCheck, { ...getQueue(stage), search });
  const conferences = useRecentConferences(search);
  const counts = {
    loading: useLocalQuery(countLoadsToCheck, getQueue('loading')).data,
    delivery: useLocalQuery(countLoadsToCheck, getQueue('delivery')).data,
    recent: undefined,
  };
  const items = filter === 'recent' ? conferences : loads;

  return (
    <GlovedContext value>
      <ListScreen<Load | LocalConference>
        isTab
        title={t('common.tabs.conference')}
        offlineMessage={t('conferences.list.offline')}
        items={items}
        renderItem={(item) =>
          'syncState' in item ? (
            <ConferenceCard conference={item} />
          ) : (
            <LoadToCheckCard load={item} stage={stage} />
          )
        }
        search={{ value: search, onChange: setSearch, placeholder: t('conferences.list.searchPlaceholder') }}
        empty={{
          icon: EMPTY_ICONS[filter],
          title: t(`conferences.list.empty.${filter}.title`),
          hint: t(`conferences.list.empty.${filter}.hint`),
        }}
        bottomBar={
          <Button
            label={t('conferences.list.scan')}
            icon="barcode-outline"
            onPress={() => setIsScanning(true)}
          />
        }
      >
        <FilterChips
          choices={FILTERS.map((value) => ({
            value,
            label: t(`conferences.list.filters.${value}`),
            count: counts[value],
          }))}
          value={filter}
          onChange={setFilter}
        />
        <OutboxNotice />
        <DraftSection />
      </ListScreen>
      {isScanning && <FindLoadSheet onDismiss={() => setIsScanning(false)} />}
    </GlovedContext>
  );
}
