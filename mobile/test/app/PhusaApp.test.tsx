import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import { EMPTY_APPLICATION, HOUR_MS, KYC_PHOTO_KINDS } from '@phusa/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  AppState,
  BackHandler,
  Keyboard,
  Modal,
  Platform,
  Text,
  View,
} from 'react-native';
import PhusaApp from '../../src/app/PhusaApp';
import ChartPanel from '../../src/components/chart/ChartPanel';
import OnboardingScreen from '../../src/screens/onboarding/OnboardingScreen';
import AddBankLinkScreen from '../../src/screens/security/AddBankLinkScreen';
import { createDevice } from './deviceDouble';
import {
  createFirebase,
  deleteApp,
  getListenerCount,
  resetFirebase,
  updateDoc,
} from './firebaseDouble';
import { ACTIVE_USER, DOCUMENTS, NEW_USER, NOW, PIN, RESPONSES } from './sampleData';

jest.mock('firebase/app', () => require('./firebaseDouble'));
jest.mock('firebase/auth', () => require('./firebaseDouble'));
jest.mock('firebase/firestore', () => require('./firebaseDouble'));
jest.mock('firebase/functions', () => require('./firebaseDouble'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const PHOTOS_DONE = { hasProfile: true, uploadedPhotos: KYC_PHOTO_KINDS };

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  jest.spyOn(console, 'error').mockClear();
  jest.spyOn(console, 'warn').mockClear();
  jest.replaceProperty(Platform, 'OS', 'ios');
  await AsyncStorage.clear();
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});

/** React Native's renderer rejects these, but the test renderer and a browser accept them. */
function listStringsOutsideText(instance, hostType) {
  if (typeof instance === 'string') {
    return hostType === 'Text' ? [] : [instance];
  }
  const nearestHostType = typeof instance.type === 'string' ? instance.type : hostType;
  return instance.children.flatMap(child => listStringsOutsideText(child, nearestHostType));
}

/** Runs `action`, then the promises and zero-delay timers that its render starts. */
async function runAndFlush(action) {
  await act(async () => action());
  await act(() => jest.advanceTimersByTimeAsync(1));
  expect(listStringsOutsideText(screen.UNSAFE_root, null)).toEqual([]);
}

async function launchApp(user, storedItems) {
  const device = createDevice(storedItems);
  resetFirebase({ ...DOCUMENTS, [`users/${user.id}`]: user }, RESPONSES);
  render(<PhusaApp device={device} createFirebase={createFirebase} />);
  await runAndFlush(() => {});
  return device;
}

async function unlockApp(user = ACTIVE_USER) {
  const device = await launchApp(user, { user: JSON.stringify(user), pin: PIN });
  await pressInOrder([...PIN]);
  return device;
}

/** Returns the visible elements whose label, or else whose text, matches `name`. */
function getAllByName(name) {
  const labelled = screen.queryAllByLabelText(name);
  return labelled.length > 0 ? labelled : screen.getAllByText(name);
}

/** Presses the last match of each name, which is the one in the topmost sheet or the tab bar. */
async function pressInOrder(names) {
  for (const name of names) {
    await runAndFlush(() => fireEvent.press(getAllByName(name).at(-1)));
  }
}

function typeText(label, text) {
  return runAndFlush(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

function setAppState(appState) {
  return runAndFlush(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)),
  );
}

/** Dispatches the action that Android's back button does. */
function goBackFrom(ScreenComponent) {
  return runAndFlush(() => screen.UNSAFE_getByType(ScreenComponent).props.navigation.goBack());
}

async function requestBankLinkCode() {
  await unlockApp();
  await pressInOrder([
    'Account',
    'Bank accounts',
    'Link a bank account',
    'Choose a bank',
    'Vietcombank',
  ]);
  await typeText('Account number', '1234567890');
  await pressInOrder(['Continue']);
}

async function openChart() {
  await pressInOrder(['Chart']);
  const layoutEvent = { nativeEvent: { layout: { width: 374, height: 560 } } };
  await runAndFlush(() =>
    fireEvent(screen.UNSAFE_getByType(ChartPanel).children[0], 'layout', layoutEvent),
  );
}

async function openOnboarding(application) {
  await unlockApp({ ...NEW_USER, application: { ...EMPTY_APPLICATION, ...application } });
  await pressInOrder(['Account', 'Continue registration']);
}

describe('rendering', () => {
  test('a string outside Text is detected', () => {
    render(
      <View>
        <Text>inside</Text>
        {0}
      </View>,
    );

    expect(listStringsOutsideText(screen.UNSAFE_root, null)).toEqual(['0']);
  });

  test.each([
    ['Markets', [], '186.95 / 187.00'],
    ['the budget sheet', ['Within my budget'], 'Show contracts'],
    ['Inbox', ['Inbox, unread messages'], 'TESTZ99 reached 186.00.'],
    ['ContractDetail', ['Test Commodity'], 'Bid 186.95, 7 lots'],
    ['OrderTicket', ['Test Commodity', 'Buy', /^Attach/], 'Long 2 lots · 186.50'],
    ['MarginCalculator', ['Test Commodity', 'Margin calculator'], '374,000,000 ₫'],
    ['PriceAlerts', ['Test Commodity', 'Price alerts'], 'Rises to 189.00'],
    ['the indicator sheet', ['Chart', 'Indicators'], 'Remove MA(5)'],
    ['the amend sheet', ['Trade', 'Working'], 'Save changes'],
    ['the close sheet', ['Trade', 'Positions (1)', 'Close'], 'Lots to close'],
    ['the order history', ['Trade', 'History'], 'Filled'],
    ['News', ['News'], 'Policy rate'],
    ['Article', ['News', 'Inflation slows'], 'Review in the order ticket'],
    ['Calendar', ['News', 'Report calendar'], 'USDA'],
    ['Account', ['Account'], '52,700,000 ₫'],
    ['Deposit', ['Account', 'Deposit'], 'VietQR code for your deposit'],
    ['Withdraw', ['Account', 'Withdraw', 'Max', 'Continue'], 'Verification code'],
    ['Transfers', ['Account', 'Transfers', 'Credited'], 'FT270105'],
    ['Statement', ['Account', 'Statement'], 'Balance 50,000,000 ₫'],
    ['the date range sheet', ['Account', 'Statement', 'Change'], 'January 2027'],
    ['BankLinks', ['Account', 'Bank accounts'], '•••• 0001'],
    [
      'AddBankLink',
      ['Account', 'Bank accounts', 'Link a bank account', 'Choose a bank'],
      'Vietcombank',
    ],
    ['Security', ['Account', 'Security'], 'Biometric unlock'],
    ['ChangePin', ['Account', 'Security', 'Change PIN'], 'Enter your PIN'],
    ['CloseAccount', ['Account', 'Security', 'Close account'], 'Before you close'],
    ['NotificationSettings', ['Account', 'Notifications'], 'Notifications are off on this phone'],
  ])('%s shows its data', async (_route, pressedNames, expectedName) => {
    await unlockApp();

    await pressInOrder(pressedNames);

    expect(getAllByName(expectedName)[0]).toBeOnTheScreen();
  });

  test('Chart shows the candles and the position', async () => {
    await unlockApp();

    await openChart();

    expect(screen.getByLabelText(/^Price chart from/)).toBeOnTheScreen();
    expect(screen.getByText('Long 2 ·')).toBeOnTheScreen();
  });

  test.each([
    ['profile', {}, 'Full name'],
    ['photo', { hasProfile: true }, 'Take photo'],
    ['ID details', PHOTOS_DONE, 'Identity verification'],
    ['bank', { ...PHOTOS_DONE, hasIdDetails: true }, 'Submit for review'],
  ])('Onboarding shows the %s step', async (_step, application, expectedName) => {
    await openOnboarding(application);

    expect(getAllByName(expectedName)[0]).toBeOnTheScreen();
  });

  test('Register shows the risk disclosure', async () => {
    await launchApp(NEW_USER, {});

    await pressInOrder(['Register', 'Read the risk disclosure']);

    expect(screen.getByText('Losses can exceed your deposit')).toBeOnTheScreen();
  });

  test('signing in leads to Markets', async () => {
    await launchApp(ACTIVE_USER, {});

    await typeText('Phone number', '0912345678');
    await pressInOrder(['Sign in']);
    await typeText('Verification code', '123456');
    await pressInOrder([...PIN, ...PIN, 'Not now']);

    expect(screen.getByText('Test Commodity')).toBeOnTheScreen();
  });
});

describe('sheets', () => {
  test('an order sheet keeps its Modal when the order fills', async () => {
    await unlockApp();
    await pressInOrder(['Trade', 'Working']);
    const modalInstance = screen.UNSAFE_getByType(Modal).instance;

    await runAndFlush(() => updateDoc({ path: 'orders/working' }, { status: 'Filled' }));

    expect(screen.getByText(/^This order is no longer open/)).toBeOnTheScreen();
    expect(screen.UNSAFE_getByType(Modal).instance === modalInstance).toBe(true);
  });

  test('a sheet inside a sheet adds no Modal on iOS', async () => {
    await unlockApp();

    await pressInOrder(['Trade', 'Positions (1)', 'SL/TP', 'At the stop, with fees']);

    expect(screen.getAllByLabelText('Dismiss')).toHaveLength(2);
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  test('opening a sheet dismisses the keyboard', async () => {
    await unlockApp();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await pressInOrder(['Within my budget']);

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });
});

describe('screen readers', () => {
  test('a field error is announced', async () => {
    await unlockApp();

    await pressInOrder(['Trade', 'Working']);
    await typeText('Price', '185.01');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'The price moves in steps of 0.05.',
    );
  });

  test('an order line has the role that VoiceOver can adjust', async () => {
    await unlockApp();

    await openChart();

    expect(screen.getByRole('adjustable', { name: 'Buy 1 · Limit' })).toBeOnTheScreen();
  });
});

describe('the system back action', () => {
  test('returns from a revisited onboarding step to the current one', async () => {
    await openOnboarding({ ...PHOTOS_DONE, hasIdDetails: true });
    await pressInOrder(['Edit your name or email']);

    await goBackFrom(OnboardingScreen);

    expect(screen.getByText('Submit for review')).toBeOnTheScreen();
  });

  test('returns from the bank link code to the form', async () => {
    await requestBankLinkCode();

    await goBackFrom(AddBankLinkScreen);

    expect(screen.getByLabelText('Account number')).toHaveDisplayValue('1234567890');
  });

  test('is not intercepted once the bank link is added', async () => {
    await requestBankLinkCode();

    await typeText('Verification code', '123456');

    expect(screen.getByText('•••• 0001')).toBeOnTheScreen();
  });

  test('leaves the app from the Android lock overlay', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await unlockApp();
    jest.replaceProperty(Platform, 'OS', 'android');
    await setAppState('background');
    jest.setSystemTime(NOW + HOUR_MS);
    await setAppState('active');

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(exitApp).toHaveBeenCalledTimes(1);
  });
});

describe('lifecycle', () => {
  test('unmounting deletes the Firebase app and its listeners', async () => {
    await unlockApp();
    deleteApp.mockClear();

    screen.unmount();

    expect(deleteApp).toHaveBeenCalledTimes(1);
    expect(getListenerCount()).toBe(0);
  });

  test('returning to the foreground refetches queries', async () => {
    const { secureStorage } = await unlockApp();
    await pressInOrder(['Account', 'Security']);

    await setAppState('background');
    secureStorage.hasBiometrics.mockResolvedValue(false);
    await setAppState('active');

    expect(screen.getByRole('switch', { name: /^Biometric unlock/ })).toBeDisabled();
  });
});
