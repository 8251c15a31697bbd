import { Linking } from 'react-native';
import { links } from './links';

const JOIN_URL = 'wingcue://join?c=K7M4QX&p=4821';

test('reads the link of a cold start', async () => {
  Linking.getInitialURL.mockResolvedValue(JOIN_URL);

  expect(await links.getInitialUrl()).toBe(JOIN_URL);
});

test('passes on a link that arrives while the app runs', () => {
  const listener = jest.fn();
  links.subscribe(listener);
  const [, emitUrl] = Linking.addEventListener.mock.lastCall;

  emitUrl({ url: JOIN_URL });

  expect(listener).toHaveBeenCalledWith(JOIN_URL);
});

test('removes its listener when unsubscribed', () => {
  const remove = jest.fn();
  Linking.addEventListener.mockReturnValue({ remove });

  links.subscribe(jest.fn())();

  expect(remove).toHaveBeenCalled();
});
