import {
  REPORT_LIMITS,
  addMargin,
  applySeasonBushelWeights,
  buildMetricCatalog,
  createDayPeriod,
  createLayerContext,
  forEachPrefetched,
  getMoneyUnits,
  loadFieldReport,
} from '@barazda/core';
import { createFormatters } from '../../utils/createFormatters';
import { loadFieldRecords } from '../exports/loadFieldRecords';
import { getFieldGrid } from '../fields/fieldList';
import { createSummaryStore } from '../layers/createSummaryStore';
import { formatReportPage } from './formatReportPage';

const COLLECTION_NAMES = ['imports', 'sensorDevices', 'cleaningSettings', 'events', 'markers'];
const TIMEOUT_MS = 300_000;

async function loadReport(job, field) {
  const { session, reader, localization, harvestYear } = job;
  const period = createDayPeriod(
    `${harvestYear - 1}-06-01`,
    `${harvestYear + 1}-06-01`,
    field.timeZone,
  );
  const { imports, sensorDevices, cleaningSettings, events } = await loadFieldRecords(
    job,
    field,
    COLLECTION_NAMES,
    { eventFilter: { source: 'user', ...period } },
  );
  const context = createLayerContext({
    field,
    grid: getFieldGrid(field),
    localization,
    catalog: buildMetricCatalog(
      applySeasonBushelWeights(imports, field),
      field.timeZone,
      sensorDevices,
    ),
    harvestEntries: events.filter(({ category }) => category === 'harvest'),
    cleaningSettings,
    loadChunk: (chunk) => reader.loadChunk(field.id, chunk),
    loadSummary: session.getService(createSummaryStore).loadSummary,
  });
  return job.task.waitForResponse(loadFieldReport(context, events, harvestYear), TIMEOUT_MS);
}

/**
 * The device writes the texts, so that unsynced records, language and units apply, and a function
 * lays them out. Money appears only if the job has `prices`, and only for the user's own fields.
 */
export async function writeReport(job) {
  const { session, task, fields, localization, harvestYear, prices = new Map() } = job;
  const { translate, language, unitSystem } = localization;
  const formatters = createFormatters({ locale: language, unitSystem });
  const moneyUnits = getMoneyUnits(prices, harvestYear, localization);
  const settings = { ...localization, formatters, moneyUnits, harvestYear };
  const pages = [];
  await forEachPrefetched(
    fields,
    (field) => loadReport(job, field),
    (report, field) => {
      const isOwner = field.ownerId === session.user.uid;
      const results = report.results.map((result) =>
        isOwner ? addMargin(result, prices) : result,
      );
      pages.push(formatReportPage(settings, field, { ...report, results }));
      job.onProgress(pages.length / fields.length);
    },
  );

  const title = `${translate('results.report.title')} ${harvestYear}`;
  const date = formatters.formatDate(Date.now(), fields[0].timeZone);
  const texts = {
    title,
    footer: translate('results.report.footer', { date }),
    noDataLabel: translate('common.noData'),
  };
  for (let fileNumber = 1; pages.length > 0; fileNumber++) {
    const request = { ...texts, pages: pages.splice(0, REPORT_LIMITS.pageCount) };
    const response = session.callFunction('renderReport', request, { timeoutMs: TIMEOUT_MS });
    const { contentBase64 } = await task.waitForResponse(response, TIMEOUT_MS);
    await job.writer.addBase64File(`report-${fileNumber}.pdf`, contentBase64);
  }
}
