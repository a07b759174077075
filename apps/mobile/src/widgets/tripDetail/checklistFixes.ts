import { canRunTripCommand, type DepartureAdvisory, type DepartureBlocker, type Role } from '@eixo/domain';
import { router } from 'expo-router';

import { canOpenRoute } from '@/shared/navigation';

import type { TripSheet } from './TripSheets';

export interface FixHandlers {
  onOpenSheet(sheet: TripSheet): void;
  onRequestCiot(): void;
  onShowManifest(): void;
}

export interface ChecklistFix {
  /** A key of `trips.checklist.fixes`. */
  verb: 'choose' | 'add' | 'request' | 'check' | 'review' | 'open' | 'change';
  run(): void;
}

/** Where a checklist row leads `role`: to the fix, or to the record when the fix is another role's. */
export function getChecklistFix(
  item: DepartureBlocker | DepartureAdvisory,
  { tripId, role, onOpenSheet, onRequestCiot, onShowManifest }: FixHandlers & { tripId: string; role: Role },
): ChecklistFix {
  const linkTo = (verb: ChecklistFix['verb'], href: string): ChecklistFix => ({
    verb,
    run: () => router.push(href),
  });

  switch (item.kind) {
    case 'vehicleMissing':
      return linkTo('choose', `/trips/${tripId}/edit`);
    case 'vehicleBusy':
    case 'driverBusy':
    case 'overweight':
      return linkTo('change', `/trips/${tripId}/edit`);
    case 'stopsMissing':
      return { verb: 'add', run: () => onOpenSheet({ kind: 'stop', stopId: null }) };
    case 'legsUnreviewed':
      return { verb: 'review', run: () => onOpenSheet({ kind: 'stop', stopId: item.stopId }) };
    case 'ciotMissing':
      return { verb: 'request', run: onRequestCiot };
    case 'loadUnchecked':
      return canOpenRoute(role, '/conference')
        ? linkTo('check', `/conference/${item.loadId}?stage=loading`)
        : linkTo('open', `/loads/${item.loadId}`);
    case 'loadDiscrepancy':
      return canRunTripCommand(role, 'acceptDiscrepancy')
        ? { verb: 'review', run: () => onOpenSheet({ kind: 'discrepancy', loadId: item.loadId }) }
        : linkTo('review', `/loads/${item.loadId}`);
    case 'taxDocumentMissing':
      return linkTo('open', `/loads/${item.loadId}`);
    case 'manifestMissing':
      return { verb: 'open', run: onShowManifest };
    case 'maintenanceDue':
      return linkTo('open', `/vehicles/${item.vehicleId}`);
  }
}
