import type { CalendarDate } from '@eixo/domain';

/** Leaves a cold function enough time to answer within the app's 15-second request timeout. */
export const CIOT_TIMEOUT_MS = 9_000;

/** The freight operation that a CIOT registers. */
export interface CiotOperation {
  reference: string;
  plannedDate: CalendarDate;
  contractor: { name: string; taxId: string };
  /** `null` when the company hauls with its own fleet. */
  hauler: { name: string; taxId: string; rntrc: string } | null;
  /** The vehicle, then its trailers. */
  plates: string[];
  places: string[];
  distanceKm: number;
  weightKg: number;
  freightCents: number;
  advanceCents: number;
}

export interface CiotRequest {
  companyId: string;
  /** A repeated key gets the code that the first request was granted. */
  idempotencyKey: string;
  operation: CiotOperation;
}

/** After `unavailable`, the institution may or may not have granted a code. */
export type CiotReply =
  | { status: 'granted'; code: string }
  | { status: 'refused'; reason: string }
  | { status: 'unavailable'; reason: string };

/** The payment institution that issues CIOT codes. */
export interface CiotGateway {
  /** Throws a `DomainError` when the gateway is not configured or its credentials are rejected. */
  requestCode(request: CiotRequest): Promise<CiotReply>;
}
