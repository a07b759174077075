import { createFormatter, DEFAULT_TIME_ZONE } from '@eixo/domain';

import { createI18n } from '@/shared/i18n/createI18n';

import { buildRecord } from '../../../../../../dev/seed/recordBuilders';
import { createTestCache } from '../../../../../../test/support/testCache';
import { REPORT_TABLE_BUILDERS, type ReportName } from './reportTables';

const date = '2027-01-01';
const records = {
  customers: [buildRecord('customers', 'company', { id: 'customer' })],
  vehicles: [buildRecord('vehicles', 'company', { id: 'vehicle' })],
  trips: [
    buildRecord('trips', 'company', {
      status: 'closed',
      vehicleId: 'vehicle',
      startedDate: date,
      deliveredDate: date,
    }),
  ],
  financeEntries: [
    buildRecord('financeEntries', 'company', { customerId: 'customer', amountCents: 100_010, dueDate: date }),
    buildRecord('financeEntries', 'company', {
      kind: 'payable',
      vehicleId: 'vehicle',
      amountCents: 125_000,
      dueDate: date,
    }),
  ],
  quotes: (['accepted', 'rejected'] as const).map((status) =>
    buildRecord('quotes', 'company', { status, quoteDate: date }),
  ),
};

test.each<[ReportName, object]>([
  [
    'result',
    {
      De: '01/01/2027',
      Até: '31/01/2027',
      'Receita (R$)': 1000.1,
      'Custos (R$)': 1250,
      'Resultado (R$)': -249.9,
    },
  ],
  ['trips', { Data: '01/01/2027', Viagens: 1 }],
  ['vehicles', { Placa: 'RKT4B27', 'Custos (R$)': 1250, 'Distância (km)': 500, 'Custo por km (R$)': 2.5 }],
  ['aging', { Atraso: 'A vencer', Lançamentos: 1, 'Saldo em aberto (R$)': 1000.1 }],
  ['customers', { Cliente: 'Móveis Aurora', 'Receita (R$)': 1000.1 }],
  ['quotes', { Situação: 'Aceitas', Cotações: 1, 'Valor (R$)': 3070, 'Conversão (%)': 50 }],
])('the %s table has each value under its heading', async (name, expected) => {
  const [headings, firstRow] = await REPORT_TABLE_BUILDERS[name]({
    cache: await createTestCache(records),
    scope: { basis: 'dueDate', startDate: date, endDate: '2027-01-31', today: date },
    t: createI18n('pt-BR').t,
    formatter: createFormatter('pt-BR', DEFAULT_TIME_ZONE),
  });

  expect(Object.fromEntries(headings.map((heading, index) => [heading, firstRow[index]]))).toEqual(expected);
});
