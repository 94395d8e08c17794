import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../i18n/createI18n';
import StallBanner, { STALL_DELAY_MS } from './StallBanner';

jest.useFakeTimers();
const i18n = createI18n('en');
const renderBanner = (props) => (
  <I18nextProvider i18n={i18n}>
    <StallBanner isWaiting progress={0} {...props} />
  </I18nextProvider>
);
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const queryRetryButton = () => screen.queryByRole('button', { name: 'Try again' });

test('a retry is offered only without progress, and again if the retry stalls', async () => {
  const onRetry = jest.fn();
  render(renderBanner({ onRetry }));
  await advanceTime(STALL_DELAY_MS - 1);
  screen.rerender(renderBanner({ onRetry, progress: 1 }));
  await advanceTime(STALL_DELAY_MS - 1);
  expect(queryRetryButton()).toBeNull();

  await advanceTime(1);
  fireEvent.press(queryRetryButton());
  expect(onRetry).toHaveBeenCalledTimes(1);
  expect(queryRetryButton()).toBeNull();

  await advanceTime(STALL_DELAY_MS);
  expect(queryRetryButton()).toBeVisible();
  screen.rerender(renderBanner({ onRetry, progress: 1, isWaiting: false }));
  expect(queryRetryButton()).toBeNull();
});
