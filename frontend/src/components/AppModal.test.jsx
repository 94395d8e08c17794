import { act, render, screen } from '@testing-library/react-native';
import { Modal, Platform, Text, View } from 'react-native';
import { rootPresenter } from '../../../test/jest/ModalModel';
import AppModal from './AppModal';

jest.useFakeTimers();
const finishAnimations = () => act(() => jest.runOnlyPendingTimers());
beforeEach(() => {
  finishAnimations();
});

const renderModal = (name, props) => (
  <AppModal key={name} {...props}>
    <Text>{name}</Text>
    {props.children}
  </AppModal>
);

test('the model drops a plain Modal that replaces another on iOS', () => {
  const renderPlainModal = (name) => (
    <View>
      <Modal key={name}>
        <Text>{name}</Text>
      </Modal>
    </View>
  );
  render(renderPlainModal('sheet'));
  screen.rerender(renderPlainModal('dialog'));
  finishAnimations();
  expect(screen.queryAllByText('dialog')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
});

test.each(['closed', 'unmounted'])('a modal opens in the commit in which another is %s', (end) => {
  render(<>{[renderModal('sheet', { isOpen: true }), renderModal('dialog', { isOpen: false })]}</>);
  expect(screen.getByText('sheet')).toBeVisible();
  const sheet = end === 'closed' ? renderModal('sheet', { isOpen: false }) : null;
  screen.rerender(<>{[sheet, renderModal('dialog', { isOpen: true })]}</>);
  finishAnimations();
  expect(screen.queryByText('sheet')).toBeNull();
  expect(screen.getByText('dialog')).toBeVisible();
});

test('onClosed runs once, when a picker can be presented', () => {
  const busyStates = [];
  const onClosed = () => busyStates.push(rootPresenter.isBusy);
  render(renderModal('dialog', { isOpen: true, onClosed }));
  screen.rerender(renderModal('dialog', { isOpen: false, onClosed }));
  finishAnimations();
  expect(busyStates).toEqual([false]);
});

test('a modal that reopens during its dismissal shows again, with a nested one', () => {
  render(renderModal('sheet', { isOpen: true }));
  screen.rerender(renderModal('sheet', { isOpen: false }));
  const children = renderModal('options', { isOpen: true });
  screen.rerender(renderModal('sheet', { isOpen: true, children }));
  finishAnimations();
  expect(screen.getByText('options')).toBeVisible();
});
