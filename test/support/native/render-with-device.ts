import { AppProviders } from '@campus-ride/client/runtime/app-providers';
import { createAppRuntime } from '@campus-ride/client/runtime/app-runtime';
import { render } from '@testing-library/react-native';
import { createElement, type ReactElement } from 'react';
import { createFakeDevice } from './fake-device';

/** Renders a component that uses device services or stored values, but no server. */
export async function renderWithDevice(element: ReactElement, device = createFakeDevice()) {
  const runtime = createAppRuntime({ apiUrl: 'http://localhost', services: device });
  await render(createElement(AppProviders, { runtime }, element));
  return device;
}
