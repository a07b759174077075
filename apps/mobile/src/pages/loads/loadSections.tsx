import {
  canWrite,
  listLockedLoadFields,
  listMissingLoadFields,
  type Load,
  type LoadCharge,
} from '@eixo/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeCustomer } from '@/entities/customer';
import { EntryRow, listLoadEntries } from '@/entities/financeEntry';
import { InvoiceKeyList } from '@/entities/load';
import { QuoteRow, RouteEnds } from '@/entities/quote';
import type { Action } from '@/shared/feedback';
import { useFormatter } from '@/shared/i18n';
import { canOpenRoute } from '@/shared/navigation';
import { useCurrentUser, useLocalQuery, useRecord } from '@/shared/session';
import { Badge, Card, Divider, Row, RowGroup, Section, ValueRow } from '@/shared/ui';

/** Opens the load's form, or is `undefined` when the user cannot edit the load. */
function useEditHandler(load: Load): (() => void) | undefined {
  const canEdit = canWrite(useCurrentUser().role, 'loads') && load.status !== 'cancelled';
  return canEdit ? () => router.push(`/loads/${load.id}/edit`) : undefined;
}

export function MissingFieldRows({ load }: { load: Load }): ReactNode {
  const { t } = useTranslation();
  const openEditor = useEditHandler(load);
  const missingFields = listMissingLoadFields(load);
  if (load.status !== 'draft' || missingFields.length === 0) return null;
  return (
    <RowGroup>
      {missingFields.map((field) => (
        <Row
          key={field}
          icon="alert-circle"
          tone="warning"
          title={t(`loads.detail.missing.${field}`)}
          onPress={openEditor}
        />
      ))}
    </RowGroup>
  );
}

export function CargoSection({ load }: { load: Load }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatter();
  const openEditor = useEditHandler(load);
  const { origin, destination, volumeCount, weightKg, cargoValueCents, sender, recipient } = load;
  return (
    <Section
      title={t('loads.detail.cargo')}
      action={openEditor && { label: t('common.actions.edit'), onPress: openEditor }}
    >
      <Card>
        {Boolean(origin || destination) && (
          <>
            <RouteEnds origin={origin} destination={destination} />
            <Divider />
          </>
        )}
        <ValueRow label={t('loads.fields.volumes')} value={volumeCount ? formatNumber(volumeCount) : '—'} />
        <ValueRow label={t('loads.fields.weight')} value={weightKg ? `${formatNumber(weightKg)} kg` : '—'} />
        <ValueRow
          label={t('loads.fields.cargoValue')}
          value={cargoValueCents ? formatMoney(cargoValueCents) : '—'}
        />
        {sender && <ValueRow label={t('loads.parties.sender')} value={sender.name || '—'} />}
        {recipient && <ValueRow label={t('loads.parties.recipient')} value={recipient.name || '—'} />}
      </Card>
    </Section>
  );
}

export function InvoicesSection({ load }: { load: Load }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const openEditor = useEditHandler(load);
  const canImport = openEditor !== undefined && !listLockedLoadFields(load).includes('invoiceKeys');
  const keys = load.invoiceKeys;
  return (
    <Section
      title={
        keys.length > 0
          ? t('loads.keys.countedTitle', { keyCount: formatNumber(keys.length) })
          : t('loads.keys.title')
      }
      action={
        canImport && {
          label: t('loads.keys.importXml'),
          onPress: () => router.push(`/invoices/import?loadId=${load.id}`),
        }
      }
    >
      {keys.length > 0 ? (
        <InvoiceKeyList loadId={load.id} keys={keys} />
      ) : (
        <RowGroup>
          <Row
            icon="barcode-outline"
            title={t('loads.keys.none')}
            subtitle={t('loads.keys.noneHint')}
            onPress={openEditor}
          />
        </RowGroup>
      )}
    </Section>
  );
}

export function BillingSection({
  load,
  charge,
  bill,
}: {
  load: Load;
  charge: LoadCharge | null;
  bill: Action;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const openEditor = useEditHandler(load);
  const { freightEntries = [], extraEntries = [] } = useLocalQuery(listLoadEntries, load.id).data ?? {};
  const isUnbilled = !charge?.receivableId;
  const chargeCents = charge?.amountCents;
  const canBill = isUnbilled && Boolean(chargeCents) && load.customerId !== null;

  return (
    <Section
      title={t('loads.billing.title')}
      action={canBill && { label: t('loads.actions.bill'), onPress: bill.run }}
    >
      <RowGroup>
        {isUnbilled && (
          <Row
            icon="wallet-outline"
            title={chargeCents ? formatMoney(chargeCents) : t('loads.billing.noCharge')}
            subtitle={t(chargeCents ? 'loads.fields.charge' : 'loads.billing.noChargeHint')}
            badge={<Badge label={t('loads.billing.unbilled')} tone="warning" />}
            onPress={chargeCents ? undefined : openEditor}
          />
        )}
        {[...freightEntries, ...extraEntries].map((entry) => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
      </RowGroup>
    </Section>
  );
}

/** The customer and the quote, for a role that can open them. */
export function RelatedSection({ load }: { load: Load }): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const customer = useRecord('customers', canOpenRoute(role, '/customers') ? load.customerId : null).data;
  const quote = useRecord('quotes', canOpenRoute(role, '/quotes') ? load.quoteId : null).data;
  if (!customer && !quote) return null;
  return (
    <Section title={t('loads.detail.related')}>
      <RowGroup>
        {customer && (
          <Row {...describeCustomer(customer)} onPress={() => router.push(`/customers/${customer.id}`)} />
        )}
        {quote && <QuoteRow quote={quote} showsCustomer={false} />}
      </RowGroup>
    </Section>
  );
}
