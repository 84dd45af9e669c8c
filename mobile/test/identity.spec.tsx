import { appleAuth } from '@invertase/react-native-apple-authentication';
import { getApps } from '@react-native-firebase/app';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { featuresQuery } from '../src/api/features';
import { queryClient } from '../src/api/queryClient';
import { askApple, askGoogle } from '../src/device/identity';
import { launch } from './support/launch';

const apple = jest.mocked(appleAuth.performRequest);
const google = jest.mocked(GoogleSignin.signIn);

async function launchWithProviders() {
  jest
    .spyOn(featuresQuery, 'queryFn')
    .mockResolvedValueOnce({ billing: 'local', appleSignIn: true, googleClientId: 'web-client' });
  await launch();
  await screen.findByText('Sign in with Apple');
}

beforeEach(() => jest.mocked(getApps).mockReturnValue([{}]));

test('a server with no providers shows no buttons', async () => {
  await launch();
  await waitFor(() => expect(queryClient.getQueryData(featuresQuery.queryKey)).toBeDefined());
  await screen.findByText('Sign in');
  expect(screen.queryByText(/Sign in with/)).toBeNull();
});

test('an iPhone build without the config file offers Apple only', async () => {
  jest.mocked(getApps).mockReturnValue([]);
  await launchWithProviders();
  expect(screen.queryByText('Sign in with Google')).toBeNull();
});

test('a failure of the provider is shown', async () => {
  google.mockRejectedValueOnce(new Error('DEVELOPER_ERROR'));
  await launchWithProviders();
  fireEvent.press(screen.getByText('Sign in with Google'));
  expect(await screen.findByText(/That sign-in did not finish/)).toBeTruthy();
});

test('Apple’s token comes with its raw nonce and code', async () => {
  const proof = { identityToken: 'jwt', nonce: 'raw', authorizationCode: 'code' };
  apple.mockResolvedValueOnce({ ...proof, email: 'ana@example.com' });
  expect(await askApple()).toEqual({ provider: 'apple', ...proof });
});

test('Google’s token is for the server’s client, and the choice is not remembered', async () => {
  google.mockResolvedValueOnce({ type: 'success', data: { idToken: 'jwt' } });
  expect(await askGoogle('web-client')).toEqual({ provider: 'google', identityToken: 'jwt' });
  expect(GoogleSignin.configure).toHaveBeenLastCalledWith({ webClientId: 'web-client' });
  expect(GoogleSignin.signOut).toHaveBeenCalled();
});

test('cancelling is not a failure', async () => {
  apple.mockRejectedValueOnce({ code: appleAuth.Error.CANCELED });
  google.mockResolvedValueOnce({ type: 'cancelled', data: null });
  expect([await askApple(), await askGoogle('web-client')]).toEqual([null, null]);
});
