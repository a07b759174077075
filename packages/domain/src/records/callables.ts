import type { ErrorCode, ErrorParams } from '../core';
import type { RecordPath } from './collections';

export const FUNCTIONS_REGION = 'southamerica-east1';

export interface CallableResponse<Result> {
  result: Result;
  /** The records that hold the call's result. The app refetches them before it reports success. */
  paths: RecordPath[];
}

/** The `details` of an `HttpsError` that carries a `DomainError`. */
export interface CallableErrorDetails {
  code: ErrorCode;
  params: ErrorParams;
}
