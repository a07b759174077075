import type { CiotGateway } from './CiotGateway';

export function createProductionCiotGateway(
  _getSettings: () => { baseUrl: string; token: string },
): CiotGateway {
  return {};
}
