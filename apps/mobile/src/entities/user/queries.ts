import { defineQuery, sql } from '@/shared/database';

/** Everyone whose personal data is not erased, active users first. */
export const listMembers = defineQuery('listMembers', ['users'], (cache) =>
  cache.listRecords('users', sql`WHERE erased = 0 ORDER BY active DESC, sort_name`),
);

/** Includes the expired ones, which can be sent again. */
export const listPendingInvitations = defineQuery('listPendingInvitations', ['invitations'], (cache) =>
  cache.listRecords('invitations', sql`WHERE status = 'pending' ORDER BY email`),
);

export const listUsersAwaitingDeletion = defineQuery(
  'listUsersAwaitingDeletion',
  ['users', 'deletionRequests'],
  (cache) =>
    cache.listRecords(
      'users',
      sql`WHERE id IN (SELECT id FROM deletionRequests WHERE status = 'received') ORDER BY sort_name`,
    ),
);
