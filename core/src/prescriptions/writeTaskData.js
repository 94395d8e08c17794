import { escapeXmlText } from '../boundaries/index.js';
import { computeAreaHa } from '../geometry/index.js';
import { buildRateGrid } from './buildRateGrid.js';
import { getSetpoint } from './rates.js';

// ISO 11783-10 names elements by three letters and attributes by one. The `isoxml` package is not
// used to write them, because it would add all of Turf and JSZip to the phone's bundle.

const SOFTWARE_NAME = 'Barazda';
const MAX_DESIGNATOR_LENGTH = 32;
const [ZERO_RATE_ZONE, GRID_ZONE] = [0, 1];
const TASK_STATUS_PLANNED = 1;
/** Asks the implement to log its default data by every trigger, so that the applied rate returns. */
const DEFAULT_DATA_LOG = { A: 'DFFF', B: 31 };

function formatElement(name, attributes, children = []) {
  const attributeText = Object.entries(attributes)
    .map(([key, value]) => ` ${key}="${escapeXmlText(value)}"`)
    .join('');
  return children.length > 0
    ? [`<${name}${attributeText}>`, ...children, `</${name}>`].join('\n')
    : `<${name}${attributeText}/>`;
}

const formatDesignator = (text) => [...text].slice(0, MAX_DESIGNATOR_LENGTH).join('');
/** Version 4 allows nine decimals. */
const formatDegrees = (degrees) => degrees.toFixed(9);

function formatPartfield(id, { name, boundary }) {
  const areaM2 = Math.round(computeAreaHa(boundary) * 10_000);
  const formatPoint = ([lon, lat]) =>
    formatElement('PNT', { A: 2, C: formatDegrees(lat), D: formatDegrees(lon) });
  const rings = boundary.coordinates.map((ring, ringIndex) =>
    formatElement('LSG', { A: ringIndex === 0 ? 1 : 2 }, ring.map(formatPoint)),
  );
  return formatElement(
    'PFD',
    { A: id, C: formatDesignator(name), D: areaM2, E: 'CTR1', F: 'FRM1' },
    [formatElement('PLN', { A: 1, C: areaM2 }, rings)],
  );
}

/** Writes a type 2 grid's binary file, and resolves to its element. */
async function writeGrid(writer, number, { grid, prescription }) {
  const rateGrid = await buildRateGrid(grid, prescription, writer.yieldControl);
  const { origin, steps, columnCount, rowCount, values } = rateGrid;
  const fileName = `GRD${String(number).padStart(5, '0')}`;
  // The format is little-endian, like every platform that the app runs on.
  await writer.addFile(`TASKDATA/${fileName}.BIN`, new Uint8Array(values.buffer));
  return formatElement('GRD', {
    A: formatDegrees(origin[1]),
    B: formatDegrees(origin[0]),
    C: steps[1].toFixed(15),
    D: steps[0].toFixed(15),
    E: columnCount,
    F: rowCount,
    G: fileName,
    H: values.byteLength,
    I: 2,
    J: GRID_ZONE,
  });
}

/** A task with its product and display unit. Its default, position-lost and out-of-field rates are 0. */
function formatTask(number, { name, prescription }, partfieldId, gridElement) {
  const { product, rateUnit } = prescription;
  const { ddi, rawPerUnit } = getSetpoint(rateUnit);
  const [productId, presentationId] = [`PDT${number}`, `VPN${number}`];
  const setpoint = formatElement('PDV', {
    A: ddi.toString(16).toUpperCase().padStart(4, '0'),
    B: 0,
    C: productId,
    E: presentationId,
  });
  const task = {
    A: `TSK${number}`,
    B: name,
    C: 'CTR1',
    D: 'FRM1',
    E: partfieldId,
    G: TASK_STATUS_PLANNED,
    H: ZERO_RATE_ZONE,
    I: ZERO_RATE_ZONE,
    J: ZERO_RATE_ZONE,
  };
  const scale = (1 / rawPerUnit).toFixed(9);
  return [
    formatElement('VPN', {
      A: presentationId,
      B: 0,
      C: scale,
      D: rawPerUnit < 1 ? 0 : 2,
      E: rateUnit,
    }),
    formatElement('PDT', { A: productId, B: formatDesignator(product) }),
    formatElement('TSK', task, [
      formatElement('TZN', { A: ZERO_RATE_ZONE }, [setpoint]),
      formatElement('TZN', { A: GRID_ZONE }, [setpoint]),
      formatElement('DLT', DEFAULT_DATA_LOG),
      gridElement,
    ]),
  ];
}

/** Writes the TASKDATA directory in ISOXML `version` 3 or 4, with one task for each of `tasks`. */
export async function writeTaskData(writer, tasks, version) {
  const fields = [...new Set(tasks.map(({ field }) => field))];
  const getPartfieldId = (field) => `PFD${fields.indexOf(field) + 1}`;
  const elements = [
    // Terminals list fields under a customer and a farm.
    formatElement('CTR', { A: 'CTR1', B: SOFTWARE_NAME }),
    formatElement('FRM', { A: 'FRM1', B: SOFTWARE_NAME, I: 'CTR1' }),
    ...fields.map((field) => formatPartfield(getPartfieldId(field), field)),
  ];
  for (const [index, task] of tasks.entries()) {
    const gridElement = await writeGrid(writer, index + 1, task);
    elements.push(...formatTask(index + 1, task, getPartfieldId(task.field), gridElement));
  }
  const attributes = {
    VersionMajor: version,
    VersionMinor: 3,
    ManagementSoftwareManufacturer: SOFTWARE_NAME,
    ManagementSoftwareVersion: 1,
    DataTransferOrigin: 1,
  };
  const root = formatElement('ISO11783_TaskData', attributes, elements);
  await writer.addFile(
    'TASKDATA/TASKDATA.XML',
    `<?xml version="1.0" encoding="UTF-8"?>\n${root}\n`,
  );
}
