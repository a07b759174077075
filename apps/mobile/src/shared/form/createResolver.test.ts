import { nameSchema, taxIdSchema } from '@eixo/domain';
import * as z from 'zod';

import { createResolver } from './createResolver';

const resolveValues = (values) =>
  createResolver(z.object({ taxId: taxIdSchema, stops: z.array(z.object({ place: nameSchema })) }))(
    values,
    undefined,
    { fields: {}, shouldUseNativeValidation: false },
  );

test('valid values resolve to their parsed form', () => {
  expect(resolveValues({ taxId: '11.222.333/0001-81', stops: [{ place: ' Santos ' }] })).toEqual({
    values: { taxId: '11222333000181', stops: [{ place: 'Santos' }] },
    errors: {},
  });
});

test('a field with several issues reports the first', () => {
  expect(resolveValues({ taxId: '', stops: [] }).errors.taxId.message).toBe('common.required');
});

test('an issue in a list is reported at its index', () => {
  const { errors } = resolveValues({ taxId: '11222333000181', stops: [{ place: 'Santos' }, { place: '' }] });
  expect(errors.stops.map((stop) => stop.place.message)).toEqual([undefined, 'common.required']);
});
