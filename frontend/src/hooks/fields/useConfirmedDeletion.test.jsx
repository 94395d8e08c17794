import { DomainError } from '@barazda/core';
import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import DialogProvider from '../../components/DialogProvider';
import { createI18n } from '../../i18n/createI18n';
import { useConfirmedDeletion } from './useConfirmedDeletion';

jest.mock('../useIsOnline', () => ({ useIsOnline: () => true }));
jest.useFakeTimers();

const i18n = createI18n('en');
const Providers = ({ children }) => (
  <I18nextProvider i18n={i18n}>
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0 }}>
      <DialogProvider>{children}</DialogProvider>
    </SafeAreaInsetsContext>
  </I18nextProvider>
);

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function pressButton(name) {
  await advanceTime(1000);
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(1000);
}

test('a stalled deletion shows that it waits, and its failure offers a retry', async () => {
  let rejectRequest;
  const deleteItem = jest
    .fn()
    .mockReturnValueOnce(new Promise((_resolve, reject) => (rejectRequest = reject)))
    .mockResolvedValueOnce();
  const { result } = renderHook(() => useConfirmedDeletion('team.remove', deleteItem), {
    wrapper: Providers,
  });
  let outcome;
  act(() => {
    outcome = result.current({ name: 'Test member' });
  });
  await pressButton('Remove');
  await advanceTime(10_000);
  await advanceTime(10_000);
  expect(screen.getByText('Waiting for the server…')).toBeVisible();

  await act(async () => rejectRequest(new DomainError('timeout', 'No response')));
  expect(screen.queryByText('Waiting for the server…')).toBeNull();
  await pressButton('Try again');
  expect(deleteItem).toHaveBeenCalledTimes(2);
  expect(await outcome).toBe(true);
});
