import {
  type Company,
  type CompanyRates,
  type DeletionRequest,
  type Invitation,
  normalizeSearchText,
  type User,
} from '@eixo/domain';

import type { TableDefinition } from '../tableDefinition';

export const companies: TableDefinition<Company> = {};

export const companyRates: TableDefinition<CompanyRates> = {};

export const users: TableDefinition<User> = {
  columns: {
    erased: (user) => Number(user.erasedAt !== null),
    active: (user) => Number(user.active),
    sort_name: (user) => normalizeSearchText(user.name),
  },
  indexes: ['erased, active DESC, sort_name'],
};

export const invitations: TableDefinition<Invitation> = {
  columns: { status: (invitation) => invitation.status, email: (invitation) => invitation.email },
  indexes: ['status, email'],
};

export const deletionRequests: TableDefinition<DeletionRequest> = {
  columns: { status: (request) => request.status },
  indexes: ['status'],
};
