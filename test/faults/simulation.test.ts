import { RecordTransaction } from '@eixo/domain';

import { runSimulation } from './runSimulation';

afterEach(() => jest.restoreAllMocks());

test.each([1, 2])('every invariant holds for seed %i', async (seed) => {
  await expect(runSimulation(seed)).resolves.toBeUndefined();
});

test('the simulation fails when the idempotency check is removed', async () => {
  jest.spyOn(RecordTransaction.prototype, 'isReplay').mockResolvedValue(false);

  // Seed 4 loses the reply to a payment.
  await expect(runSimulation(4)).rejects.toThrow('was refused with common.conflict');
});
