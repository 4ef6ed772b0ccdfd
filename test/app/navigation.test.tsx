import { screen } from '@testing-library/react-native';
import { launchApp, openTab, tap } from '@/test/support/launchApp';

test.each(['Learn', 'Workshop', 'Scripts', 'Stage'])(
  'Settings opens from the %s tab',
  async (name) => {
    await launchApp();
    await openTab(name);

    await tap('Settings');

    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  },
);
