import { act } from '@testing-library/react-native';
import { setJoinLocked } from '../../src/domain/changes/sessionChanges';
import { setTimerMode } from '../../src/domain/changes/timerChanges';
import { getButton, pressInOrder } from '../support/controllerSteps';
import { setForeground } from '../support/deviceScreens';
import { advanceTime } from '../support/fakeTime';
import { startSession } from '../support/testNetwork';

const startSessionWithSecondOperator = async () => {
  const { host, addDevice } = await startSession();
  return { host, secondOperator: await addDevice('Controller') };
};

describe('a controller that returns to the foreground', () => {
  /** The client has not detected the silent link, as after a suspension. */
  const suspendDevice = async device => {
    await setForeground(device, false);
    device.link.goSilent();
  };

  test('on a live link is enabled after one round trip', async () => {
    const { host } = await startSessionWithSecondOperator();
    await setForeground(host, false);
    await setForeground(host, true);
    expect(getButton(host, 'Next')).toBeEnabled();
  });

  test('on a silent link cannot revert the other operator’s page', async () => {
    const { host, secondOperator } = await startSessionWithSecondOperator();
    await suspendDevice(host);
    await pressInOrder(secondOperator, 'Next', 'Next', 'Next');
    await setForeground(host, true);
    await host.press('Next');
    host.link.restore();
    await advanceTime(1500);
    expect(secondOperator.state.page.current).toBe(4);
  });

  test('does not revert the other operator’s lock when it renews Pro', async () => {
    const { host, secondOperator } = await startSessionWithSecondOperator();
    await act(() => host.services.billing.setOwnership('owned'));
    await suspendDevice(host);
    await secondOperator.applyChange(setJoinLocked(true));
    await advanceTime(2500);
    await setForeground(host, true);
    host.link.restore();
    await advanceTime(3000);
    expect(secondOperator.state.session.joinLocked).toBe(true);
  });
});

describe('an open dialog follows the other operator’s change', () => {
  test('Set says that a started timer keeps running', async () => {
    const { host, secondOperator } = await startSessionWithSecondOperator();
    await pressInOrder(host, 'Edit', '12:00');
    await secondOperator.press('Start');
    expect(
      host.view.getByText('The timer keeps running, from 12:00.'),
    ).toBeVisible();
  });

  test('Add is disabled when the timer no longer counts down', async () => {
    const { host, secondOperator } = await startSessionWithSecondOperator();
    await host.press('+1 min');
    await secondOperator.applyChange(setTimerMode('countUp', {}));
    expect(getButton(host, 'Add')).toBeDisabled();
  });
});
