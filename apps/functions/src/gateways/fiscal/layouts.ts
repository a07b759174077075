import type { TaxDocument } from '@eixo/domain';

export type DocumentKind = TaxDocument['kind'];
export type ServiceName = 'reception' | 'query' | 'status' | 'event';

interface Layout {
  /** The infix of the layout's tag names, as in `infCTeSupl` and `evCancMDFe`. */
  name: 'CTe' | 'MDFe';
  /** The prefix of its lower-case tag names, as in `cteProc` and `mdfeDadosMsg`. */
  prefix: 'cte' | 'mdfe';
  namespace: string;
  version: string;
  model: string;
  signedElement: string;
  eventSequenceLength: number;
  services: Record<ServiceName, { name: string; operation: string }>;
}

/** What differs between the CT-e and MDF-e protocols, which otherwise have one structure. */
export const LAYOUTS: Record<DocumentKind, Layout> = {
  transport: {
    name: 'CTe',
    prefix: 'cte',
    namespace: 'http://www.portalfiscal.inf.br/cte',
    version: '4.00',
    model: '57',
    signedElement: 'infCte',
    eventSequenceLength: 3,
    services: {
      reception: { name: 'CTeRecepcaoSincV4', operation: 'cteRecepcao' },
      query: { name: 'CTeConsultaV4', operation: 'cteConsultaCT' },
      status: { name: 'CTeStatusServicoV4', operation: 'cteStatusServicoCT' },
      event: { name: 'CTeRecepcaoEventoV4', operation: 'cteRecepcaoEvento' },
    },
  },
  manifest: {
    name: 'MDFe',
    prefix: 'mdfe',
    namespace: 'http://www.portalfiscal.inf.br/mdfe',
    version: '3.00',
    model: '58',
    signedElement: 'infMDFe',
    eventSequenceLength: 2,
    services: {
      reception: { name: 'MDFeRecepcaoSinc', operation: 'mdfeRecepcao' },
      query: { name: 'MDFeConsulta', operation: 'mdfeConsultaMDF' },
      status: { name: 'MDFeStatusServico', operation: 'mdfeStatusServicoMDF' },
      event: { name: 'MDFeRecepcaoEvento', operation: 'mdfeRecepcaoEvento' },
    },
  },
};

/** `tpEvento`, by the status that the event gives its document. */
export const EVENT_TYPE_CODES = { cancelled: '110111', closed: '110112' } as const;

export const ENVIRONMENT_CODES = { production: '1', test: '2' } as const;
