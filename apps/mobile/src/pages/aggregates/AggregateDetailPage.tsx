import { type Aggregate, canRead } from '@eixo/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PayeeAccount } from '@/entities/pix';
import { VehicleRow } from '@/entities/vehicle';
import { useRecord, useWorkspace } from '@/shared/session';
import { RowGroup } from '@/shared/ui';
import { PersonDetailScreen } from '@/widgets/people';
import { RecordScreen } from '@/widgets/screen';

export function AggregateDetailPage(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordScreen title={t('trips.aggregates.detailTitle')} query={useRecord('aggregates', id)}>
      {(aggregate) => <AggregateDetail aggregate={aggregate} />}
    </RecordScreen>
  );
}

function AggregateDetail({ aggregate }: { aggregate: Aggregate }): ReactNode {
  const canReadAccount = canRead(useWorkspace().role, 'aggregateBankAccounts');
  const vehicle = useRecord('vehicles', aggregate.vehicleId).data;

  return (
    <PersonDetailScreen collection="aggregates" person={aggregate}>
      {vehicle && (
        <RowGroup>
          <VehicleRow vehicle={vehicle} />
        </RowGroup>
      )}
      {canReadAccount && <PayeeAccount aggregateId={aggregate.id} />}
    </PersonDetailScreen>
  );
}
