import { render, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { View } from 'react-native';

// The testing library delivers events to its latest root only, so every
// device of a test is mounted under one root.
const appsByTestId = new Map<string, ComponentType>();
let mountCount = 0;
let hasRoot = false;

const renderApps = () => {
  const element = (
    <View>
      {[...appsByTestId].map(([testId, App]) => (
        <View key={testId} testID={testId}>
          <App />
        </View>
      ))}
    </View>
  );
  if (hasRoot) screen.rerender(element);
  else render(element);
  hasRoot = true;
};

/** Returns the testID of the view that holds the app. */
export const mountApp = (App: ComponentType) => {
  const testId = `device-${++mountCount}`;
  appsByTestId.set(testId, App);
  renderApps();
  return testId;
};

export const unmountApp = (testId: string) => {
  appsByTestId.delete(testId);
  renderApps();
};

afterEach(() => {
  appsByTestId.clear();
  hasRoot = false;
});
