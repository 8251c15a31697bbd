import { requireNativeModule } from 'expo';
import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';
import { createHardwareKeyService } from './hardwareKeys';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const setUpService = (platform = 'ios') => {
  jest.replaceProperty(Platform, 'OS', platform);
  // As on Android, each startListening call adds another hidden view.
  const nativeModule = Object.assign(new EventEmitter(), {
    viewCount: 0,
    startListening: () => nativeModule.viewCount++,
    stopListening: () => {
      nativeModule.viewCount = Math.max(0, nativeModule.viewCount - 1);
    },
  });
  requireNativeModule.mockReturnValue(nativeModule);
  return {
    nativeModule,
    service: createHardwareKeyService(),
    listener: jest.fn(),
  };
};

describe.each(['ios', 'android'])('on %s', platform => {
  const { KeyCodeMapping } = jest.requireActual(
    `expo-key-event/build/constants/KeyCodeMapping.${platform}`,
  );

  test.each([
    'PageUp',
    'PageDown',
    'ArrowUp',
    'ArrowDown',
    'ArrowLeft',
    'ArrowRight',
  ])("reports %s for the code in the library's own table", key => {
    const { nativeModule, service, listener } = setUpService(platform);
    const code = Object.keys(KeyCodeMapping).find(
      candidate => KeyCodeMapping[candidate] === key,
    );
    service.subscribe(listener);

    nativeModule.emit('onKeyPress', { key: code });
    nativeModule.emit('onKeyRelease', { key: code });

    expect(listener.mock.calls).toEqual([
      [{ key, action: 'down' }],
      [{ key, action: 'up' }],
    ]);
  });
});

test('ignores other keys', () => {
  const { nativeModule, service, listener } = setUpService();
  service.subscribe(listener);

  nativeModule.emit('onKeyPress', { key: '4' });

  expect(listener).not.toHaveBeenCalled();
});

test('keeps one hidden view until the last subscriber leaves', () => {
  const { nativeModule, service } = setUpService();
  const unsubscribeFirst = service.subscribe(jest.fn());
  const unsubscribeSecond = service.subscribe(jest.fn());

  unsubscribeFirst();
  expect(nativeModule.viewCount).toBe(1);

  unsubscribeSecond();
  expect(nativeModule.viewCount).toBe(0);
});
