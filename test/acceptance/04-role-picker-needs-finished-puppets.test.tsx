import { screen } from '@testing-library/react-native';
import { addColouredPuppet } from '@/dev/samples/samplePuppet';
import { plainFigure } from '@/domain/puppet/plainFigure';
import { launchApp, openTab, tap } from '@/test/support/launchApp';
import { startPhone } from '@/test/support/phone';

test('with no complete puppet, the role picker says so and links to the Workshop', async () => {
  const phone = await startPhone();
  await addColouredPuppet(phone, 'Unfinished', plainFigure());
  await phone.saved();
  await launchApp(phone.services);
  await openTab('Scripts');
  await tap('Create');

  await tap('Add role');
  expect(screen.getByText(/no finished puppets/)).toBeOnTheScreen();

  await tap('Go to Workshop');
  expect(await screen.findByRole('heading', { name: 'Workshop' })).toBeOnTheScreen();
});
