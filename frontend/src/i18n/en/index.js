import accountTexts from './account.json';
import analysisTexts from './analysis.json';
import batchesTexts from './batches.json';
import calendarTexts from './calendar.json';
import commonTexts from './common.json';
import exportsTexts from './exports.json';
import fieldViewTexts from './fieldView.json';
import fieldsTexts from './fields.json';
import importsTexts from './imports.json';
import jobsTexts from './jobs.json';
import layersTexts from './layers.json';
import mapTexts from './map.json';
import markersTexts from './markers.json';
import membersTexts from './members.json';
import operationsTexts from './operations.json';
import orthophotosTexts from './orthophotos.json';
import prescriptionsTexts from './prescriptions.json';
import rastersTexts from './rasters.json';
import readingsTexts from './readings.json';
import recordsTexts from './records.json';
import reliefTexts from './relief.json';
import resultsTexts from './results.json';
import scoutingTexts from './scouting.json';
import seasonsTexts from './seasons.json';
import soilTexts from './soil.json';
import spatialTexts from './spatial.json';
import storageTexts from './storage.json';
import syncTexts from './sync.json';
import todayTexts from './today.json';
import weatherTexts from './weather.json';
import zonesTexts from './zones.json';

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
  jobsTexts,
  layersTexts,
  mapTexts,
  markersTexts,
  membersTexts,
  operationsTexts,
  orthophotosTexts,
  prescriptionsTexts,
  rastersTexts,
  readingsTexts,
  recordsTexts,
  reliefTexts,
  resultsTexts,
  scoutingTexts,
  seasonsTexts,
  soilTexts,
  spatialTexts,
  storageTexts,
  syncTexts,
  todayTexts,
  weatherTexts,
  zonesTexts,
];
