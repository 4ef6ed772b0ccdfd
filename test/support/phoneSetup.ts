import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
configure({ asyncUtilTimeout: 15_000 });

const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

beforeEach(() => {
  // The whole app runs here on real timers, so updates outside `act` are expected.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  complaints.forEach((complaint) => complaint.mockClear());
});

afterEach(() => complaints.forEach((complaint) => expect(complaint).not.toHaveBeenCalled()));
