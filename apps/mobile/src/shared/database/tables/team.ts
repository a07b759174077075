import type { Company, CompanyRates, DeletionRequest, Invitation, User } from '@eixo/domain';

import type { TableDefinition } from '../tableDefinition';

export const companies: TableDefinition<Company> = {};

export const companyRates: TableDefinition<CompanyRates> = {};

export const users: TableDefinition<User> = {};

export const invitations: TableDefinition<Invitation> = {
  columns: { status: (invitation) => invitation.status },
};

export const deletionRequests: TableDefinition<DeletionRequest> = {
  columns: { status: (request) => request.status },
};
