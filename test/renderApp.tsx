import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { App } from '../src/app/App';
import { createTestServices } from './createTestServices';

/** Renders the real app, waits for Home and returns the services in use. */
export async function renderApp(services = createTestServices()) {
  await renderAsync(<App services={services} />);
  await screen.findByRole('button', { name: /^Labs,/ });
  return services;
}

/** Closes the app and opens it again on the same database. */
export async function restartApp(services) {
  await screen.unmountAsync();
  await renderApp(services);
}

export async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

export async function selectOption(name) {
  await fireEventAsync.press(await screen.findByRole('radio', { name }));
}

export async function enterText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function openHomeTile(title) {
  await pressButton(new RegExp(`^${title},`));
}
