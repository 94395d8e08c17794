// Regenerates the ISO 11783-11 data dictionary of the time log reader from the isoxml package,
// which takes longer to load than a season's logs take to read.
// Usage: node dev/geodata/generateDataDictionary.js
import { writeFileSync } from 'node:fs';
import { ISOXMLManager } from 'isoxml';
import { packArchive } from '../../backend/services/files/index.js';

const OUTPUT_URL = new URL(
  '../../backend/services/imports/parsing/formats/isoxml/dataDictionary.json',
  import.meta.url,
);
const MAX_STANDARD_DDI = 0xdfff;
const UNIT_SPELLINGS = { 'n.a.': '', '#': '', '0.00%': '%', L: 'l' };

// The package describes each DDI that a time log's header lists.
const logValues = Array.from({ length: MAX_STANDARD_DDI }, (_, index) => {
  return `<DLV A="${(index + 1).toString(16).padStart(4, '0')}" B="" C="DET1"/>`;
});
const files = {
  'TASKDATA.XML':
    '<ISO11783_TaskData VersionMajor="4" VersionMinor="2" DataTransferOrigin="2">' +
    '<TSK A="TSK1" G="4"><TLG A="TLG00001" C="1"/></TSK></ISO11783_TaskData>',
  'TLG00001.xml': `<TIM A="" D="4">${logValues.join('')}</TIM>`,
  'TLG00001.bin': '',
};
const archive = packArchive(
  Object.entries(files).map(([name, text]) => ({
    path: `TASKDATA/${name}`,
    bytes: Buffer.from(text),
  })),
);
const manager = new ISOXMLManager();
await manager.parseISOXMLFile(archive, 'application/zip');
const [timeLog] = manager.rootElement.attributes.Task[0].attributes.TimeLog;
const lines = timeLog
  .parseBinaryFile()
  .valuesInfo.filter(({ DDEntityName }) => DDEntityName)
  .map(({ DDINumber, DDEntityName, unit, scale }) => {
    const definition = [DDEntityName.trim(), UNIT_SPELLINGS[unit] ?? unit, scale];
    return `"${DDINumber}":${JSON.stringify(definition)}`;
  });
writeFileSync(OUTPUT_URL, `{\n${lines.join(',\n')}\n}\n`);
