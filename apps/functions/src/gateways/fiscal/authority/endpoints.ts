import type { FiscalEnvironment } from '@eixo/domain';

import { type DocumentKind, LAYOUTS, type ServiceName } from '../layouts';

/** Identifies the web services that authorize a document. `state` is the issuer's. */
export interface Authority {
  kind: DocumentKind;
  environment: FiscalEnvironment;
  state: string;
}

/** `{service}` in `serviceUrl` stands for the service's name. */
type Endpoints = Record<FiscalEnvironment, { serviceUrl: string; qrCodeUrl: string }>;

const SAO_PAULO: Endpoints = {
  test: {
    serviceUrl: 'https://homologacao.nfe.fazenda.sp.gov.br/CTeWS/WS/{service}.asmx',
    qrCodeUrl: 'https://homologacao.nfe.fazenda.sp.gov.br/CTeConsulta/qrCode',
  },
  production: {
    serviceUrl: 'https://nfe.fazenda.sp.gov.br/CTeWS/WS/{service}.asmx',
    qrCodeUrl: 'https://nfe.fazenda.sp.gov.br/CTeConsulta/qrCode',
  },
};

/** Every other state, and every MDF-e, uses the shared SVRS services. */
const TRANSPORT_ENDPOINTS: Record<string, Endpoints> = {
  AP: SAO_PAULO,
  PE: SAO_PAULO,
  RR: SAO_PAULO,
  SP: SAO_PAULO,
  MG: {
    test: {
      serviceUrl: 'https://hcte.fazenda.mg.gov.br/cte/services/{service}',
      qrCodeUrl: 'https://portalcte.fazenda.mg.gov.br/portalcte/sistema/qrcode.xhtml',
    },
    production: {
      serviceUrl: 'https://cte.fazenda.mg.gov.br/cte/services/{service}',
      qrCodeUrl: 'https://portalcte.fazenda.mg.gov.br/portalcte/sistema/qrcode.xhtml',
    },
  },
  MS: {
    test: {
      serviceUrl: 'https://homologacao.cte.ms.gov.br/ws/{service}',
      qrCodeUrl: 'http://www.dfe.ms.gov.br/cte/qrcode',
    },
    production: {
      serviceUrl: 'https://producao.cte.ms.gov.br/ws/{service}',
      qrCodeUrl: 'http://www.dfe.ms.gov.br/cte/qrcode',
    },
  },
  MT: {
    test: {
      serviceUrl: 'https://homologacao.sefaz.mt.gov.br/ctews2/services/{service}',
      qrCodeUrl: 'https://homologacao.sefaz.mt.gov.br/cte/qrcode',
    },
    production: {
      serviceUrl: 'https://cte.sefaz.mt.gov.br/ctews2/services/{service}',
      qrCodeUrl: 'https://www.sefaz.mt.gov.br/cte/qrcode',
    },
  },
  PR: {
    test: {
      serviceUrl: 'https://homologacao.cte.fazenda.pr.gov.br/cte4/{service}',
      qrCodeUrl: 'http://www.fazenda.pr.gov.br/cte/qrcode',
    },
    production: {
      serviceUrl: 'https://cte.fazenda.pr.gov.br/cte4/{service}',
      qrCodeUrl: 'http://www.fazenda.pr.gov.br/cte/qrcode',
    },
  },
};

function getSvrsEndpoints(prefix: string): Endpoints {
  const qrCodeUrl = `https://dfe-portal.svrs.rs.gov.br/${prefix}/qrCode`;
  const path = 'svrs.rs.gov.br/ws/{service}/{service}.asmx';
  return {
    test: { serviceUrl: `https://${prefix}-homologacao.${path}`, qrCodeUrl },
    production: { serviceUrl: `https://${prefix}.${path}`, qrCodeUrl },
  };
}

function getEndpoints({ kind, state }: Authority): Endpoints {
  const stateEndpoints = kind === 'transport' ? TRANSPORT_ENDPOINTS[state] : undefined;
  return stateEndpoints ?? getSvrsEndpoints(LAYOUTS[kind].prefix);
}

export function getOfficialServiceUrl(authority: Authority, service: ServiceName): string {
  const { serviceUrl } = getEndpoints(authority)[authority.environment];
  return serviceUrl.replaceAll('{service}', LAYOUTS[authority.kind].services[service].name);
}

export function getQrCodeUrl(authority: Authority): string {
  return getEndpoints(authority)[authority.environment].qrCodeUrl;
}
