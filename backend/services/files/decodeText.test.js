import assert from 'node:assert/strict';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import { decodeText } from './decodeText.js';

const HEADERS_BY_ENCODING = {
  windows1250: [
    'Időpont;Hőmérséklet (°C);Csapadék (mm)',
    'Dátum;Sűrűség;Hőm',
    'Idő;T °C',
    'IDŐ;HŐMÉRSÉKLET',
    'Čas;Srážky;Teplota půdy',
  ],
  windows1252: [
    'Date;Pluie août (mm);Humidité (%)',
    'Datum;Fläche (m²);Menge (m³)',
    'Time,Radiation (W/m²),Temp (°C)',
    'Fecha;Año;Precipitación (mm)',
    'Dato;Nedbør (mm);Måling',
  ],
  utf8: ['Hőmérséklet (°C)', 'août;Põld'],
  utf16: ['Hőmérséklet (°C)', 'Time;Rain', 'Time;Rain;1'],
};

test('decodes a header that is the only text in its file', () => {
  for (const [encoding, headers] of Object.entries(HEADERS_BY_ENCODING)) {
    for (const header of headers) {
      const text = header + '\r\n2026. 05. 01. 12:00;17,2'.repeat(100);
      assert.equal(decodeText(iconv.encode(text, encoding)).split('\r')[0], header);
    }
  }
});

test('UTF-8 is read if the sample ends inside a character', () => {
  for (const prefix of ['', ' ', '  ']) {
    const text = prefix + 'ő€'.repeat(100_000);
    assert.ok(decodeText(Buffer.from(text)) === text);
  }
});

test('UTF-8 text after a long ASCII start is read', () => {
  assert.ok(decodeText(Buffer.from(`${'1;2\n'.repeat(100_000)}Hő`)).endsWith('Hő'));
});
