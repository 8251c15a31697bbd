import { setBlank } from '../../src/domain/changes/stageChanges';
import { DEFAULT_STYLE } from '../../src/domain/session/createState';
import { advanceTime } from '../support/fakeTime';
import { editStyle } from '../support/stageScene';
import { openStyleScreen, withinPreview } from '../support/styleScreen';

const enterHexCode = async (device, text) => {
  await device.press(/^Hex code/);
  device.typeText('Hex code', text);
  await device.press('Use colour');
};

test('a free session saves layout, weight, size and threshold', async () => {
  const { host } = await openStyleScreen('free');
  await host.press('Split', 'radio');
  await host.press('Regular', 'radio');
  await host.press('Increase text size');
  await host.press('2 min', 'radio');
  await host.press('Save');
  expect(host.state.display.style).toEqual({
    ...DEFAULT_STYLE,
    layout: 'split',
    weight: 'regular',
    scale: 110,
  });
  expect(host.state.timer.warnAtMs).toBe(120_000);
});

test('a colour reaches the preview at once, and the display on Save', async () => {
  const { host, addDevice } = await openStyleScreen('pro');
  const display = await addDevice('Display');
  await host.press('Sky', 'radio');
  expect(withinPreview(host).getByText('5:00')).toHaveStyle({
    color: '#38BDF8',
  });
  expect(display.view.getByText('5:00')).toHaveStyle({ color: '#FFFFFF' });
  await host.press('Save');
  expect(display.view.getByText('5:00')).toHaveStyle({ color: '#38BDF8' });
});

test.each([
  ['Warning colour', '0:48'],
  ['Overrun colour', '+0:42'],
])('the preview shows the %s while it is edited', async (tab, sample) => {
  const { host } = await openStyleScreen('free');
  await host.press(tab, 'tab');
  await enterHexCode(host, ' 0af ');
  expect(withinPreview(host).getByText(sample)).toHaveStyle({
    color: '#00AAFF',
  });
});

test('the preview shows the style while the stage is blank', async () => {
  const { host } = await openStyleScreen('free');
  await host.applyChange(setBlank(true));
  expect(withinPreview(host).getByText('5:00')).toBeOnTheScreen();
});

test('a bad hex code stays in its field with the cause', async () => {
  const { host } = await openStyleScreen('free');
  await enterHexCode(host, '#12345G');
  expect(host.view.getByRole('alert')).toHaveTextContent(/letters A–F/);
  expect(host.view.getByLabelText('Hex code')).toHaveDisplayValue('#12345G');
});

test('colours that are too alike need a confirmation', async () => {
  const { host } = await openStyleScreen('pro');
  await host.press('Black', 'radio');
  expect(host.view.getByText('These colours are too alike')).toBeOnTheScreen();
  await host.press('Save');
  expect(host.state.display.style.fg).toBe('#FFFFFF');
  await host.press('Save anyway');
  expect(host.state.display.style.fg).toBe('#000000');
});

test('a free session that saves a preset is sent to Upgrade', async () => {
  const { host } = await openStyleScreen('free');
  await host.press('Daylight', 'radio');
  await host.press('Save');
  await host.press('See Pro');
  expect(host.view.getByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
  expect(host.state.display.style).toEqual(DEFAULT_STYLE);
});

test('a free session can save its other changes without the colours', async () => {
  const { host } = await openStyleScreen('free');
  await host.press('Daylight', 'radio');
  await host.press('Split', 'radio');
  await host.press('Save');
  await host.press('Save without the colours');
  expect(host.state.display.style).toEqual({
    ...DEFAULT_STYLE,
    layout: 'split',
  });
});

test('custom colours from an expired Pro do not block a free change', async () => {
  const { host } = await openStyleScreen('free');
  await host.applyChange(editStyle({ fg: '#38BDF8' }));
  await host.press('Split', 'radio');
  await host.press('Save');
  expect(host.state.display.style).toMatchObject({
    fg: '#38BDF8',
    layout: 'split',
  });
});

test("a second controller saves colours with the session's Pro", async () => {
  const { host, addDevice } = await openStyleScreen('pro');
  const operator = await addDevice('Controller');
  await operator.press('Style');
  await operator.press('Dim red', 'radio');
  await operator.press('Save');
  expect(host.state.display.style.fg).toBe('#D42A2A');
});

test("saving keeps another operator's change to a different field", async () => {
  const { host, addDevice } = await openStyleScreen('free');
  const operator = await addDevice('Controller');
  await host.press('Split', 'radio');
  await operator.applyChange(editStyle({ scale: 150 }));
  await host.press('Save');
  expect(operator.state.display.style).toMatchObject({
    layout: 'split',
    scale: 150,
  });
});

test('Back asks before it drops unsaved changes', async () => {
  const { host } = await openStyleScreen('free');
  await host.press('Split', 'radio');
  await host.press('Back');
  await host.press('Keep editing');
  expect(host.view.getByRole('radio', { name: 'Split' })).toBeChecked();
  await host.press('Back');
  await host.press('Discard');
  expect(host.view.queryByRole('radio', { name: 'Split' })).toBeNull();
});

test('offline, Save waits and the changes stay', async () => {
  const { host } = await openStyleScreen('free');
  await host.press('Split', 'radio');
  host.link.goOffline();
  await advanceTime(500);
  expect(host.view.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(host.view.getByText(/^Your changes stay here/)).toBeOnTheScreen();
  host.link.restore();
  await advanceTime(6000);
  await host.press('Save');
  expect(host.state.display.style.layout).toBe('split');
});
