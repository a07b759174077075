import type { Authority } from '../authority/endpoints';
import type { IssuedDocument } from '../FiscalGateway';
import { ENVIRONMENT_CODES, LAYOUTS } from '../layouts';
import { getStateIbgeCode } from '../states';
import { buildXml } from '../xml';

export function buildQueryRequest({ kind, environment, accessKey }: IssuedDocument): string {
  const { name, namespace, version } = LAYOUTS[kind];
  return buildXml({
    [`consSit${name}`]: {
      '@xmlns': namespace,
      '@versao': version,
      tpAmb: ENVIRONMENT_CODES[environment],
      xServ: 'CONSULTAR',
      [`ch${name}`]: accessKey,
    },
  });
}

export function buildStatusRequest({ kind, environment, state }: Authority): string {
  const { name, namespace, version } = LAYOUTS[kind];
  return buildXml({
    [`consStatServ${name}`]: {
      '@xmlns': namespace,
      '@versao': version,
      tpAmb: ENVIRONMENT_CODES[environment],
      cUF: kind === 'transport' ? getStateIbgeCode(state) : undefined,
      xServ: 'STATUS',
    },
  });
}
