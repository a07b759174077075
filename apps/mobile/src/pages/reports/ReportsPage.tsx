import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getReports, HistoryNotice } from '@/entities/report';
import { ExportButton } from '@/features/reportExport';
import { ScopePicker, useReportScope } from '@/features/reportScope';
import { useLocalQuery, useToday } from '@/shared/session';
import { QueryView } from '@/shared/ui';
import {
  AgingCard,
  CustomerRevenueCard,
  ResultCard,
  TripsCard,
  VehicleCostCard,
  WinRateCard,
} from '@/widgets/reports';
import { Screen, useRefreshControl } from '@/widgets/screen';

export function ReportsPage(): ReactNode {
  const { t } = useTranslation();
  const scopeState = useReportScope();
  const reports = useLocalQuery(getReports, { scope: scopeState.scope, today: useToday() });

  return (
    <Screen
      title={t('reports.title')}
      headerActions={<ExportButton scope={scopeState.scope} />}
      refreshControl={useRefreshControl()}
    >
      <ScopePicker {...scopeState} />
      <HistoryNotice />
      <QueryView query={reports}>
        {({ scope, months, days, vehicles, aging, customers, quotes }) => (
          // The key clears each chart's selection when the period changes.
          <Fragment key={scope.startDate + scope.endDate}>
            <ResultCard months={months} scope={scope} />
            <TripsCard days={days} period={scope} />
            <VehicleCostCard vehicles={vehicles} scope={scope} />
            <AgingCard totals={aging} />
            <CustomerRevenueCard customers={customers} scope={scope} />
            <WinRateCard totals={quotes} period={scope} />
          </Fragment>
        )}
      </QueryView>
    </Screen>
  );
}
