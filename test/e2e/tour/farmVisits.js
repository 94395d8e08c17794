export async function visitFarm(page, { t, press, goBack, checkScreen }) {
  await checkScreen('fields', 'Nagy-dűlő');
  await press('button', 'batches.action');
  await checkScreen('farm-upload', t('batches.upload.title'));
  await goBack();
  await press('tab', 'tabs.settings');
  await checkScreen('settings', t('settings.units'));
  await press('button', 'team.hint');
  await checkScreen('team', 'Test viewer');
  await goBack();
  await press('button', 'storage.title');
  await checkScreen('storage', t('storage.content.title'));
}

export async function visitToday(page, { t, press, goBack, openScreen, checkScreen }) {
  await openScreen('Today');
  await checkScreen('today', t('today.rain.showAll'));
  await press('button', 'today.rain.showAll');
  await checkScreen('rain', t('today.rain.method'));
  await goBack();
  await press('button', 'calendar.title');
  await checkScreen('farm-calendar', t('today.calendar'));
  await goBack();
  await page
    .getByRole('group', { name: t('today.plans.title') })
    .getByRole('button')
    .first()
    .click();
  await checkScreen('job', t('jobs.plan.remaining'));
  await press('button', 'common.edit');
  await checkScreen('job-editor', t('jobs.plan.save'));
}

export async function visitResults(page, { t, press, goBack, openScreen, checkScreen }) {
  await openScreen('Results', { year: new Date().getFullYear() - 1 });
  await page.getByTestId('field-result').nth(1).waitFor();
  await checkScreen('results', t('results.totals.margin'));
  await press('button', 'results.actions.prices');
  await checkScreen('prices', t('results.prices.currency'));
  await goBack();
  await press('button', 'results.actions.report');
  await checkScreen('report', t('results.report.includeMoney'));
}
