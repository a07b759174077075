import { formatTaxId } from '@eixo/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listMembers, listUsersAwaitingDeletion } from '@/entities/user';
import { useFormatter } from '@/shared/i18n';
import { canOpenRoute } from '@/shared/navigation';
import { useCompany, useLocalQuery, useRecord, useWorkspace } from '@/shared/session';
import { Badge, Row, RowGroup, type RowProps, Section } from '@/shared/ui';

/** The company's settings that the role may open. It renders nothing when there are none. */
export function CompanySection(): ReactNode {
  const { t } = useTranslation();
  const { role } = useWorkspace();
  const company = useCompany();
  const { formatNumber } = useFormatter();
  const rates = useRecord('companyRates', company.id).data;
  const members = useLocalQuery(listMembers, undefined).data;
  const requestCount = useLocalQuery(listUsersAwaitingDeletion, undefined).data?.length;
  const formatRate = (rate: number): string => `R$\u00a0${formatNumber(rate, 4, 2)}`;

  const links: (RowProps & { href: string })[] = [
    {
      href: '/company/details',
      icon: 'business-outline',
      title: t('team.details.title'),
      subtitle: formatTaxId(company.taxId),
    },
    {
      href: '/company/users',
      icon: 'people-outline',
      title: t('team.users.title'),
      subtitle:
        members && t('team.users.activeCount', { count: members.filter(({ active }) => active).length }),
      badge: requestCount ? (
        <Badge label={t('team.users.requestCount', { count: requestCount })} tone="danger" />
      ) : undefined,
    },
    {
      href: '/company/rates',
      icon: 'options-outline',
      title: t('team.rates.title'),
      subtitle: rates
        ? t('team.rates.summary', {
            ratePerKm: formatRate(rates.ratePerKm),
            ratePerTon: formatRate(rates.ratePerTon),
          })
        : undefined,
    },
    {
      href: '/company/terms',
      icon: 'calendar-outline',
      title: t('team.terms.title'),
      subtitle: t('team.terms.summary', {
        quoteValidityDays: company.quoteValidityDays,
        paymentTermsDays: company.paymentTermsDays,
      }),
    },
    {
      href: '/company/fiscal',
      icon: 'ribbon-outline',
      title: t('team.settings.fiscal'),
      subtitle: t('team.settings.fiscalHint'),
    },
    { href: '/tax-documents', icon: 'receipt-outline', title: t('team.settings.taxDocuments') },
  ];
  const allowedLinks = links.filter(({ href }) => canOpenRoute(role, href));
  if (allowedLinks.length === 0) return null;

  return (
    <Section title={t('team.settings.company')}>
      <RowGroup>
        {allowedLinks.map(({ href, ...row }) => (
          <Row key={href} {...row} onPress={() => router.push(href)} />
        ))}
      </RowGroup>
    </Section>
  );
}
