import { fieldOverrides, indexes } from '../../firestore.indexes.json';

const EQUALITY_OPERATORS = ['EQUAL', 'IN', 'ARRAY_CONTAINS', 'ARRAY_CONTAINS_ANY', 'IS_NULL'];

function listFilters(where): { fieldPath: string; isEquality: boolean }[] {
  if (!where) return [];
  if (where.compositeFilter) return where.compositeFilter.filters.flatMap(listFilters);
  const { field, op } = where.fieldFilter ?? where.unaryFilter;
  return [{ fieldPath: field.fieldPath, isEquality: EQUALITY_OPERATORS.includes(op) }];
}

/** Describes the index that production Firestore would demand for `structuredQuery`, or returns `null`. */
export function findMissingIndex({ from: [{ collectionId }], where, orderBy = [] }): string | null {
  const filters = listFilters(where).filter(({ fieldPath }) => fieldPath !== '__name__');
  const equalityFields = [
    ...new Set(filters.filter(({ isEquality }) => isEquality).map(({ fieldPath }) => fieldPath)),
  ].sort();
  const order = new Map<string, string>(orderBy.map(({ field, direction }) => [field.fieldPath, direction]));
  order.delete('__name__');
  for (const { fieldPath, isEquality } of filters) {
    if (!isEquality && !order.has(fieldPath)) order.set(fieldPath, 'ASCENDING');
  }
  const describeIndex = (equalities: string[], orderings: string[][]) =>
    `${collectionId}: ${[...equalities, ...orderings.map((ordering) => ordering.join(' '))].join(', ')}`;
  const requiredIndex = describeIndex(equalityFields, [...order]);

  // Single-field indexes serve any number of equalities, or one ordered field alone.
  if (order.size === 0 || (order.size === 1 && equalityFields.length === 0)) {
    const usedFields = [...equalityFields, ...order.keys()];
    const isExempt = fieldOverrides.some(
      (override) => override.collectionGroup === collectionId && usedFields.includes(override.fieldPath),
    );
    return isExempt ? requiredIndex : null;
  }

  const isDeclared = indexes.some(({ collectionGroup, fields }) => {
    const equalities = fields.slice(0, equalityFields.length).map(({ fieldPath }) => fieldPath);
    const orderings = fields.slice(equalityFields.length).map((field) => [field.fieldPath, field.order]);
    return collectionGroup === collectionId && describeIndex(equalities.sort(), orderings) === requiredIndex;
  });
  return isDeclared ? null : requiredIndex;
}

/** The emulator enforces no index, so this records every query that the Admin SDK or the app sends. */
function recordQueries(): object[] {
  const queries: object[] = [];

  const sendRequest = globalThis.fetch;
  globalThis.fetch = async (input, init) => {
    if (input instanceof Request && input.method === 'POST' && input.url.includes('/Listen/channel')) {
      for (const message of new URLSearchParams(await input.clone().text()).values()) {
        if (message.includes('structuredQuery'))
          queries.push(JSON.parse(message).addTarget.query.structuredQuery);
      }
    }
    if (String(input).includes(':runQuery')) queries.push(JSON.parse(init.body).structuredQuery);
    return sendRequest(input, init);
  };

  const { Query } = jest.requireActual('firebase-admin/firestore');
  const { toStructuredQuery } = Query.prototype;
  Query.prototype.toStructuredQuery = function () {
    const query = toStructuredQuery.call(this);
    queries.push(query);
    return query;
  };
  return queries;
}

/** Every query since the last test ended. */
export const recordedQueries = recordQueries();
