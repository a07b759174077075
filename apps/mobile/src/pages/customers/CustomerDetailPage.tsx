import { type Customer, formatReference, formatTaxId } from '@eixo/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getCustomerHistory } from '@/entities/customer';
import { LoadRow } from '@/entities/load';
import { ContactRows } from '@/entities/person';
import { QuoteRow } from '@/entities/quote';
import { useAnonymizeAction } from '@/features/anonymization';
import { useRemovalActions } from '@/features/removal';
import { useFormatter } from '@/shared/i18n';
import { useCompany, useLocalQuery, useRecord, useSyncStatus, useToday } from '@/shared/session';
import {
  ActionMenu,
  Badge,
  ButtonRow,
  Card,
  DetailHeader,
  QueryView,
  RowGroup,
  Section,
  SummaryCard,
  Text,
  ValueRow,
} from '@/shared/ui';
import { RecordScreen, Screen } from '@/widgets/screen';

export function CustomerDetailPage(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordScreen title={t('customers.detail.title')} query={useRecord('customers', id)}>
      {(customer) => <CustomerDetail customer={customer} />}
    </RecordScreen>
  );
}

function CustomerDetail({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatter();
  const history = useLocalQuery(getCustomerHistory, { customerId: customer.id, today: useToday() });
  const isHistoryComplete = useSyncStatus((status) => status.isHistoryComplete);
  const removalActions = useRemovalActions('customers', customer, customer.name);
  const anonymizeAction = useAnonymizeAction('customers', customer);

  return (
    <Screen
      title={t('customers.detail.title')}
      headerActions={<ActionMenu actions={[...removalActions, anonymizeAction]} />}
      bottomBar={
        <ButtonRow
          buttons={[
            {
              label: t('common.actions.edit'),
              variant: 'secondary',
              onPress: () => router.push(`/customers/${customer.id}/edit`),
            },
            !customer.archived && {
              label: t('customers.detail.newQuote'),
              onPress: () => router.push(`/quotes/new?customerId=${customer.id}`),
            },
          ]}
        />
      }
    >
      <DetailHeader
        badges={
          customer.archived ? <Badge label={t('customers.detail.archived')} tone="neutral" /> : undefined
        }
        headline={customer.name}
        subtitle={`${formatTaxId(customer.taxId)} · ${customer.city}`}
      />
      <QueryView query={history}>
        {({ openCents, overdueCents, loadCount, quotes, loads }) => (
          <>
            <SummaryCard>
              <Text variant="caption" color="muted">
                {t('customers.detail.openBalance')}
              </Text>
              <Text variant="display" fitsWidth>
                {formatMoney(openCents)}
              </Text>
              <ValueRow
                label={t('customers.detail.overdue')}
                value={formatMoney(overdueCents)}
                color={overdueCents > 0 ? 'danger' : 'text'}
              />
              <ValueRow
                label={t('customers.detail.loads')}
                value={isHistoryComplete ? formatNumber(loadCount) : '–'}
              />
            </SummaryCard>
            <ContactSection customer={customer} />
            {quotes.length > 0 && (
              <Section title={t('customers.detail.recentQuotes')}>
                <RowGroup>
                  {quotes.map((quote) => (
                    <QuoteRow key={quote.id} quote={quote} showsCustomer={false} />
                  ))}
                </RowGroup>
              </Section>
            )}
            {loads.length > 0 && (
              <Section title={t('customers.detail.recentLoads')}>
                <RowGroup>
                  {loads.map((load) => (
                    <LoadRow key={load.id} load={load} title={formatReference('loads', load.number)} />
                  ))}
                </RowGroup>
              </Section>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function ContactSection({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const company = useCompany();
  const { address } = customer;
  return (
    <Section title={t('customers.sections.billing')}>
      <ContactRows phone={customer.phone} email={customer.email} />
      <Card>
        <ValueRow
          label={t('customers.fields.paymentTerms')}
          value={t('customers.detail.dayCount', {
            count: customer.paymentTermsDays ?? company.paymentTermsDays,
          })}
        />
        {address && (
          <ValueRow
            label={t('customers.detail.address')}
            value={[address.street, address.number, address.district, address.cityName, address.state]
              .filter(Boolean)
              .join(', ')}
          />
        )}
      </Card>
    </Section>
  );
}
