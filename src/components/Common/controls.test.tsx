import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { lightColors } from '../../constants/themeColors';
import {
  Button,
  CodeField,
  PickerField,
  Stepper,
  SwitchRow,
  TapFeedbackProvider,
  TextField,
} from '.';

const pressButton = name =>
  fireEvent.press(screen.getByRole('button', { name }));

describe('Button', () => {
  test('a press triggers the tap feedback', () => {
    const onTap = jest.fn();
    render(
      <TapFeedbackProvider onTap={onTap}>
        <Button label="Start" onPress={jest.fn()} />
      </TapFeedbackProvider>,
    );

    pressButton('Start');

    expect(onTap).toHaveBeenCalledTimes(1);
  });

  test.each(['loading', 'disabled'])('ignores a press while %s', state => {
    const onPress = jest.fn();
    render(<Button label="Buy" onPress={onPress} {...{ [state]: true }} />);

    pressButton('Buy');

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('TextField', () => {
  const renderNote = value =>
    render(
      <TextField
        label="Note"
        value={value}
        onChangeText={jest.fn()}
        characterLimit={3}
      />,
    );

  test('counts code points', () => {
    renderNote('🎤🎤🎤');

    expect(screen.getByText('3 / 3')).toHaveStyle({
      color: lightColors.textSecondary,
    });
  });

  test('turns the counter red above characterLimit', () => {
    renderNote('abcd');

    expect(screen.getByText('4 / 3')).toHaveStyle({ color: lightColors.error });
  });

  test('returns to value when the caller rejects a change', () => {
    renderNote('ab');

    fireEvent.changeText(screen.getByLabelText('Note'), 'abc');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('ab');
  });
});

test('CodeField passes on pasted text that is longer than cellCount', () => {
  const PastedCode = () => {
    const [code, setCode] = useState('');
    return (
      <CodeField
        label="Code"
        cellCount={6}
        value={code}
        onChangeText={text => setCode(text.slice(-6))}
      />
    );
  };
  render(<PastedCode />);

  fireEvent.changeText(screen.getByLabelText('Code'), '/join?c=K7M4QX');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('K7M4QX');
});

test('PickerField reports a numeric option as a number', () => {
  const onChange = jest.fn();
  const options = [5, 12].map(value => ({ value, label: `${value} min` }));
  render(
    <PickerField
      label="Minutes"
      options={options}
      value={5}
      onChange={onChange}
    />,
  );

  fireEvent(screen.getByLabelText('Minutes'), 'valueChange', '12');

  expect(onChange).toHaveBeenCalledWith(12);
});

test('Stepper clamps a step to max', () => {
  const onChange = jest.fn();
  render(
    <Stepper
      label="seconds"
      value={50}
      min={0}
      max={60}
      step={15}
      onChange={onChange}
    />,
  );

  pressButton('Increase seconds');

  expect(onChange).toHaveBeenCalledWith(60);
});

test('a press anywhere on a SwitchRow inverts value', () => {
  const onChange = jest.fn();
  render(<SwitchRow title="Haptics" value onChange={onChange} />);

  fireEvent.press(screen.getByRole('switch', { checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});
