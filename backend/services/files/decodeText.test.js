import assert from 'node:assert/strict';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import { decodeText } from './decodeText.js';

const HEADERS_BY_ENCODING = {
  windows1250: ['Időpont;Hőmérséklet (°C);Csapadék (mm)', 'Dátum;Sűrűség;Hőm', 'Idő;T °C'],
  latin1: ['Time,m³/m³ Water Content,µS/cm', 'Time,Radiation (W/m²)'],
  utf8: ['Hőmérséklet (°C)'],
  utf16: ['Hőmérséklet (°C)'],
};

test('decodes a header that is the only text in its file', () => {
  for (const [encoding, headers] of Object.entries(HEADERS_BY_ENCODING)) {
    for (const header of headers) {
      const text = header + '\r\n2026. 05. 01. 12:00;17,2'.repeat(100);
      assert.equal(decodeText(iconv.encode(text, encoding)), text);
    }
  }
});
