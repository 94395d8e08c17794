import accountTexts from './account.json';
import analysisTexts from './analysis.json';
import commonTexts from './common.json';
import exportsTexts from './exports.json';
import fieldViewTexts from './fieldView.json';
import fieldsTexts from './fields.json';
import logTexts from './log.json';
import mapTexts from './map.json';
import mappingTexts from './mapping.json';
import markersTexts from './markers.json';
import membersTexts from './members.json';
import readingsTexts from './readings.json';
import spatialTexts from './spatial.json';
import weatherTexts from './weather.json';

export default [
  accountTexts,
  analysisTexts,
  commonTexts,
  exportsTexts,
  fieldViewTexts,
  fieldsTexts,
  logTexts,
  mapTexts,
  mappingTexts,
  markersTexts,
  membersTexts,
  readingsTexts,
  spatialTexts,
  weatherTexts,
];
