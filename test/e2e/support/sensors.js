function applySensorState(changes) {
  globalThis.initialSensorState = { ...globalThis.initialSensorState, ...changes };
  globalThis.setSensorState?.(changes);
}

/**
 * Sets the simulated sensors, before or after the app has loaded; the values survive a reload.
 * The keys are those of DEFAULT_STATE in dev/fakes/createSimulatedSensors.js.
 */
export async function setSensors(page, changes) {
  await page.addInitScript(applySensorState, changes);
  await page.evaluate(applySensorState, changes);
}
