import {
  type Actor,
  type CallableErrorDetails,
  type CallableResponse,
  DomainError,
  parseOrThrow,
  type RecordPath,
  type Role,
  type User,
} from '@eixo/domain';
import { type CallableFunction, type CallableRequest, HttpsError, onCall } from 'firebase-functions/https';
import type * as z from 'zod';

import type { Dependencies } from './dependencies';
import {
  readSnapshot,
  runReadOnlyTransaction,
  runRecordTransaction,
  type ServerTransaction,
} from './transaction';

export type Callable<Result> = CallableFunction<unknown, Promise<CallableResponse<Result>>>;

/** The context of a signed-in caller who may not belong to a company yet. */
export interface AccountContext extends Dependencies {
  userId: string;
  email: string;
}

/** The context of an active member of a company. */
export interface MemberContext extends Dependencies {
  user: User;
  actor: Actor;
  /** The app refetches the records that hold the result of `work` before it reports success. */
  runTransaction<Result>(work: (transaction: ServerTransaction) => Promise<Result>): Promise<Result>;
  /** For `work` that only reads. It locks nothing, and the app refetches nothing. */
  readRecords<Result>(work: (transaction: ServerTransaction) => Promise<Result>): Promise<Result>;
}

export async function findUser({ firestore }: Dependencies, userId: string): Promise<User | null> {
  return readSnapshot(await firestore.collection('users').doc(userId).get()) as User | null;
}

/** A callable for an active user whose token matches their `users` document and who has one of `roles`. */
export function defineMemberCallable<Schema extends z.ZodType, Result>(
  definition: { roles: readonly Role[]; requestSchema: Schema },
  handleRequest: (context: MemberContext, request: z.output<Schema>) => Promise<Result>,
): (dependencies: Dependencies) => Callable<Result> {
  return (dependencies) =>
    createCallable(async ({ uid, token }, data) => {
      const user = await findUser(dependencies, uid);
      const isCurrentToken = user?.active && user.companyId === token.companyId && user.role === token.role;
      if (!isCurrentToken || !definition.roles.includes(user.role))
        throw new DomainError('common.permissionDenied');

      const actor = { userId: uid, companyId: user.companyId };
      const paths = new Map<string, RecordPath>();
      const runTransaction: MemberContext['runTransaction'] = (work) =>
        runRecordTransaction(dependencies, actor, async (transaction) => {
          const result = await work(transaction);
          for (const path of await transaction.listPaths()) paths.set(`${path.collection}/${path.id}`, path);
          return result;
        });
      const readRecords: MemberContext['readRecords'] = (work) =>
        runReadOnlyTransaction(dependencies, actor, work);
      const request = parseOrThrow(definition.requestSchema, data);
      const result = await handleRequest(
        { ...dependencies, user, actor, runTransaction, readRecords },
        request,
      );
      return { result, paths: [...paths.values()] };
    });
}

/** A callable for any signed-in user. */
export function defineAccountCallable<Schema extends z.ZodType, Result>(
  requestSchema: Schema,
  handleRequest: (context: AccountContext, request: z.output<Schema>) => Promise<Result>,
): (dependencies: Dependencies) => Callable<Result> {
  return (dependencies) =>
    createCallable(async ({ uid, token }, data) => {
      const context = { ...dependencies, userId: uid, email: token.email ?? '' };
      return { result: await handleRequest(context, parseOrThrow(requestSchema, data)), paths: [] };
    });
}

function createCallable<Result>(
  handleCall: (
    auth: NonNullable<CallableRequest['auth']>,
    data: unknown,
  ) => Promise<CallableResponse<Result>>,
): Callable<Result> {
  return onCall(async ({ auth, data }) => {
    if (!auth) throw new HttpsError('unauthenticated', 'The request has no ID token.');
    try {
      return await handleCall(auth, data);
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      const details: CallableErrorDetails = { code: error.code, params: error.params };
      const status = error.code === 'common.permissionDenied' ? 'permission-denied' : 'failed-precondition';
      throw new HttpsError(status, error.message, details);
    }
  });
}
