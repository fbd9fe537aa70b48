import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createStore } from 'zustand';

import { AccountSection } from '../../src/components/account/AccountSection';
import { createScriptedDevice, pressButton, renderWithDevice } from '../support';

const USER = { id: 'user', email: 'me@example.test' };
const COMMAND_NAMES = ['signIn', 'signUp', 'resetPassword', 'signOut', 'deleteAccount', 'syncBackup'];

async function renderAccount(state) {
  const account = {
    isAvailable: true,
    store: createStore(() => ({ user: null, lastBackupAt: null, isSyncing: false, errorCode: null, ...state })),
    commands: Object.fromEntries(COMMAND_NAMES.map((name) => [name, jest.fn(async () => {})])),
  };
  await renderWithDevice(<AccountSection />, createScriptedDevice(), account);
  return account;
}

async function fillSignInSheet(email, password) {
  const account = await renderAccount();
  await pressButton(/Sign in/);
  await fireEventAsync.changeText(screen.getByLabelText('Email address'), email);
  await fireEventAsync.changeText(screen.getByLabelText('Password'), password);
  return account;
}

async function openAccountSheet() {
  const account = await renderAccount({ user: USER });
  await pressButton(/me@example.test/);
  return account;
}

test('a build without a Firebase project says that backup is unavailable', async () => {
  await renderWithDevice(<AccountSection />);
  expect(screen.getByText('Backup is unavailable')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});

describe('signed out', () => {
  test('signing in normalizes the address and leaves the password as typed', async () => {
    const { commands } = await fillSignInSheet('Me@Example.test ', ' Secret ');
    await pressButton('Sign in');
    await waitFor(() => expect(screen.queryByLabelText('Password')).toBeNull());
    expect(commands.signIn).toHaveBeenCalledWith({ email: USER.email, password: ' Secret ' });
  });

  test('a refusal shows inline and keeps the typed address', async () => {
    const { commands } = await fillSignInSheet(USER.email, 'mistyped');
    commands.signIn.mockRejectedValue({ code: 'invalidCredentials' });
    await pressButton('Sign in');
    expect(await screen.findByText(/don’t match/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(USER.email)).toBeOnTheScreen();
  });

  test('a new account needs a password of 8 characters', async () => {
    const { commands } = await fillSignInSheet(USER.email, '1234567');
    await pressButton('Create an account');
    await pressButton('Create account');
    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
    expect(commands.signUp).not.toHaveBeenCalled();
  });

  test('a password reset uses the address that was already typed', async () => {
    const { commands } = await fillSignInSheet(USER.email, '');
    await pressButton('Forgot password?');
    await pressButton('Send link');
    expect(await screen.findByText(/If me@example.test has an account/)).toBeOnTheScreen();
    expect(commands.resetPassword).toHaveBeenCalledWith({ email: USER.email });
  });

  test('an expired session is explained', async () => {
    await renderAccount({ errorCode: 'sessionExpired' });
    expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
  });
});

describe('signed in', () => {
  test('the time of the last backup is shown', async () => {
    await renderAccount({ user: USER, lastBackupAt: new Date(2026, 2, 14, 9, 5).getTime() });
    expect(screen.getByText(/Last backup Mar 14, 2026.*9:05/)).toBeOnTheScreen();
  });

  test('a failed backup can be retried', async () => {
    const { commands } = await renderAccount({ user: USER, errorCode: 'unreachable' });
    await pressButton('Try again');
    expect(commands.syncBackup).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['Sign out', 'signOut', 'You are signed out.'],
    ['Delete account', 'deleteAccount', 'Your account and backup are deleted.'],
  ])('"%s" takes effect only after confirmation', async (label, commandName, expectedToast) => {
    const { commands } = await openAccountSheet();
    await pressButton(new RegExp(label));
    expect(commands[commandName]).not.toHaveBeenCalled();
    await pressButton(label);
    expect(await screen.findByText(expectedToast)).toBeOnTheScreen();
    expect(commands[commandName]).toHaveBeenCalledTimes(1);
  });

  test('a failed deletion shows in its dialog', async () => {
    const { commands } = await openAccountSheet();
    commands.deleteAccount.mockRejectedValue({ code: 'unreachable' });
    await pressButton(/Delete account/);
    await pressButton('Delete account');
    expect(await screen.findByText(/can’t be reached/)).toBeOnTheScreen();
  });
});
