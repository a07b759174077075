import type { Dependencies } from '../../core/dependencies';
import type { FiscalGateway } from './FiscalGateway';

export function createSefazGateway(
  _dependencies: Pick<Dependencies, 'firestore' | 'clock' | 'getCertificateSecret'>,
): FiscalGateway {
  return {} as FiscalGateway;
}
