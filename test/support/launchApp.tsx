import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@/app/App';
import { createMemoryServices } from '@/dev/memory/memoryServices';

/** Starts the whole app. Launching again with the same services is a restart. */
export async function launchApp(services = createMemoryServices()) {
  render(<App services={services} />);
  await screen.findByRole('tab', { name: 'Workshop' });
  return services;
}

export async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function openTab(name: string) {
  await tap(name, 'tab');
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
