import fc from 'fast-check';
import { likelyGateways, parseRouterUrl } from './address';
import { parseDescription } from './description';
import { RouterError } from './errors';
import { outputsOf, parseSoapReply } from './soap';
import { soapReply } from './testing/home';
import { escapeXml, parseXml } from './xml';

const SEEDED = { seed: 64, numRuns: 2000 };
const URL = parseRouterUrl('http://127.0.0.1:49000/upnp/desc.xml');
const badReply = expect.objectContaining({ kind: 'bad_reply' });

const describing = (controlUrl, base = '') =>
  `<?xml version="1.0"?><root xmlns="urn:x"><URLBase>${base}</URLBase><device><UDN>uuid:1</UDN><modelName>Box</modelName>` +
  '<serviceList><service><serviceType>urn:schemas-upnp-org:service:WANIPConnection:1</serviceType>' +
  `<controlURL>${controlUrl}</controlURL></service></serviceList></device></root>`;

test.each([
  'http://192.0.2.1/',
  'http://router.example/',
  'http://127.0.0.1@192.0.2.1/',
  'http://127.0.0.1.example/',
  'http://010.0.0.1/',
  'http://127.1/',
  'http://127.0.0.1:0/',
  'http://127.0.0.1:65536/',
  'http://127.0.0.1/a\r\nb',
  'ftp://127.0.0.1/',
])('%j is no router address', url => {
  expect(parseRouterUrl(url)).toBeNull();
});

test.each([
  ['192.168.178.20', '255.255.255.0', ['192.168.178.1', '192.168.178.254']],
  ['10.0.5.9', '255.255.252.0', ['10.0.4.1', '10.0.7.254']],
  ['192.168.1.254', null, ['192.168.1.1']],
  ['192.168.1.9', '255.255.255.255', ['192.168.1.1', '192.168.1.254']],
  ['192.168.1.9', '128.0.0.0', []],
  ['192.0.2.9', '255.255.255.0', []],
  ['', 'nonsense', []],
])('a phone at %s/%s looks at %j', (address, subnetMask, hosts) => {
  expect(likelyGateways({ address, subnetMask })).toEqual(hosts);
});

test.each([
  ['/ctl', '', [{ port: 49000, path: '/ctl' }]],
  ['ctl', '', [{ port: 49000, path: '/upnp/ctl' }]],
  ['ctl', 'http://127.0.0.1:5000', [{ port: 5000, path: '/ctl' }]],
  ['http://127.0.0.1:5000/ctl', '', [{ port: 5000, path: '/ctl' }]],
  ['http://127.0.0.2/ctl', '', []],
  ['//127.0.0.2/ctl', '', []],
])('the control URL %s under "%s" leads to %j', (reference, base, urls) => {
  const { services } = parseDescription(describing(reference, base), URL);
  expect(services.map(({ controlUrl }) => controlUrl)).toMatchObject(urls);
});

test('a URLBase on another host is refused', () => {
  expect(() =>
    parseDescription(describing('/ctl', 'http://127.0.0.2'), URL),
  ).toThrow(badReply);
});

test.each([
  ['a DOCTYPE', '<!DOCTYPE a [<!ENTITY x "y">]><a>&x;</a>'],
  ['deep nesting', '<a>'.repeat(50_000) + '</a>'.repeat(50_000)],
  ['a cut-off document', '<a><b>1</b>'],
  ['crossed tags', '<a><b></a></b>'],
])('XML with %s is refused', (_name, xml) => {
  expect(() => parseXml(xml, 'a')).toThrow(badReply);
});

test('values arrive untouched', () => {
  const { children } = parseXml(
    '<a><b>0301</b><b> 1e3 </b><b>&#252;&amp;lt;</b><b><![CDATA[<&amp;>]]></b></a>',
    'a',
  );
  expect(children.map(({ text }) => text)).toEqual([
    '0301',
    ' 1e3 ',
    'ü&lt;',
    '<&amp;>',
  ]);
  expect(parseXml(`<a>${'&lt;'.repeat(200_000)}</a>`, 'a').text).toHaveLength(
    200_000,
  );
});

test('escaped text stays text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => {
      expect(parseXml(`<a>${escapeXml(text)}</a>`, 'a')).toMatchObject({
        text,
        children: [],
      });
    }),
    SEEDED,
  );
  expect(() => escapeXml('\0')).toThrow(RouterError);
});

test('a redirect is not a reply, whatever its body', () => {
  const reply = parseSoapReply(
    { status: 302, body: soapReply('Get', {}) },
    'Get',
  );
  expect(() => outputsOf(reply)).toThrow(badReply);
});

const splinters = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 6 }),
  fc.constantFrom(
    ...'< > </ /> & &#0; &#x110000; <!-- <![CDATA[ <? : <__proto__/> <constructor/> <device/> <s:Fault/> <a:b:c/>'.split(
      ' ',
    ),
  ),
);
const damaged = document =>
  fc
    .array(fc.tuple(fc.nat(document.length), fc.nat(20), splinters), {
      minLength: 1,
      maxLength: 3,
    })
    .map(edits =>
      edits.reduce(
        (text, [at, cut, added]) =>
          text.slice(0, at) + added + text.slice(at + cut),
        document,
      ),
    );

test.each([
  [
    'descriptions',
    describing('/ctl'),
    body =>
      parseDescription(body, URL).services.every(
        ({ controlUrl }) => controlUrl.host === URL.host,
      ),
  ],
  [
    'replies',
    soapReply('Get', { NewStatus: 'Up', NewUptime: '12' }),
    body =>
      Object.values(
        outputsOf(parseSoapReply({ status: 200, body }, 'Get')),
      ).every(value => typeof value === 'string'),
  ],
])(
  'damaged %s give a sound result or a typed error',
  (_name, document, isSound) => {
    fc.assert(
      fc.property(damaged(document), body => {
        try {
          return isSound(body);
        } catch (error) {
          return error instanceof RouterError;
        }
      }),
      SEEDED,
    );
  },
);
