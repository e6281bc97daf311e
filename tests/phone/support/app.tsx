import { join } from 'node:path';
import {
  cleanupAsync,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native/pure';
import { ExpoRoot } from 'expo-router';
import { requireContext } from 'expo-router/build/testing-library/context-stubs';
import { Provider } from 'jotai';
import { engine } from '../../../app/src/atoms/engine';
import { serverUrl } from '../fakes/networking';
import { phone } from '../fakes/phone';
import { newAccount, type Account } from './office';

// Drives the real routes as a user does, by role and label, on real timers.

process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
const routes = requireContext(join(__dirname, '../../../app/src/app'));
// Compiling them takes longer on a cold cache than any wait below should.
routes.keys().forEach((route) => routes(route));
configure({ asyncUtilTimeout: 60_000 });

export const openApp = () =>
  render(
    <Provider>
      <ExpoRoot context={routes} location="/" />
    </Provider>,
  );

export const closeApp = async () => {
  await cleanupAsync();
  await engine.stop();
};

let complaints: jest.SpyInstance;

beforeEach(() => {
  // The engine updates the screens in its own time, outside `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  complaints = jest.spyOn(console, 'error');
});

afterEach(async () => {
  await closeApp();
  const { calls } = complaints.mock;
  complaints.mockRestore();
  expect(calls).toEqual([]);
  expect(
    phone.requests.filter((url) => !url.startsWith(`${serverUrl}/`)),
  ).toEqual([]);
});

type Name = string | RegExp;

export const see = (text: Name) => screen.findByText(text);

export const control = (name: Name, role = 'button') =>
  screen.findByRole(role, { name });

export const tap = async (name: Name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));

export const field = (label: string) =>
  waitFor(() => {
    const input = screen
      .getAllByLabelText(label)
      .find(({ type }) => String(type) === 'TextInput');
    expect(input).toBeDefined();
    return input!;
  });

export const type = async (label: string, text: string) => {
  fireEvent(await field(label), 'focus');
  fireEvent.changeText(await field(label), text);
};

export const fillSignIn = async (
  { email, password }: Account,
  address = serverUrl,
) => {
  await type('Server address', address);
  await type('Email', email);
  await type('Password', password);
};

export const signUp = async () => {
  const account = newAccount();
  openApp();
  await tap('Create an account');
  await fillSignIn(account);
  await tap('Sign up');
  await see('No sessions yet');
  return account;
};

/** From the list of sessions to the camera. */
export const startSession = async (address = '12 Elm Street') => {
  await tap('Start session');
  await type('Address', address);
  await tap('Start');
  await control('Take photo');
};

/** A number, because Jest takes seconds to print elements at each failed try. */
export const countByRole = (role: string, name?: Name) =>
  screen.queryAllByRole(role, { name }).length;

export const tiles = (count: number, state: string) =>
  waitFor(() =>
    expect(countByRole('button', new RegExp(`^Photo \\d+, ${state}`))).toBe(
      count,
    ),
  );

/** Taps as fast as the shutter allows, and waits until every photo is in this state. */
export const takePhotos = async (count: number, state = 'uploaded') => {
  for (let taken = 0; taken < count; taken += 1) await tap('Take photo');
  await tiles(count, state);
};

export const noPhotoIsLeft = () =>
  waitFor(() => expect(phone.photosOnDisk()).toEqual([]));
