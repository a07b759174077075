import {
  type Company,
  formatAccessKey,
  formatReference,
  type Formatter,
  getRouteKm,
  getTotalWeightKg,
  type Html,
  html,
  type Load,
  type Locale,
  renderDocument,
  type TaxDocument,
  type Trip,
  type Vehicle,
} from '@eixo/domain';
import type { TFunction } from 'i18next';

export interface TripSheetContent {
  trip: Trip;
  loads: Load[];
  vehicles: Vehicle[];
  taxDocuments: TaxDocument[];
  company: Company;
  locale: Locale;
  formatter: Formatter;
  t: TFunction;
}

function describeDocumentKey({ accessKey, environment }: TaxDocument, t: TFunction): string {
  const key = formatAccessKey(accessKey ?? '');
  return environment === 'test' ? `${key} (${t('trips.sheet.testEnvironment')})` : key;
}

function renderFacts({ trip, vehicles, taxDocuments, t }: TripSheetContent): Html {
  const manifest = taxDocuments.find(({ id }) => id === trip.manifest?.id);
  const facts = [
    [t('trips.fields.vehicle'), vehicles.map(({ plate, model }) => `${plate} ${model}`).join(' + ')],
    [t('trips.fields.driver'), trip.driverName],
    [t('trips.fields.aggregate'), trip.aggregateName],
    [trip.ciotSource === 'manual' ? t('trips.ciot.sources.manual') : t('trips.ciot.title'), trip.ciotCode],
    [t('trips.sheet.manifestKey'), manifest ? describeDocumentKey(manifest, t) : null],
    [t('trips.fields.crossedStates'), trip.crossedStates.join(', ')],
  ] as const;
  return html`<h2>${t('trips.detail.details')}</h2>
    <table>
      ${facts.map(([label, value]) =>
        value
          ? html`<tr>
              <td class="muted">${label}</td>
              <td>${value}</td>
            </tr>`
          : null,
      )}
    </table>`;
}

function renderRoute({ trip: { stops }, formatter: { formatDistance }, t }: TripSheetContent): Html {
  return html`<h2>${t('trips.route.title')}</h2>
    <table>
      ${stops.map(
        ({ place, legKm }, index) =>
          html`<tr>
            <td>${index + 1}. ${place}</td>
            <td class="amount">${index === 0 ? t('trips.route.start') : formatDistance(legKm)}</td>
          </tr>`,
      )}
      <tr class="total">
        <td>${t('trips.sheet.total')}</td>
        <td class="amount">${formatDistance(getRouteKm(stops))}</td>
      </tr>
    </table>`;
}

function renderLoad(load: Load, { taxDocuments, formatter, t }: TripSheetContent): Html {
  const transportDocument = taxDocuments.find(({ id }) => id === load.taxDocument?.id);
  const invoiceLabel = t('trips.sheet.invoiceKey');
  const keyLines = [
    ...(transportDocument
      ? [`${t('trips.sheet.transportKey')} ${describeDocumentKey(transportDocument, t)}`]
      : []),
    ...load.invoiceKeys.map((key) => `${invoiceLabel} ${formatAccessKey(key)}`),
  ];
  return html`<tr>
    <td>
      <strong>${formatReference('loads', load.number)} · ${load.customerName}</strong>
      <div class="muted">${[load.description, load.destination].filter(Boolean).join(' · ')}</div>
      ${keyLines.map((line) => html`<div class="code">${line}</div>`)}
    </td>
    <td class="amount">${formatter.formatNumber(load.volumeCount ?? 0)}</td>
    <td class="amount">${formatter.formatWeight(load.weightKg ?? 0)}</td>
  </tr>`;
}

function renderLoads(content: TripSheetContent): Html {
  const { loads, formatter, t } = content;
  return html`<h2>${t('trips.loads.title')}</h2>
    <table>
      <tr>
        <th>${t('trips.sheet.load')}</th>
        <th class="amount">${t('trips.sheet.volumes')}</th>
        <th class="amount">${t('trips.loads.weight')}</th>
      </tr>
      ${loads.map((load) => renderLoad(load, content))}
      <tr class="total">
        <td colspan="2">${t('trips.sheet.total')}</td>
        <td class="amount">${formatter.formatWeight(getTotalWeightKg(loads))}</td>
      </tr>
    </table>`;
}

/** The sheet travels with the driver, so it states no prices. */
export function renderTripSheet(content: TripSheetContent): Html {
  const { trip, loads, company, locale, formatter, t } = content;
  return renderDocument({
    locale,
    company,
    title: t('trips.detail.numberedTitle', { reference: formatReference('trips', trip.number) }),
    subtitle: `${formatter.formatDate(trip.plannedDate)} · ${t(`trips.statuses.${trip.status}`)}`,
    body: [
      renderFacts(content),
      renderRoute(content),
      loads.length > 0 ? renderLoads(content) : null,
      html`<p class="muted">${t('trips.sheet.disclaimer')}</p>`,
    ],
  });
}
