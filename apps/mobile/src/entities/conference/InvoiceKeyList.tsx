import { spacing, type Tone } from '@eixo/design-tokens';
import { abbreviateAccessKey } from '@eixo/domain';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getLoadTitle } from '@/entities/load';
import { useLocalQuery } from '@/shared/session';
import { Button, Card, Column, type IconName, IconTile, Inline, Sheet, Text } from '@/shared/ui';

import { describeInvoice, type InvoiceLine, type InvoiceState } from './differences';
import { findLoadOfInvoice } from './queries';

/** A longer list continues in a sheet, so that the rest of the screen stays within reach. */
export const INLINE_INVOICE_COUNT = 5;

const STATE_DISPLAY: Record<InvoiceState, { icon: IconName; tone: Tone }> = {
  matched: { icon: 'checkmark-circle', tone: 'success' },
  unscanned: { icon: 'barcode-outline', tone: 'neutral' },
  flagged: { icon: 'alert-circle', tone: 'danger' },
};

interface InvoiceKeyListProps {
  lines: InvoiceLine[];
  /** A control at the end of a line. */
  renderAction?(line: InvoiceLine): ReactNode;
}

export function InvoiceKeyList({ lines, renderAction }: InvoiceKeyListProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const renderLine = (line: InvoiceLine): ReactNode => (
    <InvoiceKeyRow key={line.key} line={line} action={renderAction?.(line)} />
  );

  return (
    <Card style={styles.card}>
      {lines.length === 0 && (
        <Text variant="detail" color="muted">
          {t('conferences.invoices.none')}
        </Text>
      )}
      {lines.slice(0, INLINE_INVOICE_COUNT).map(renderLine)}
      {lines.length > INLINE_INVOICE_COUNT && (
        <Button
          label={t('conferences.invoices.seeAll', { total: lines.length })}
          variant="secondary"
          onPress={() => setIsSheetOpen(true)}
          style={styles.seeAllButton}
        />
      )}
      {isSheetOpen && (
        <Sheet title={t('conferences.invoices.title')} isList onDismiss={() => setIsSheetOpen(false)}>
          <FlashList
            data={lines}
            keyExtractor={({ key }) => key}
            renderItem={({ item }) => <InvoiceKeyRow line={item} action={renderAction?.(item)} />}
            contentContainerStyle={styles.sheetContent}
          />
        </Sheet>
      )}
    </Card>
  );
}

function InvoiceKeyRow({
  line: { key, state },
  action,
}: {
  line: InvoiceLine;
  action: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const invoice = describeInvoice(t, key);
  return (
    <Inline gap="md" style={styles.row}>
      <IconTile name={STATE_DISPLAY[state].icon} tone={STATE_DISPLAY[state].tone} />
      <Column gap="none" fill>
        <Text
          variant="detail"
          weight="semibold"
          color={state === 'unscanned' ? 'muted' : 'text'}
          aria-label={state === 'matched' ? t('conferences.scans.matched', { invoice }) : undefined}
        >
          {state === 'matched' ? invoice : t(`conferences.invoices.${state}`, { invoice })}
        </Text>
        <Text variant="caption" color="muted">
          {state === 'flagged' ? <InvoiceOwner accessKey={key} /> : abbreviateAccessKey(key)}
        </Text>
      </Column>
      {action}
    </Inline>
  );
}

function InvoiceOwner({ accessKey }: { accessKey: string }): ReactNode {
  const { t } = useTranslation();
  const load = useLocalQuery(findLoadOfInvoice, accessKey, { keepsPreviousData: false }).data;
  if (!load) return abbreviateAccessKey(accessKey);
  return t('conferences.invoices.belongsTo', { owner: getLoadTitle(load) });
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.md },
  row: { paddingVertical: spacing.xs },
  seeAllButton: { marginTop: spacing.sm },
  sheetContent: { paddingHorizontal: spacing.screen },
});
