export async function visitModes(page, { t, press, openFieldScreen, checkScreen }) {
  await openFieldScreen('FieldView');
  await checkScreen('grid', t('operations.statistics.cleaned'));
  // South of the markers, whose pins would take the tap.
  const { x, y, width, height } = await page.getByTestId('grid-cells').boundingBox();
  await page.mouse.click(x + width * 0.6, y + height * 0.82);
  await checkScreen('cell-detail', t('fieldView.cell.addEntry'));
  await press('button', 'fieldView.cell.walkTo');
  await checkScreen('walk', /\d\s(m|ft)/);
  await press('tab', 'fieldView.modes.ar');
  await checkScreen('ar-walk', t('spatial.ar.underfoot'));
  await press('button', 'spatial.walk.stop');
  await checkScreen('ar', t('spatial.ar.underfoot'));
  await press('tab', 'fieldView.modes.terrain');
  await checkScreen('terrain', '×');
}

export async function visitLayers(page, driver) {
  const { t, press, goBack, openFieldScreen, selectLayer, checkScreen } = driver;
  await openFieldScreen('FieldView');
  await page.getByTestId('legend').waitFor();
  await page.getByTestId('operation-card').click();
  await checkScreen('harvest', t('operations.steps.title'));
  await press('button', 'operations.cleaning.title');
  await checkScreen('cleaning', t('operations.cleaning.rules.turn'));
  await goBack();
  await goBack();
  await selectLayer('sensor');
  await checkScreen('sensor', t('readings.fieldMean'));
  await selectLayer('entries');
  await checkScreen('entries', t('records.categories.all'));
  await selectLayer('weather');
  await checkScreen('weather-layer', t('weather.metrics.temperature'));
  await page.getByRole('button', { name: 'Simulated weather' }).click();
  await checkScreen('weather', t('weather.spray.title'));
  const title = t('weather.outlook.title');
  await page.getByRole('heading', { name: title }).evaluate((node) => node.scrollIntoView());
  await checkScreen('weather-outlook', t('weather.totals.title'));
}

export async function visitMaps(page, { t, openFieldScreen, checkScreen }) {
  await openFieldScreen('FieldView', { source: 'maps' });
  await checkScreen('maps-ndvi', 'NDVI');
  const labels = {
    soil: t('soil.estimate.label', { metric: 'pH' }),
    slope: t('relief.metrics.slope'),
    hollows: t('relief.metrics.hollowDepth'),
    stability: t('zones.layers.stability'),
    margin: t('results.margin.title'),
    zones: 'Yield zones',
    prescription: 'MAS 27%',
  };
  for (const [name, label] of Object.entries(labels)) {
    await page.getByRole('button', { name: `${t('fieldView.metric')}:` }).click();
    if (name === 'soil') await checkScreen('maps-picker', label);
    await page.getByRole('radio', { name: label }).click();
    await page.getByRole('radiogroup').waitFor({ state: 'hidden' });
    await checkScreen(`maps-${name}`, label);
  }
}

export async function visitRecords(page, { t, press, goBack, openFieldScreen, checkScreen }) {
  await openFieldScreen('EntryEditor');
  await checkScreen('entry', t('records.editor.category'));
  await goBack();
  await press('button', 'fieldView.actions.addMarker');
  await checkScreen('marker', t('markers.editor.atMyPosition'));
  await goBack();
  await press('button', 'fieldView.markers');
  await checkScreen('markers', 'Wet hollow');
  await goBack();
  await press('button', 'fieldView.actions.calendar');
  await checkScreen('calendar', t('calendar.views.month'));
  await press('tab', 'calendar.views.history');
  await press('radio', 'records.sources.user');
  await checkScreen('events', 'Deep ruts');
  await page.getByRole('button', { name: 'Deep ruts' }).click();
  await checkScreen('event', t('records.event.author'));
}

export async function visitFieldSettings(page, { t, press, goBack, openFieldScreen, checkScreen }) {
  await openFieldScreen('Uploads');
  await checkScreen('uploads', 'rain-gauge.csv');
  await page.getByRole('button', { name: 'combine-' }).first().click();
  await checkScreen('import', t('imports.detail.metrics'));
  await goBack();
  await goBack();
  await press('button', 'fieldView.actions.members');
  await checkScreen('members', 'Test member');
  await goBack();
  await press('button', 'fieldView.menu.title');
  await checkScreen('menu', t('fieldView.menu.edit'));
  await press('button', 'fieldView.menu.rotation');
  await checkScreen('rotation', t('seasons.rotation.hint'));
  await goBack();
  await press('button', 'fieldView.menu.title');
  await press('button', 'fieldView.menu.edit');
  await checkScreen('editor', t('common.save'));
}

export async function visitAnalysis(page, { t, press, goBack, openFieldScreen, checkScreen }) {
  await openFieldScreen('Analysis');
  await checkScreen('statistics', t('analysis.statistics.cellMean'));
  await press('tab', 'analysis.tabs.compare');
  await checkScreen('compare', t('analysis.compare.correlation'));
  await press('tab', 'analysis.tabs.zones');
  await checkScreen('zones', t('zones.stability.classes.unstable'));
  await press('button', 'zones.create');
  await checkScreen('zone-editor', t('zones.label', { number: 1 }));
  await goBack();
  await page.getByRole('button', { name: 'Yield zones' }).click();
  await checkScreen('zone-map', t('zones.createPrescription'));
}

export async function visitPrescription(page, { t, press, goBack, openFieldScreen, checkScreen }) {
  await openFieldScreen('Prescriptions');
  await page.getByRole('button', { name: 'MAS 27%' }).click();
  await checkScreen('prescription', t('prescriptions.terminal.title'));
  await press('button', 'prescriptions.comparison.title');
  await checkScreen('planned-and-applied', t('prescriptions.comparison.map'));
  await goBack();
  await press('button', 'common.edit');
  await checkScreen('prescription-editor', t('prescriptions.editor.save'));
}

export async function visitFieldWork(page, driver, { sampledFieldId }) {
  const { t, press, openFieldScreen, checkScreen } = driver;
  await openFieldScreen('Scouting');
  await checkScreen('scouting', t('scouting.start'));
  await openFieldScreen('Sampling', { fieldId: sampledFieldId });
  await checkScreen('sampling', t('soil.plans.labTable'));
  await press('button', 'soil.plans.add');
  await checkScreen('sampling-editor', t('soil.editor.pointCount'));
}
