import accountTexts from './account.json';
import analysisTexts from './analysis.json';
import batchesTexts from './batches.json';
import calendarTexts from './calendar.json';
import commonTexts from './common.json';
import exportsTexts from './exports.json';
import fieldViewTexts from './fieldView.json';
import fieldsTexts from './fields.json';
import importsTexts from './imports.json';
import layersTexts from './layers.json';
import mapTexts from './map.json';
import markersTexts from './markers.json';
import membersTexts from './members.json';
import operationsTexts from './operations.json';
import readingsTexts from './readings.json';
import recordsTexts from './records.json';
import seasonsTexts from './seasons.json';
import spatialTexts from './spatial.json';
import syncTexts from './sync.json';
import weatherTexts from './weather.json';

export default [
  accountTexts,
  analysisTexts,
  batchesTexts,
  calendarTexts,
  commonTexts,
  exportsTexts,
  fieldViewTexts,
  fieldsTexts,
  importsTexts,
  layersTexts,
  mapTexts,
  markersTexts,
  membersTexts,
  operationsTexts,
  readingsTexts,
  recordsTexts,
  seasonsTexts,
  spatialTexts,
  syncTexts,
  weatherTexts,
];
