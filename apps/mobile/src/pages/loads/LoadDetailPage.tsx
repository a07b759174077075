import { canRead, formatReference, type Load, type LoadCharge } from '@eixo/domain';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivitySection } from '@/entities/activity';
import { getLoadStep, LOAD_STEPS, LoadStatusBadge, useLoadWithCharge } from '@/entities/load';
import { TripRow } from '@/entities/trip';
import { AcceptDiscrepancySheet, AssignToTripSheet } from '@/features/tripLoads';
import { useCurrentUser, useRecord } from '@/shared/session';
import { ActionMenu, ButtonRow, DetailHeader, Plate, RowGroup, Section, Stepper } from '@/shared/ui';
import { LoadChecksSection } from '@/widgets/conferences';
import { RecordScreen, Screen } from '@/widgets/screen';
import { TransportDocumentSection } from '@/widgets/taxDocuments';

import {
  BillingSection,
  CargoSection,
  InvoicesSection,
  MissingFieldRows,
  RelatedSection,
} from './loadSections';
import { type LoadSheetName, useLoadCommands } from './useLoadCommands';

const STAGES = ['registered', 'checked', 'inTransit', 'delivered'] as const;

export function LoadDetailPage(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordScreen title={t('loads.detail.title')} query={useLoadWithCharge(id)}>
      {(records) => <LoadDetail {...records} />}
    </RecordScreen>
  );
}

function LoadDetail({ load, charge }: { load: Load; charge: LoadCharge | null }): ReactNode {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<LoadSheetName | null>(null);
  const closeSheet = (): void => setSheet(null);
  const trip = useRecord('trips', load.trip?.id ?? null).data;
  const showsBilling = canRead(useCurrentUser().role, 'loadCharges') && load.status !== 'cancelled';
  const step = getLoadStep(load, showsBilling && !charge?.receivableId);
  const { stageIndex } = LOAD_STEPS[step];
  const { buttons, menuActions, bill } = useLoadCommands({ load, charge, step, openSheet: setSheet });

  return (
    <Screen
      title={t('loads.detail.numberedTitle', { reference: formatReference('loads', load.number) })}
      headerActions={<ActionMenu actions={menuActions} />}
      bottomBar={buttons.length > 0 && <ButtonRow buttons={buttons} />}
    >
      <DetailHeader
        badges={<LoadStatusBadge load={load} />}
        accessory={load.trip?.plate ? <Plate plate={load.trip.plate} /> : undefined}
        headline={t(`loads.detail.headlines.${step}`, {
          trip: load.trip ? formatReference('trips', load.trip.number) : '',
        })}
        subtitle={[load.customerName, load.description].filter(Boolean).join(' · ')}
      >
        {stageIndex !== null && (
          <Stepper
            labels={STAGES.map((stage) => t(`loads.detail.stages.${stage}`))}
            currentIndex={stageIndex}
          />
        )}
      </DetailHeader>
      <MissingFieldRows load={load} />
      {step === 'resolveDiscrepancy' && <LoadChecksSection load={load} />}
      <CargoSection load={load} />
      <TransportDocumentSection load={load} />
      <InvoicesSection load={load} />
      {step !== 'resolveDiscrepancy' && <LoadChecksSection load={load} />}
      {trip && (
        <Section title={t('loads.detail.trip')}>
          <RowGroup>
            <TripRow trip={trip} />
          </RowGroup>
        </Section>
      )}
      {showsBilling && <BillingSection load={load} charge={charge} bill={bill} />}
      <RelatedSection load={load} />
      <ActivitySection collection="loads" recordId={load.id} />
      {sheet === 'assignToTrip' && <AssignToTripSheet load={load} onDismiss={closeSheet} />}
      {sheet === 'acceptDiscrepancy' && <AcceptDiscrepancySheet load={load} onDismiss={closeSheet} />}
    </Screen>
  );
}
