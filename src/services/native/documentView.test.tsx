import { fireEvent, render, screen } from '@testing-library/react-native';
import { createDocumentView } from './documentView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const DocumentView = createDocumentView('https://wingcue.test');

const renderDocument = props =>
  render(<DocumentView url="https://wingcue.test/legal/terms" {...props} />);

test.each([
  ['https://wingcue.test/legal/privacy', true],
  ['https://wingcue.test.example.com/', false],
  ['http://wingcue.test/legal/privacy', false],
])('a navigation to %s is allowed: %s', (url, expected) => {
  renderDocument();

  expect(screen.root.props.onShouldStartLoadWithRequest({ url })).toBe(
    expected,
  );
});

test.each(['error', 'httpError'])(
  'reports the %s event as an error',
  eventName => {
    const onError = jest.fn();
    renderDocument({ onError });

    fireEvent(screen.root, eventName);

    expect(onError).toHaveBeenCalledTimes(1);
  },
);
