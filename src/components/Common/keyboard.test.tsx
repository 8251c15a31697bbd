import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
} from 'react-native';
import { BottomSheet, OverlayProvider, useBlurOnKeyboardHide } from '.';
import { FormScrollView } from './FormScrollView';

const WINDOW_HEIGHT = 800;
const KEYBOARD_HEIGHT = 300;

const emitKeyboardEvent = name =>
  act(async () => {
    DeviceEventEmitter.emit(name, {
      endCoordinates: {
        screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT,
        height: KEYBOARD_HEIGHT,
      },
    });
  });

const emitLayout = (element, height) =>
  act(async () => {
    fireEvent(element, 'layout', {
      nativeEvent: { layout: { y: 0, height } },
      persist: jest.fn(),
    });
  });

const findAncestorStyle = (element, property) =>
  element &&
  (StyleSheet.flatten(element.props.style)?.[property] ||
    findAncestorStyle(element.parent, property));

beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));
afterEach(() => emitKeyboardEvent('keyboardDidHide'));

test('a form that shrinks after keyboardDidShow reveals its focused input', async () => {
  const inputTop = 600;
  const inputHeight = 50;
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_, onMeasure) => onMeasure(0, inputTop, 0, inputHeight),
  });
  render(<FormScrollView />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  await emitLayout(scrollView, WINDOW_HEIGHT);
  await emitKeyboardEvent('keyboardDidShow');

  await emitLayout(scrollView, WINDOW_HEIGHT - KEYBOARD_HEIGHT);

  const [{ y }] = scrollView.instance.scrollTo.mock.lastCall;
  expect(inputTop + inputHeight - y).toBeLessThan(
    WINDOW_HEIGHT - KEYBOARD_HEIGHT,
  );
  TextInput.State.currentlyFocusedInput.mockRestore();
});

test('a sheet stays above a keyboard that was open before it', async () => {
  render(null, { wrapper: OverlayProvider });
  await emitKeyboardEvent('keyboardDidShow');

  screen.rerender(<BottomSheet visible title="Page" onClose={jest.fn()} />);
  const sheet = screen.getByLabelText('Page');
  await emitLayout(sheet, WINDOW_HEIGHT);

  expect(findAncestorStyle(sheet, 'paddingBottom')).toBe(KEYBOARD_HEIGHT);
});

test('hiding the keyboard blurs the input on Android', async () => {
  const Note = () => <TextInput ref={useBlurOnKeyboardHide()} />;
  render(<Note />);

  await emitKeyboardEvent('keyboardDidHide');

  expect(screen.UNSAFE_getByType(TextInput).instance.blur).toHaveBeenCalled();
});
