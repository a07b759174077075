import { radii, spacing, type Tone } from '@eixo/design-tokens';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { REQUEST_TIMEOUT_MS, toDomainError } from '../firebase';
import { useErrorMessage } from '../i18n';
import type { QueryState } from '../session';
import { defineStyles, usePalette } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column } from './layout';
import { ProgressBar } from './Progress';
import { Text } from './Text';

const CONNECTION_ERROR_CODES = ['common.offline', 'common.timeout', 'common.unreachable'];

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint: string;
  tone?: Tone;
  action?: ButtonProps | false;
  /** From 0 to 1, for work that the user waits for. */
  progress?: number;
}

export function EmptyState({
  icon,
  title,
  hint,
  tone = 'brand',
  action,
  progress,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <Column align="center" justify="center" gap="sm" style={styles.emptyState}>
      <View style={[styles.emptyIcon, { backgroundColor: usePalette().tones[tone].background }]}>
        <Icon name={icon} size={42} color={tone} />
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text variant="detail" color="muted" align="center">
        {hint}
      </Text>
      {progress !== undefined && (
        <View style={styles.emptyProgress}>
          <ProgressBar progress={progress} />
        </View>
      )}
      {action && <Button {...action} style={styles.emptyAction} />}
    </Column>
  );
}

export function NoResultsState({ search }: { search: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t('common.states.noResultsTitle')}
      hint={t('common.states.noResultsHint', { search })}
    />
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): unknown }): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isConnectionError = CONNECTION_ERROR_CODES.includes(toDomainError(error).code);
  return (
    <EmptyState
      icon={isConnectionError ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone="danger"
      title={t('common.states.errorTitle')}
      hint={getErrorMessage(error)}
      action={{ label: t('common.actions.retry'), onPress: onRetry }}
    />
  );
}

/** Skeleton cards, which give way to a Retry button after the request timeout. */
export function LoadingState({ onRetry }: { onRetry(): unknown }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (hasTimedOut) return;
    const timer = setTimeout(() => setHasTimedOut(true), REQUEST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasTimedOut]);

  if (hasTimedOut) {
    const retry = (): void => {
      setHasTimedOut(false);
      onRetry();
    };
    return (
      <EmptyState
        icon="time-outline"
        tone="warning"
        title={t('common.states.slowTitle')}
        hint={t('common.states.slowHint')}
        action={{ label: t('common.actions.retry'), onPress: retry }}
      />
    );
  }
  return (
    <Column role="progressbar" aria-label={t('common.loading')}>
      {[0, 1, 2].map((index) => (
        <Card key={index} style={styles.skeletonCard}>
          <View style={[styles.skeletonLine, { width: '30%' }]} />
          <View style={[styles.skeletonLine, { width: '85%', height: 20 }]} />
          <View style={[styles.skeletonLine, { width: '55%' }]} />
        </Card>
      ))}
    </Column>
  );
}

/** Shows `query`'s loading or error state, or `children` with its data. */
export function QueryView<Data>({
  query,
  children,
}: {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}): ReactNode {
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (query.data === undefined) return <LoadingState onRetry={query.refetch} />;
  return children(query.data);
}

const useStyles = defineStyles((palette) => ({
  emptyState: { flexGrow: 1, paddingVertical: 48 },
  emptyIcon: {
    width: 96,
    height: 96,
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  emptyProgress: { width: '70%', marginTop: spacing.md },
  emptyAction: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
  skeletonCard: { gap: spacing.md },
  skeletonLine: { height: 14, borderRadius: radii.pill, backgroundColor: palette.surfaceVariant },
}));
