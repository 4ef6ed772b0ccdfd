import { screen, waitFor } from '@testing-library/react-native';
import { createRoomServer } from '@/api/rooms/roomServer';
import { createRoomStore } from '@/stores/room/roomStore';
import { createInProcessRooms } from '@/test/fakes/inProcessRooms';
import { choose, launchApp, layOut, openTab, tap, type } from '@/test/support/launchApp';
import { addPlay, servicesWithPlay, startPhone } from '@/test/support/phone';

jest.mock('@/api/rooms/roomServer');

let services, myLink, other, otherScript;

const otherVisit = () => other.getState().visit;
const otherSees = () => otherVisit().state.getState();

/** This phone shows the screens. The other is only its stores. */
beforeEach(async () => {
  const rooms = createInProcessRooms();
  const otherPhone = await startPhone();
  otherScript = await addPlay(otherPhone);
  other = createRoomStore(rooms.addPhone(), otherPhone.puppets, otherPhone.services.files);
  myLink = rooms.addPhone();
  jest.mocked(createRoomServer).mockReturnValue(myLink);

  services = await launchApp(await servicesWithPlay());
  await openTab('Stage');
  await tap('Perform');
  await tap('Room');
  await type('Nickname', 'Ming');
});

afterEach(() => other.getState().leave());

describe('a host', () => {
  let code;

  beforeEach(async () => {
    await choose('Host a room');
    await choose(/^The Mountain Road/);
    await tap('Open the room');
    code = (await screen.findByText(/^[A-Z\d]{6}$/)).props.children;
  });

  test('is told why the show cannot start yet', () => {
    expect(screen.getByRole('button', { name: 'Start the show' })).toBeDisabled();
    expect(screen.getByText(/needs two people/)).toBeOnTheScreen();
  });

  test('shares an invitation that can be pasted whole', async () => {
    await tap('Share');

    await other.getState().join(services.shared[0], 'Nainai');

    expect(await screen.findByText('Nainai')).toBeOnTheScreen();
  });

  test('can remove a member', async () => {
    await other.getState().join(code, 'Nainai');

    await tap('Remove Nainai');
    await tap('Remove');

    expect(otherSees().ending).toBe('removed');
  });

  test('is asked before going back closes the room', async () => {
    await other.getState().join(code, 'Nainai');
    await tap('Back');
    expect(otherSees().ending).toBeNull();

    await tap('Close the room');

    await waitFor(() => expect(otherSees().ending).toBe('host_left'));
  });
});

describe('a guest who comes in during the show', () => {
  beforeEach(async () => {
    await other.getState().host(otherScript, 'Nainai');
    const early = await myLink.connect();
    await early.request('room:join', { code: otherVisit().code });
    await otherVisit().request('room:start', {});
    await early.request('room:leave', {});

    await type('Room code', otherVisit().code);
    await tap('Join');
    await choose(/^Rival/);
  });

  test('can play a free role with a puppet of their own', async () => {
    await tap('Use my puppet');
    await choose('Red');

    const [, { puppetId }] = otherSees().room.roles;
    expect(services.records.contents.has(`puppet/${puppetId}`)).toBe(true);
  });

  test('sees the cards, and that the host is choosing', async () => {
    await tap('Go to the show');
    await layOut({ width: 418, height: 218 });

    expect(screen.getByText('The host is choosing')).toBeOnTheScreen();
    expect(screen.getByText('Cross the bridge')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Cross the bridge' })).toBeNull();
  });

  test('sees "Reconnecting" for as long as the link is down', async () => {
    await tap('Go to the show');

    myLink.loseNetwork();
    await screen.findByText('Reconnecting');
    myLink.regainNetwork();

    await waitFor(() => expect(screen.queryByText('Reconnecting')).toBeNull());
  });
});
