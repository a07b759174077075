import { SERVICE_TYPES, type ServiceType, type Vehicle } from '@eixo/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ServiceFields, useServiceForm } from '@/features/serviceLog';
import { useRecord } from '@/shared/session';
import { Inline, Plate, Text } from '@/shared/ui';
import { FormScreen, RecordScreen } from '@/widgets/screen';

export function ServiceFormPage(): ReactNode {
  const { t } = useTranslation();
  const { vehicleId = null, type } = useLocalSearchParams<{ vehicleId?: string; type?: string }>();
  return (
    <RecordScreen title={t('fleet.service.log')} query={useRecord('vehicles', vehicleId)}>
      {(vehicle) => (
        <ServiceForm vehicle={vehicle} initialType={SERVICE_TYPES.find((value) => value === type) ?? null} />
      )}
    </RecordScreen>
  );
}

function ServiceForm({
  vehicle,
  initialType,
}: {
  vehicle: Vehicle;
  initialType: ServiceType | null;
}): ReactNode {
  const { t } = useTranslation();
  const { form, submit, discardDraft } = useServiceForm(vehicle, initialType);
  return (
    <FormScreen
      title={t('fleet.service.log')}
      offlineMessage={t('fleet.service.offline')}
      form={form}
      submits={[{ label: t('fleet.service.save'), action: submit }]}
      onDiscard={discardDraft}
    >
      <Inline gap="md">
        <Plate plate={vehicle.plate} />
        <Text weight="semibold" numberOfLines={1} fill>
          {vehicle.model}
        </Text>
      </Inline>
      <ServiceFields control={form.control} vehicle={vehicle} />
    </FormScreen>
  );
}
