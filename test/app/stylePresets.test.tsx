import { act } from '@testing-library/react-native';
import { DEFAULT_STYLE } from '../../src/domain/session/createState';
import { MAX_PRESET_COUNT } from '../../src/domain/style/presets';
import { addPreset } from '../../src/redux/slices/presetsSlice';
import { openStyleScreen } from '../support/styleScreen';

const savePreset = async (device, label) => {
  await device.press('Save as a preset');
  device.typeText('Preset name', label);
  await device.press('Save preset');
};

const queryRadio = (device, name) => device.view.queryByRole('radio', { name });

test('a preset brings back its whole style', async () => {
  const { host } = await openStyleScreen('pro');
  await host.press('Mint', 'radio');
  await host.press('Split', 'radio');
  await savePreset(host, 'Main hall');
  await host.press('Default', 'radio');
  await host.press('Page focus', 'radio');
  await host.press('Main hall', 'radio');
  await host.press('Save');
  expect(host.state.display.style).toEqual({
    ...DEFAULT_STYLE,
    fg: '#34D399',
    layout: 'split',
  });
});

test('a preset survives a restart', async () => {
  const { host } = await openStyleScreen('pro');
  await savePreset(host, 'Main hall');
  await host.kill();
  await host.launch();
  expect(host.store.getState().presets).toMatchObject([{ label: 'Main hall' }]);
});

test('a preset can be renamed', async () => {
  const { host } = await openStyleScreen('pro');
  await savePreset(host, 'Main hall');
  await host.press('Rename Main hall');
  host.typeText('Preset name', 'Chapel');
  await host.press('Rename');
  expect(queryRadio(host, 'Chapel')).toBeOnTheScreen();
  expect(queryRadio(host, 'Main hall')).toBeNull();
});

test('a preset is deleted only after a confirmation', async () => {
  const { host } = await openStyleScreen('pro');
  await savePreset(host, 'Main hall');
  await host.press('Delete Main hall');
  await host.press('Cancel');
  expect(queryRadio(host, 'Main hall')).toBeOnTheScreen();
  await host.press('Delete Main hall');
  await host.press('Delete');
  expect(queryRadio(host, 'Main hall')).toBeNull();
});

test('a name in use is refused', async () => {
  const { host } = await openStyleScreen('pro');
  await savePreset(host, 'Main hall');
  await savePreset(host, 'main hall');
  expect(host.view.getByRole('alert')).toHaveTextContent(
    'Another preset has that name.',
  );
});

test('a full list says how to make room', async () => {
  const { host } = await openStyleScreen('pro');
  act(() => {
    for (let index = 0; index < MAX_PRESET_COUNT; index += 1) {
      host.store.dispatch(
        addPreset({
          id: `${index}`,
          label: `Hall ${index}`,
          style: DEFAULT_STYLE,
        }),
      );
    }
  });
  expect(
    host.view.getByRole('button', { name: 'Save as a preset' }),
  ).toBeDisabled();
  expect(host.view.getByText(/Delete one to save another/)).toBeOnTheScreen();
});

test('a free session is offered Pro instead of saving a preset', async () => {
  const { host } = await openStyleScreen('free');
  await host.press('Keep your own with Pro');
  expect(host.view.getByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
});
