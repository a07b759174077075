import {
  logServiceRequestSchema,
  PERMISSIONS,
  recordService,
  type ServiceRecord,
  voidServiceRecord,
  voidServiceRequestSchema,
} from '@eixo/domain';
import type { Query } from 'firebase-admin/firestore';

import { assertPhotosUploaded } from '../conferences/photos';
import { defineMemberCallable } from '../core/callable';

const roles = PERMISSIONS.serviceRecords.write;

function matchVehicleAndType({
  vehicleId,
  type,
}: Pick<ServiceRecord, 'vehicleId' | 'type'>): (query: Query) => Query {
  return (query) => query.where('vehicleId', '==', vehicleId).where('type', '==', type);
}

export const logService = defineMemberCallable(
  { roles, requestSchema: logServiceRequestSchema },
  ({ runTransaction }, request) =>
    runTransaction(async (transaction) => {
      await assertPhotosUploaded(transaction, 'serviceRecords', request.id, request.photoPaths);
      await recordService(
        transaction,
        request,
        await transaction.query('maintenancePlans', matchVehicleAndType(request)),
      );
    }),
);

export const voidService = defineMemberCallable(
  { roles, requestSchema: voidServiceRequestSchema },
  ({ runTransaction }, { id }) =>
    runTransaction(async (transaction) => {
      const service = await transaction.get('serviceRecords', id);
      // Refuelling resets no plan, so its long history is never read.
      const sameTypeServices =
        service.planBaselines.length > 0
          ? await transaction.query('serviceRecords', matchVehicleAndType(service))
          : [];
      await voidServiceRecord(transaction, id, sameTypeServices);
    }),
);
