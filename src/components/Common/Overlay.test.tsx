import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import {
  BottomSheet,
  Button,
  ConfirmDialog,
  OverlayProvider,
  showToast,
  TextField,
} from '.';

const Editor = ({ closesSheetFirst = false }) => {
  const [title, setTitle] = useState('');
  const [isEditing, setIsEditing] = useState(true);
  const [isConfirming, setIsConfirming] = useState(false);
  const requestConfirmation = () => {
    setIsEditing(!closesSheetFirst);
    setIsConfirming(true);
  };

  return (
    <>
      <Button label="Edit" onPress={() => setIsEditing(true)} />
      <ConfirmDialog
        visible={isConfirming}
        title="Save the title?"
        confirmLabel="Confirm"
        onConfirm={() => setIsConfirming(false)}
        onCancel={() => setIsConfirming(false)}
      />
      <BottomSheet
        visible={isEditing}
        title="Segment"
        onClose={() => setIsEditing(false)}
      >
        <TextField label="Title" value={title} onChangeText={setTitle} />
        <Button label="Save" onPress={requestConfirmation} />
      </BottomSheet>
    </>
  );
};

const renderEditor = props =>
  render(<Editor {...props} />, { wrapper: OverlayProvider });
const pressButton = name =>
  fireEvent.press(screen.getByRole('button', { name }));
const getButtonNames = () =>
  screen.getAllByRole('button').map(button => button.props.accessibilityLabel);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test('a sheet hides the screen beneath it from screen readers', () => {
  renderEditor();

  expect(getButtonNames()).toEqual(['Close', 'Save']);
});

test('a dialog opens in the same update that closes a sheet', () => {
  renderEditor({ closesSheetFirst: true });

  pressButton('Save');

  expect(getButtonNames()).toEqual(['Confirm', 'Cancel']);
});

test('cancelling a dialog returns to the sheet beneath it, with its draft', () => {
  renderEditor();
  fireEvent.changeText(screen.getByLabelText('Title'), 'Welcome');

  pressButton('Save');
  pressButton('Cancel');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Welcome');
});

test('a tap on the scrim closes the sheet', () => {
  renderEditor();

  fireEvent.press(
    screen.getByTestId('overlay-scrim', { includeHiddenElements: true }),
  );

  expect(getButtonNames()).toEqual(['Edit']);
});

test('Android Back closes only the top overlay', () => {
  const backListeners = new Set();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_name, listener) => {
      backListeners.add(listener);
      return { remove: () => backListeners.delete(listener) };
    });
  renderEditor();
  pressButton('Save');

  act(() => void [...backListeners].reverse().some(listener => listener()));

  expect(getButtonNames()).toEqual(['Close', 'Save']);
});

test('the action of a toast can be pressed above a sheet', () => {
  const onPress = jest.fn();
  renderEditor();
  act(() =>
    showToast({ message: 'Deleted', action: { label: 'Undo', onPress } }),
  );

  pressButton('Undo');

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).toBeNull();
});
