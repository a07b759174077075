import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { createServer, type Server } from 'node:https';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { TLSSocket } from 'node:tls';
import { gunzipSync } from 'node:zlib';

import { findText, parseXml } from '../../../apps/functions/src/gateways/fiscal/xml';
import { createServerIdentity, type TestIdentity } from '../../fixtures/certificates';
import { isSignatureValid } from './isSignatureValid';

/** From the official WSDL files, independently of the gateway's own table. */
const SOAP_ACTIONS: Record<string, Service> = {
  'cte/wsdl/CTeRecepcaoSincV4/cteRecepcao': 'reception',
  'cte/wsdl/CTeConsultaV4/cteConsultaCT': 'query',
  'cte/wsdl/CTeStatusServicoV4/cteStatusServicoCT': 'status',
  'cte/wsdl/CTeRecepcaoEventoV4/cteRecepcaoEvento': 'event',
  'mdfe/wsdl/MDFeRecepcaoSinc/mdfeRecepcao': 'reception',
  'mdfe/wsdl/MDFeConsulta/mdfeConsultaMDF': 'query',
  'mdfe/wsdl/MDFeStatusServico/mdfeStatusServicoMDF': 'status',
  'mdfe/wsdl/MDFeRecepcaoEvento/mdfeRecepcaoEvento': 'event',
};
const ACTION_PATTERN = /^application\/soap\+xml;.*action="http:\/\/www\.portalfiscal\.inf\.br\/(.+)"$/;

const STATUS_TEXTS: Record<string, string> = {
  100: 'Autorizado o uso',
  101: 'Cancelamento homologado',
  107: 'Serviço em Operação',
  108: 'Serviço Paralisado Momentaneamente',
  109: 'Serviço Paralisado sem Previsão',
  132: 'Encerramento homologado',
  135: 'Evento registrado e vinculado',
  204: 'Rejeição: Duplicidade',
  217: 'Rejeição: não consta na base de dados da SEFAZ',
  218: 'Rejeição: já está cancelado na base de dados da SEFAZ',
  222: 'Rejeição: Protocolo de Autorização de Uso difere do cadastrado',
  297: 'Rejeição: Assinatura difere do calculado',
  528: 'Rejeição: Vedado cancelamento se exitir MDF-e autorizado para o CT-e',
  539: 'Rejeição: Duplicidade, com diferença na Chave de Acesso',
  631: 'Rejeição: Duplicidade de evento',
  678: 'Rejeição: Consumo Indevido',
};

type Service = 'reception' | 'query' | 'status' | 'event';

/** A `cStat` to return without processing, or a failure. `lostReply` and `cutReply` process the request first. */
export type ScriptedReply = `${number}` | 'lostReply' | 'cutReply' | 'silence' | 'soapFault';

interface StoredDocument {
  code: '100' | '101' | '132';
  protocol: string;
  protocolXml: string;
  /** One `procEventoCTe` or `procEventoMDFe` per registered event. */
  eventXmls: string[];
}

/** A tax authority on the loopback interface. It requires a client certificate and verifies each signature. */
export class SefazServer {
  readonly requests: { service: Service; xml: string }[] = [];
  /** Each request consumes the first entry, if any. */
  readonly scriptedReplies: ScriptedReply[] = [];
  readonly documents = new Map<string, StoredDocument>();
  private readonly server: Server;

  constructor(root: TestIdentity, identity = createServerIdentity(root)) {
    const tls = { key: identity.privateKeyPem, cert: identity.certificatePem, ca: root.certificatePem };
    this.server = createServer({ ...tls, requestCert: true, rejectUnauthorized: true }, (request, response) =>
      this.handleRequest(request, response),
    );
  }

  /** Resolves to the server's URL. */
  async start(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `https://127.0.0.1:${(this.server.address() as AddressInfo).port}/`;
  }

  async stop(): Promise<void> {
    this.server.closeAllConnections();
    await once(this.server.close(), 'close');
  }

  private async handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const action = ACTION_PATTERN.exec(request.headers['content-type'] ?? '')?.[1] ?? '';
    const service = SOAP_ACTIONS[action];
    const message = /DadosMsg [^>]*>(.*)<\/\w+DadosMsg>/s.exec(await text(request))?.[1];
    const scriptedReply = this.scriptedReplies.shift();
    if (!service || !message || scriptedReply === 'soapFault')
      return void response.writeHead(500).end(wrapInEnvelope('<soap:Fault><soap:Reason/></soap:Fault>'));

    const xml = service === 'reception' ? gunzipSync(Buffer.from(message, 'base64')).toString() : message;
    this.requests.push({ service, xml });
    if (scriptedReply === 'silence') return;

    const name = action.startsWith('cte') ? 'CTe' : 'MDFe';
    const clientCertificate = new X509Certificate((request.socket as TLSSocket).getPeerCertificate().raw);
    const isSigned = service === 'reception' || service === 'event';
    const signatureCode =
      isSigned && !isSignatureValid(xml, clientCertificate.toString()) ? '297' : undefined;
    const presetCode = Number(scriptedReply) ? scriptedReply : signatureCode;
    const [code, detailXml = ''] = presetCode ? [presetCode] : this.processRequest(service, name, xml);

    const status = `<cStat>${code}</cStat><xMotivo>${STATUS_TEXTS[code]}</xMotivo>`;
    const namespace = `http://www.portalfiscal.inf.br/${name.toLowerCase()}`;
    const content =
      service === 'event'
        ? buildEventReceipt(name, xml, code)
        : `<ret xmlns="${namespace}">${status}${detailXml}</ret>`;
    const body = wrapInEnvelope(`<result>${content}</result>`);
    if (scriptedReply === 'lostReply') response.destroy();
    else if (scriptedReply === 'cutReply') response.write(body.slice(0, 200), () => response.destroy());
    else response.end(body);
  }

  private processRequest(service: Service, name: string, xml: string): [code: string, detailXml?: string] {
    if (service === 'status') return ['107'];
    const message = parseXml(xml);
    if (service === 'reception') return this.receiveDocument(name, message);

    const document = this.documents.get(String(findText(message, `ch${name}`)));
    if (!document) return ['217'];
    if (service === 'query') return [document.code, document.protocolXml + document.eventXmls.join('')];
    if (findText(message, 'nProt') !== document.protocol) return ['222'];
    if (document.code !== '100') return [document.code === '101' ? '218' : '631'];
    document.code = findText(message, 'tpEvento') === '110111' ? '101' : '132';
    document.eventXmls.push(
      `<procEvento${name} versao="${findText(message, '@versao')}">${xml}${buildEventReceipt(name, xml, '135')}</procEvento${name}>`,
    );
    return ['135'];
  }

  private receiveDocument(name: string, message: unknown): [code: string, protocolXml?: string] {
    const accessKey = String(findText(message, '@Id')).slice(name.length);
    const storedDocument = this.documents.get(accessKey);
    if (storedDocument) return [storedDocument.code === '101' ? '218' : '204'];
    const numberedPart = accessKey.slice(6, 34);
    if ([...this.documents.keys()].some((key) => key.slice(6, 34) === numberedPart)) return ['539'];

    const protocol = String(135_270_000_000_001 + this.documents.size);
    const protocolXml =
      `<prot${name} versao="${findText(message, '@versao')}"><infProt Id="ID${protocol}">` +
      `<tpAmb>${findText(message, 'tpAmb')}</tpAmb><verAplic>TEST</verAplic><ch${name}>${accessKey}</ch${name}>` +
      `<dhRecbto>2027-01-11T09:30:00-03:00</dhRecbto><nProt>${protocol}</nProt>` +
      `<digVal>${findText(message, 'DigestValue')}</digVal><cStat>100</cStat>` +
      `<xMotivo>Autorizado o uso &amp; vinculado</xMotivo></infProt></prot${name}>`;
    this.documents.set(accessKey, { code: '100', protocol, protocolXml, eventXmls: [] });
    return ['100', protocolXml];
  }
}

/** The `retEventoCTe` or `retEventoMDFe` that answers `eventXml` with the `cStat` `code`. */
export function buildEventReceipt(name: string, eventXml: string, code: string): string {
  const event = parseXml(eventXml);
  const copyElement = (tag: string): string => `<${tag}>${findText(event, tag)}</${tag}>`;
  return (
    `<retEvento${name} xmlns="http://www.portalfiscal.inf.br/${name.toLowerCase()}" versao="${findText(event, '@versao')}">` +
    `<infEvento>${copyElement('tpAmb')}<verAplic>TEST</verAplic>${copyElement('cOrgao')}` +
    `<cStat>${code}</cStat><xMotivo>${STATUS_TEXTS[code]}</xMotivo>${copyElement(`ch${name}`)}${copyElement('tpEvento')}` +
    `<dhRegEvento>2027-01-11T10:00:00-03:00</dhRegEvento><nProt>135279000000001</nProt></infEvento></retEvento${name}>`
  );
}

function wrapInEnvelope(content: string): string {
  return `<?xml version="1.0" encoding="utf-8"?><soap:Envelope xmlns:soap="http://www.w3.org/2003/05/soap-envelope"><soap:Body>${content}</soap:Body></soap:Envelope>`;
}
