import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryState } from '@/shared/session';
import { EmptyState, QueryView } from '@/shared/ui';

import { Screen } from './Screen';

interface RecordScreenProps<Data> {
  /** Shown until the record has loaded. */
  title: string;
  query: QueryState<Data | null>;
  /** Renders the whole `Screen` or `FormScreen` for the record. */
  children(data: Data): ReactNode;
}

/** The loading, error and not-found states of a screen about one record. */
export function RecordScreen<Data>({ title, query, children }: RecordScreenProps<Data>): ReactNode {
  if (query.data && !query.error) return children(query.data);
  return (
    <Screen title={title}>
      <QueryView query={query}>{() => <NotFoundState />}</QueryView>
    </Screen>
  );
}

export function NotFoundState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="help-circle-outline"
      tone="neutral"
      title={t('common.states.notFoundTitle')}
      hint={t('common.states.notFoundHint')}
      action={{
        label: t('common.actions.goHome'),
        variant: 'secondary',
        onPress: () => router.dismissTo('/'),
      }}
    />
  );
}
