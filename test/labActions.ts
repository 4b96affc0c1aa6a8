import { fireEventAsync, screen } from '@testing-library/react-native';
import { enterText, openHomeTile, pressButton, renderApp } from './renderApp';

/** Renders the app, opens a lab's setup and returns the services in use. */
export async function openLab(labName, services) {
  const servicesInUse = await renderApp(services);
  await openHomeTile('Labs');
  await pressButton(new RegExp(`^${labName},`));
  return servicesInUse;
}

export function getRunButton() {
  return screen.getByRole('button', { name: /^Run .*trials$/ });
}

export async function startRun({ estimate = '20', sampleSize = '100' } = {}) {
  await enterText('Your estimate', estimate);
  await enterText('Sample size', sampleSize);
  await fireEventAsync.press(getRunButton());
}

/** Runs the open setup, and waits until the result's first write has succeeded or failed. */
export async function runLab(options) {
  await startRun(options);
  await screen.findByRole('button', { name: /^Saved?$/ });
}

export async function toggleFaces(faces) {
  for (const face of faces) {
    await fireEventAsync.press(screen.getByRole('checkbox', { name: `Face ${face}` }));
  }
}
