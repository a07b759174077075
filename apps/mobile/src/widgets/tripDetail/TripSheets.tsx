import type { ReactNode } from 'react';

import type { TripOverview } from '@/entities/trip';
import { ManualCiotSheet } from '@/features/ciot';
import { AcceptDiscrepancySheet } from '@/features/tripLoads';
import { StopSheet } from '@/features/trips';
import { CancelTripSheet, CloseTripSheet, DeliverTripSheet } from '@/features/tripTransitions';

/** The sheets that several parts of the trip screen can open. */
export type TripSheet =
  | { kind: 'deliver' | 'close' | 'cancel' | 'abort' | 'manualCiot' }
  | { kind: 'stop'; stopId: string | null }
  | { kind: 'discrepancy'; loadId: string };

interface TripSheetsProps {
  overview: TripOverview;
  sheet: TripSheet;
  onDismiss(): void;
}

export function TripSheets({ overview, sheet, onDismiss }: TripSheetsProps): ReactNode {
  const { trip, loads, vehicles } = overview;
  switch (sheet.kind) {
    case 'deliver':
      return <DeliverTripSheet overview={overview} onDismiss={onDismiss} />;
    case 'close':
      return vehicles[0] && <CloseTripSheet trip={trip} vehicle={vehicles[0]} onDismiss={onDismiss} />;
    case 'cancel':
    case 'abort':
      return <CancelTripSheet trip={trip} action={sheet.kind} onDismiss={onDismiss} />;
    case 'manualCiot':
      return <ManualCiotSheet trip={trip} onDismiss={onDismiss} />;
    case 'stop':
      return <StopSheet trip={trip} stopId={sheet.stopId} onDismiss={onDismiss} />;
    case 'discrepancy': {
      const load = loads.find(({ id }) => id === sheet.loadId);
      return load && <AcceptDiscrepancySheet load={load} onDismiss={onDismiss} />;
    }
  }
}
