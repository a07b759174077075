import { canRead, canWrite, type CollectionName, type Role } from '@eixo/domain';

type AccessRule = (role: Role) => boolean;

const allowEveryRole: AccessRule = () => true;
const requireRead =
  (collection: CollectionName): AccessRule =>
  (role) =>
    canRead(role, collection);
const requireWrite =
  (collection: CollectionName): AccessRule =>
  (role) =>
    canWrite(role, collection);

/** By a route's first segment. `edit` guards its `new` and `edit` routes. An unlisted segment is denied. */
const ROUTE_ACCESS: Record<string, { view: AccessRule; edit?: AccessRule }> = {
  '(tabs)': { view: allowEveryRole },
  index: { view: allowEveryRole },
  attention: { view: allowEveryRole },
  search: { view: allowEveryRole },
  settings: { view: allowEveryRole },
  company: { view: requireWrite('companies') },
  customers: { view: requireWrite('customers') },
  quotes: { view: requireWrite('quotes') },
  loads: { view: requireRead('trips'), edit: requireWrite('loads') },
  invoices: { view: requireWrite('loads') },
  'tax-documents': { view: requireRead('taxDocuments') },
  trips: { view: requireWrite('trips') },
  aggregates: { view: requireRead('aggregates'), edit: requireWrite('aggregates') },
  drivers: { view: requireRead('drivers'), edit: requireWrite('drivers') },
  conference: { view: requireWrite('conferences') },
  checks: { view: requireRead('conferences') },
  outbox: { view: requireWrite('photos') },
  finance: { view: requireWrite('financeEntries') },
  reports: { view: requireRead('financeEntries') },
  fleet: { view: requireWrite('vehicles') },
  vehicles: { view: requireRead('vehicles'), edit: requireWrite('vehicles') },
};

/** `path` is a route name such as `loads/[id]/edit` or a path such as `/loads/new`. */
export function canOpenRoute(role: Role, path: string): boolean {
  const segments = path.split('?')[0]?.split('/').filter(Boolean) ?? [];
  const access = ROUTE_ACCESS[segments[0] ?? 'index'];
  const isEditRoute = segments.includes('new') || segments.includes('edit');
  return ((isEditRoute ? access?.edit : undefined) ?? access?.view)?.(role) ?? false;
}
