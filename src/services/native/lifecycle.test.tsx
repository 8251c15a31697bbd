import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createLifecycleService } from './lifecycle';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('turns the reachability probe off', () => {
  createLifecycleService();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

test('reports background and active, and ignores inactive', () => {
  const listener = jest.fn();
  createLifecycleService().subscribeToForeground(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'active'].forEach(state => emitState(state));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('reports a change of network type, and not the initial or a repeated state', () => {
  const listener = jest.fn();
  createLifecycleService().subscribeToNetworkChange(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  ['wifi', 'wifi', 'cellular'].forEach(type => emitState({ type }));

  expect(listener).toHaveBeenCalledTimes(1);
});
