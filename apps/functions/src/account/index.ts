export { refreshClaims } from './claims';
export { createCompany } from './createCompany';
