import { getOfficialServiceUrl } from './endpoints';

test.each([
  ['transport', 'SP', 'production', 'https://nfe.fazenda.sp.gov.br/CTeWS/WS/CTeConsultaV4.asmx'],
  ['transport', 'PE', 'test', 'https://homologacao.nfe.fazenda.sp.gov.br/CTeWS/WS/CTeConsultaV4.asmx'],
  ['transport', 'MG', 'test', 'https://hcte.fazenda.mg.gov.br/cte/services/CTeConsultaV4'],
  ['transport', 'BA', 'production', 'https://cte.svrs.rs.gov.br/ws/CTeConsultaV4/CTeConsultaV4.asmx'],
  ['manifest', 'SP', 'test', 'https://mdfe-homologacao.svrs.rs.gov.br/ws/MDFeConsulta/MDFeConsulta.asmx'],
] as const)('selects the %s endpoint of %s in %s', (kind, state, environment, expectedUrl) => {
  expect(getOfficialServiceUrl({ kind, state, environment }, 'query')).toBe(expectedUrl);
});
