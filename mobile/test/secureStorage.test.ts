import * as library from 'react-native-sensitive-info';
import { secureStorage } from '../src/device/secureStorage';

// The error classes and predicates are the library's own. Only its native calls are replaced.
jest.mock('react-native-sensitive-info', () => ({
  ...jest.requireActual('react-native-sensitive-info/errors'),
  deleteItem: jest.fn(),
  getItem: jest.fn(),
  setItem: jest.fn(),
}));

const PROMPT = { title: 'Unlock', cancel: 'Use PIN' };

beforeEach(() => jest.resetAllMocks());

test('a plain item is written without the biometric default, so the PIN can reach it', async () => {
  await secureStorage.setItem('tokens', 'value');

  expect(library.setItem.mock.lastCall[2].accessControl).toBe('none');
});

test('a failed read of a plain item rejects instead of reading as missing', async () => {
  library.getItem.mockRejectedValue(new Error('Keychain is locked'));

  await expect(secureStorage.getItem('tokens')).rejects.toThrow('Keychain is locked');
});

describe('creating a biometric item', () => {
  test('succeeds when the requested access control was applied', async () => {
    library.setItem.mockImplementation(async (_key, _value, options) => ({ metadata: options }));

    expect(await secureStorage.createBiometricItem('proof', PROMPT)).toBe('success');
  });

  test.each(['none', 'devicePasscode', 'biometryAny'])(
    'deletes an item that was downgraded to %s',
    async accessControl => {
      library.setItem.mockResolvedValue({ metadata: { accessControl } });

      expect(await secureStorage.createBiometricItem('proof', PROMPT)).toBe('unavailable');
      expect(library.deleteItem).toHaveBeenCalledWith('proof', expect.anything());
    },
  );

  test.each([
    ['cancelled', new library.AuthenticationCanceledError(), 'failed'],
    ['denied', new Error('Face ID is not permitted'), 'unavailable'],
  ])('reports a %s prompt', async (_description, error, expectedOutcome) => {
    library.setItem.mockRejectedValue(error);

    expect(await secureStorage.createBiometricItem('proof', PROMPT)).toBe(expectedOutcome);
  });
});

describe('reading a biometric item', () => {
  test.each([
    [{ value: 'proof', metadata: { accessControl: 'biometryCurrentSet' } }, 'success'],
    [{ value: 'proof', metadata: { accessControl: 'none' } }, 'unavailable'],
    [{ metadata: { accessControl: 'biometryCurrentSet' } }, 'unavailable'],
    [null, 'unavailable'],
  ])('the item %j is %s', async (item, expectedOutcome) => {
    library.getItem.mockResolvedValue(item);

    expect(await secureStorage.readBiometricItem('proof', PROMPT)).toBe(expectedOutcome);
  });

  test.each([
    ['a cancelled prompt', new library.AuthenticationCanceledError(), 'failed'],
    ['a denied prompt', new Error('Biometry is locked out'), 'failed'],
    ['a newly enrolled finger', new library.KeyInvalidatedError(), 'unavailable'],
  ])('reports %s and deletes nothing', async (_description, error, expectedOutcome) => {
    library.getItem.mockRejectedValue(error);

    expect(await secureStorage.readBiometricItem('proof', PROMPT)).toBe(expectedOutcome);
    expect(library.deleteItem).not.toHaveBeenCalled();
  });
});
