import { getFieldPath } from './getFieldPath';

test.each([
  ['fiscalSettings', 'ibsCbsRates', '/company/fiscal/taxes'],
  ['fiscalSettings', 'address', '/company/fiscal/registration'],
  ['companies', 'pixKey', '/company/details'],
  ['customers', 'address', '/customers/record/edit'],
  ['loads', 'charge', '/loads/record/edit'],
  ['loads', 'senderAddress', '/loads/record/edit?section=fiscal'],
  ['loads', 'transportDocument', '/loads/record'],
  ['trips', 'ciot', '/trips/record'],
  ['vehicles', 'tare', '/vehicles/record/edit'],
] as const)('links %s.%s to %s', (collection, field, expectedPath) => {
  expect(getFieldPath({ collection, field, id: 'record', recordName: 'Record' })).toBe(expectedPath);
});
