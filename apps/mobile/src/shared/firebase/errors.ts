import { type CallableErrorDetails, DomainError, type ErrorCode } from '@eixo/domain';
import { FirebaseError } from 'firebase/app';
import { TimeoutError } from 'p-timeout';

const FIREBASE_ERROR_CODES: Record<string, ErrorCode> = {
  'auth/email-already-in-use': 'auth.emailInUse',
  'auth/invalid-credential': 'auth.wrongCredentials',
  'auth/invalid-email': 'common.invalidEmail',
  'auth/network-request-failed': 'common.unreachable',
  'auth/too-many-requests': 'auth.tooManyAttempts',
  'auth/user-disabled': 'auth.accountDisabled',
  'auth/user-not-found': 'auth.wrongCredentials',
  'auth/weak-password': 'auth.passwordTooShort',
  'auth/wrong-password': 'auth.wrongCredentials',
  'deadline-exceeded': 'common.timeout',
  'permission-denied': 'common.permissionDenied',
  unavailable: 'common.unreachable',
  // Firestore's Lite client reports a failed HTTP request as `unknown`.
  unknown: 'common.unreachable',
  'functions/deadline-exceeded': 'common.timeout',
  // The Functions SDK reports a failed HTTP request as `internal`.
  'functions/internal': 'common.unreachable',
  'functions/unauthenticated': 'common.permissionDenied',
  'functions/unavailable': 'common.unreachable',
};

const RETRYABLE_CODES: ErrorCode[] = [
  'common.offline',
  'common.timeout',
  'common.unreachable',
  'common.unexpected',
];

/** Maps any failure to a code that has a translation. */
export function toDomainError(error: unknown): DomainError {
  if (error instanceof DomainError) return error;
  if (error instanceof TimeoutError) return new DomainError('common.timeout');
  if (!(error instanceof FirebaseError))
    return new DomainError('common.unexpected', { cause: String(error) });

  const { details } = error as { details?: CallableErrorDetails };
  if (details) return new DomainError(details.code, details.params);
  return new DomainError(FIREBASE_ERROR_CODES[error.code] ?? 'common.unexpected', { cause: error.message });
}

/** Whether the same request may succeed when it is sent again. */
export function isRetryable(error: DomainError): boolean {
  return RETRYABLE_CODES.includes(error.code);
}
