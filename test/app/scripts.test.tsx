import { screen } from '@testing-library/react-native';
import { choose, launchApp, openTab, tap, type } from '@/test/support/launchApp';
import { servicesWithPlay, startPhone } from '@/test/support/phone';

let services;
const storedScripts = async () => (await startPhone(services)).scripts.getState().scripts;

beforeEach(async () => {
  services = await launchApp(await servicesWithPlay());
  await openTab('Scripts');
});

describe('a new script', () => {
  beforeEach(() => tap('Create'));

  test('says why it cannot be performed', async () => {
    expect(
      await screen.findByText(/^Needs a role with a finished puppet and a scene before/),
    ).toBeOnTheScreen();
  });

  test('is dropped if it is left blank', async () => {
    await tap('Back');

    expect(await storedScripts()).toHaveLength(1);
  });
});

describe('the editor', () => {
  beforeEach(() => tap(/^The Mountain Road/));

  test('saves as it is typed in', async () => {
    await type('Title', '白蛇传 🐍');

    expect(await storedScripts()).toMatchObject([{ title: '白蛇传 🐍' }]);
  });

  test('counts characters as a reader would', async () => {
    await type('Title', '影👨‍👩‍👧');

    expect(screen.getByText('2/60')).toBeOnTheScreen();
  });

  test('asks before it drops words past a limit', async () => {
    await type('Premise', '山'.repeat(501));

    await tap('Back');

    expect(screen.getByText('Some text is too long')).toBeOnTheScreen();
  });

  test('keeps the ending of a full field that is typed into', async () => {
    const full = `${'山'.repeat(497)}End`;
    await type('Premise', full);

    await type('Premise', `Long ago ${full}`);

    expect(await storedScripts()).toMatchObject([{ premise: full }]);
  });

  test('lets one puppet fill a second role', async () => {
    await tap('Add role');
    await choose('Red');
    await tap('Save role');

    const [{ roles }] = await storedScripts();
    expect(roles[2]).toMatchObject({ name: 'Red', puppetId: roles[0].puppetId });
  });

  test('links a choice to another scene', async () => {
    await tap(/^Scene 2/);
    await tap('Add choice');
    await type('Label', 'Turn back');
    await choose(/^Scene 1/);
    await tap('Save choice');

    const [{ scenes }] = await storedScripts();
    expect(scenes[1].branches).toEqual([{ label: 'Turn back', targetSceneId: scenes[0].id }]);
  });

  test('marks each scene that ends the play', () => {
    expect(screen.getAllByRole('button', { name: /^Scene \d · Ending/ })).toHaveLength(2);
  });
});
