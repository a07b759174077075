import { type Conference, createFormatter, DEFAULT_TIME_ZONE, formatAccessKey } from '@eixo/domain';

import { createI18n } from '@/shared/i18n/createI18n';

import { buildInvoiceKey, buildRecord } from '../../../../../../dev/seed/recordBuilders';
import { renderConferenceReport } from './renderConferenceReport';

function renderMarkup(fields: Partial<Conference>, photos: string[] = []): string {
  return renderConferenceReport({
    conference: buildRecord('conferences', 'company', fields),
    company: buildRecord('companies', 'company'),
    photos,
    locale: 'en',
    formatter: createFormatter('en', DEFAULT_TIME_ZONE),
    t: createI18n('en').t,
  }).markup;
}

test('each invoice has its number, key and state, differences first', () => {
  const [matchedKey, flaggedKey] = [buildInvoiceKey(7), buildInvoiceKey(8)];
  const markup = renderMarkup({
    scannedKeys: [matchedKey, flaggedKey],
    flaggedKeys: [flaggedKey],
    unscannedKeys: ['<b>'],
  });
  const cells = [...markup.split('</thead>')[1].matchAll(/<td.*?>(.*?)<\/td>/g)].map(([, text]) => text);

  expect(cells).toEqual([
    ...['8', formatAccessKey(flaggedKey), 'Not in this load'],
    ...['Malformed key', '&lt;b&gt;', 'Not scanned'],
    ...['7', formatAccessKey(matchedKey), 'Scanned'],
  ]);
});

test('the note stays text', () => {
  expect(renderMarkup({ note: '<img src=x> & "box"' })).toContain('&lt;img src=x&gt; &amp; &quot;box&quot;');
});

test('photo data cannot end its attribute', () => {
  expect(renderMarkup({}, ['/9j/" onerror="run()'])).toContain(
    '<img src="data:image/jpeg;base64,/9j/&quot; onerror=&quot;run()" style=',
  );
});
