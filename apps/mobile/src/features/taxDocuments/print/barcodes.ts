import { Html, html } from '@eixo/domain';
import JsBarcode from 'jsbarcode';
import { renderSVG } from 'uqr';

const BARCODE_QUIET_ZONE_MODULES = 10;
const QR_QUIET_ZONE_MODULES = 5;

/** Code 128, in code set C for digits. A key with a lettered CNPJ switches sets where it must. */
export function renderBarcode(accessKey: string): Html {
  const output: { encodings: { data: string }[] } = { encodings: [] };
  JsBarcode(output, accessKey, { format: 'CODE128' });
  const modules = output.encodings.map(({ data }) => data).join('');
  const bars = [...modules].map((module, index) => (module === '1' ? `M${index} 0h1v1h-1z` : '')).join('');
  const viewBox = `${-BARCODE_QUIET_ZONE_MODULES} 0 ${modules.length + 2 * BARCODE_QUIET_ZONE_MODULES} 1`;
  return html`<svg class="barcode" viewBox="${viewBox}" preserveAspectRatio="none">
    <path d="${bars}" />
  </svg>`;
}

export function renderQrCode(url: string): Html {
  const image = new Html(renderSVG(url, { ecc: 'M', border: QR_QUIET_ZONE_MODULES }));
  return html`<div class="qr-code">${image}</div>`;
}
