import { addCalendarDays, type Aggregate, type PixKey, toFiscalText, type Vehicle } from '@eixo/domain';

import type { ManifestSubject } from '../FiscalGateway';
import { formatStateTime } from '../states';
import type { XmlElement } from '../xml';
import { buildTaxId, type DocumentContext, formatCents, isCpf, requireValue } from './elements';

const WHEEL_TYPES: Record<Vehicle['kind'], string> = {
  truck: '01',
  lightTruck: '02',
  tractor: '03',
  van: '04',
  utility: '05',
  trailer: '06',
};

const BODY_TYPES: Record<Vehicle['bodyType'], string> = {
  none: '00',
  open: '01',
  closed: '02',
  bulk: '03',
  container: '04',
  curtain: '05',
};

const OWNER_TYPES = { aggregateDriver: '0', other: '2' } as const;
const CIOT_LENGTH = 12;

interface Contractor {
  taxId: string;
}

interface FreightPayment {
  payer: Contractor;
  amountCents: number;
  advanceCents: number;
  termsDays: number;
  pixKey: PixKey;
}

/** The `rodo` group of an MDF-e. */
export function buildRoadModal(subject: ManifestSubject, context: DocumentContext): XmlElement {
  const { company, trip, vehicle, trailers, aggregate, loads } = subject;
  const driver = requireValue(subject.driver, 'driver');
  // The company hires an aggregate; the customers hire the company's own truck.
  const contractors: Contractor[] = aggregate
    ? [company]
    : loads.map(({ customer }) => requireValue(customer, 'customer'));

  return {
    infANTT: {
      RNTRC: context.settings.rntrc,
      infCIOT: trip.ciotCode ? { CIOT: trip.ciotCode.slice(0, CIOT_LENGTH), CNPJ: company.taxId } : undefined,
      infContratante: [...new Set(contractors.map(({ taxId }) => taxId))].map(buildTaxId),
      infPag: loads.length === 1 ? buildPayment(getFreightPayment(subject), context) : undefined,
    },
    veicTracao: {
      ...buildVehicle(vehicle, aggregate),
      condutor: { xNome: toFiscalText(driver.name), CPF: driver.taxId },
      tpRod: WHEEL_TYPES[vehicle.kind],
      ...buildBody(vehicle),
    },
    veicReboque: trailers.map((trailer) => ({ ...buildVehicle(trailer, aggregate), ...buildBody(trailer) })),
  };
}

function buildVehicle(vehicle: Vehicle, aggregate: Aggregate | null): XmlElement {
  return {
    placa: vehicle.plate,
    tara: requireValue(vehicle.tareKg, 'vehicle.tareKg').toFixed(0),
    capKG: vehicle.capacityKg?.toFixed(0),
    prop: vehicle.owned ? undefined : buildOwner(requireValue(aggregate, 'aggregate')),
  };
}

function buildBody({ bodyType, licenseState }: Vehicle): XmlElement {
  return { tpCar: BODY_TYPES[bodyType], UF: licenseState || undefined };
}

function buildOwner({ taxId, rntrc, name }: Aggregate): XmlElement {
  return {
    ...buildTaxId(taxId),
    RNTRC: rntrc,
    xNome: toFiscalText(name),
    tpProp: isCpf(taxId) ? OWNER_TYPES.aggregateDriver : OWNER_TYPES.other,
  };
}

function getFreightPayment(subject: ManifestSubject): FreightPayment {
  const { company, trip, aggregate, aggregateBankAccount, loads } = subject;
  if (aggregate) {
    return {
      payer: company,
      amountCents: trip.agreedFreightCents,
      advanceCents: trip.advanceCents,
      termsDays: trip.advanceCents > 0 ? company.paymentTermsDays : 0,
      pixKey: requireValue(aggregateBankAccount?.pixKey, 'aggregateBankAccount.pixKey'),
    };
  }
  const customer = requireValue(loads[0]?.customer, 'customer');
  return {
    payer: customer,
    amountCents: requireValue(loads[0]?.chargeCents, 'chargeCents'),
    advanceCents: 0,
    termsDays: customer.paymentTermsDays ?? company.paymentTermsDays,
    pixKey: requireValue(company.pixKey, 'company.pixKey'),
  };
}

function buildPayment(payment: FreightPayment, { issuedAt, settings }: DocumentContext): XmlElement {
  const balanceCents = payment.amountCents - payment.advanceCents;
  const isDeferred = payment.termsDays > 0 && balanceCents > 0;
  const issuedDate = formatStateTime(issuedAt, settings.address.state, 'yyyy-MM-dd');
  return {
    ...buildTaxId(payment.payer.taxId),
    Comp: { tpComp: '04', vComp: formatCents(payment.amountCents) }, // 04 is freight
    vContrato: formatCents(payment.amountCents),
    indPag: isDeferred ? '1' : '0',
    ...(isDeferred && {
      vAdiant: payment.advanceCents > 0 ? formatCents(payment.advanceCents) : undefined,
      infPrazo: {
        nParcela: '001',
        dVenc: addCalendarDays(issuedDate, payment.termsDays),
        vParcela: formatCents(balanceCents),
      },
    }),
    infBanc: { PIX: payment.pixKey.value },
  };
}
