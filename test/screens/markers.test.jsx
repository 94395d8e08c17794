import { screen } from '@testing-library/react-native';
import { createSimulatedSensors } from '../../dev/fakes/createSimulatedSensors';
import { findText, pressControl, renderApp } from './renderApp';

test('approximate location is named, with Settings, for AR, guidance and a new marker', async () => {
  const { location } = createSimulatedSensors({ locationPermission: 'approximate' }).services;
  const openSettings = jest.fn();
  await renderApp({ location: { ...location, openSettings } });
  await pressControl('button', /Stored field/);
  expect(await findText(/^AR needs precise location/)).toBeVisible();
  await pressControl('button', 'Settings');

  await pressControl('button', 'Markers');
  await pressControl('button', 'Walk to Wet corner');
  expect(await findText(/^Location is only approximate/)).toBeVisible();
  expect(screen.getByTestId('walk-guidance')).toHaveTextContent(/Wet cornerSettings/);
  await pressControl('button', 'Settings');

  await pressControl('button', 'Add marker');
  await pressControl('button', 'At my position');
  expect(await findText(/only gets your approximate location/)).toBeVisible();
  await pressControl('button', 'Settings');
  expect(openSettings).toHaveBeenCalledTimes(3);
});
