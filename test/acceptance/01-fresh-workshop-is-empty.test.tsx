import { screen } from '@testing-library/react-native';
import { launchApp, openTab } from '@/test/support/launchApp';

test.each([
  ['Workshop', 'No puppets yet'],
  ['Scripts', 'No scripts yet'],
])('on a fresh install, %s is empty and offers Create', async (tab, message) => {
  await launchApp();

  await openTab(tab);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create' })).toBeEnabled();
});
