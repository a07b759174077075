import { canManageTaxDocument, DomainError, ROLES, type TaxDocumentKind, type User } from '@eixo/domain';

/** The roles that manage at least one kind of document. */
export const FISCAL_ROLES = ROLES.filter((role) => canManageTaxDocument(role, 'manifest'));

export function requireDocumentAccess({ role }: User, kind: TaxDocumentKind): void {
  if (!canManageTaxDocument(role, kind)) throw new DomainError('common.permissionDenied');
}
