import { formatTaxId, type Invoice, type InvoicePartyRole, type Party } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/shared/form';
import { useFormatter } from '@/shared/i18n';
import {
  Card,
  Column,
  Divider,
  Icon,
  Inline,
  Notice,
  Row,
  SegmentedControl,
  Text,
  ValueRow,
} from '@/shared/ui';

import type { LoadDraft, PayerChoice } from '../model/useInvoiceImport';

const PARTY_ROLES = ['sender', 'recipient'] as const;
const LISTED_NUMBER_COUNT = 8;

const INVOICE_WARNINGS = {
  noWeight: (invoice: Invoice) => invoice.weightKg === null,
  noVolumes: (invoice: Invoice) => invoice.volumeCount === null,
  testInvoice: (invoice: Invoice) => invoice.isTestInvoice,
  otherAddress: (invoice: Invoice) => invoice.hasOtherAddress,
};

interface LoadDraftCardProps {
  draft: LoadDraft;
  onChangePayer(change: Partial<PayerChoice>): void;
}

function formatInvoiceNumbers(invoices: Invoice[]): string {
  const numbers = invoices.slice(0, LISTED_NUMBER_COUNT).map(({ number }) => number);
  const unlistedCount = invoices.length - numbers.length;
  return numbers.join(', ') + (unlistedCount > 0 ? ` +${unlistedCount}` : '');
}

export function LoadDraftCard({ draft, onChangePayer }: LoadDraftCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatter();
  const { group, input } = draft;
  const notStated = t('invoices.notStated');
  const warnings = (Object.keys(INVOICE_WARNINGS) as (keyof typeof INVOICE_WARNINGS)[]).flatMap((name) => {
    const invoices = group.invoices.filter(INVOICE_WARNINGS[name]);
    return invoices.length > 0
      ? t(`invoices.warnings.${name}`, { numbers: formatInvoiceNumbers(invoices) })
      : [];
  });

  return (
    <Card>
      <Inline align="flex-start">
        <PartySummary role="sender" party={group.sender} />
        <Column style={{ alignSelf: 'center' }}>
          <Icon name="arrow-forward" size={16} color="muted" />
        </Column>
        <PartySummary role="recipient" party={group.recipient} />
      </Inline>
      <Divider />
      <ValueRow label={t('invoices.invoiceNumbers')} value={formatInvoiceNumbers(group.invoices)} />
      <ValueRow label={t('invoices.cargo')} value={input.description || notStated} />
      <ValueRow
        label={t('invoices.volumes')}
        value={input.volumeCount === null ? notStated : formatNumber(input.volumeCount)}
      />
      <ValueRow
        label={t('invoices.weight')}
        value={input.weightKg === null ? notStated : `${formatNumber(input.weightKg, 3)} kg`}
      />
      <ValueRow
        label={t('invoices.cargoValue')}
        value={input.cargoValueCents === null ? notStated : formatMoney(input.cargoValueCents)}
      />
      {warnings.length > 0 && <Notice tone="warning" message={warnings.join('\n')} />}
      {draft.needsCustomer && <PayerPicker draft={draft} onChangePayer={onChangePayer} />}
    </Card>
  );
}

function PartySummary({ role, party }: { role: InvoicePartyRole; party: Party }): ReactNode {
  const { t } = useTranslation();
  const align = role === 'sender' ? 'left' : 'right';
  return (
    <Column gap="none" fill>
      <Text variant="caption" color="muted" align={align}>
        {t(`invoices.roles.${role}`)}
      </Text>
      <Text weight="semibold" align={align}>
        {[party.address.cityName, party.address.state].filter(Boolean).join(', ') || t('invoices.notStated')}
      </Text>
      <Text variant="caption" color="muted" align={align} numberOfLines={2}>
        {party.name}
      </Text>
    </Column>
  );
}

function PayerPicker({ draft, onChangePayer }: LoadDraftCardProps): ReactNode {
  const { t } = useTranslation();
  const { knownCustomer, newCustomer } = draft;
  return (
    <>
      <Divider />
      <Text variant="caption" weight="medium" color="muted">
        {t('invoices.payer')}
      </Text>
      <SegmentedControl
        choices={PARTY_ROLES.map((value) => ({ value, label: t(`invoices.roles.${value}`) }))}
        value={draft.payerRole}
        onChange={(payerRole) => onChangePayer({ payerRole })}
      />
      {knownCustomer && (
        <Row
          icon="checkmark-circle"
          tone="success"
          title={knownCustomer.name}
          subtitle={t(knownCustomer.archived ? 'invoices.archivedCustomer' : 'invoices.knownCustomer')}
        />
      )}
      {newCustomer && (
        <SwitchRow
          label={t('invoices.createCustomer')}
          hint={`${newCustomer.name}\n${formatTaxId(newCustomer.taxId)}`}
          value={draft.createsCustomer}
          onChange={(createsCustomer) => onChangePayer({ createsCustomer })}
        />
      )}
      {!knownCustomer && !newCustomer && <Notice tone="neutral" message={t('invoices.unidentifiedPayer')} />}
    </>
  );
}
