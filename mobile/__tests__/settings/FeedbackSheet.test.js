import { fireEventAsync, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Share } from 'react-native';

import { FeedbackSheet } from '../../src/components/settings/FeedbackSheet';
import { pressButton, renderWithDevice } from '../support';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const share = jest.spyOn(Share, 'share');

beforeEach(() => {
  delete process.env.EXPO_PUBLIC_FEEDBACK_ADDRESS;
  openURL.mockReset().mockResolvedValue(true);
  share.mockReset().mockResolvedValue({ action: Share.sharedAction });
});

async function fillForm(message, replyAddress = '') {
  await renderWithDevice(<FeedbackSheet onClose={jest.fn()} />);
  await fireEventAsync.changeText(screen.getByLabelText('Message'), message);
  await fireEventAsync.changeText(screen.getByLabelText('Reply address (optional)'), replyAddress);
}

async function sendAndExpectText(expectedText) {
  await pressButton('Send');
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
}

test('with a configured address, the message opens in the mail app and cannot add headers', async () => {
  process.env.EXPO_PUBLIC_FEEDBACK_ADDRESS = 'team@example.test';
  await fillForm('100% &bcc=x #1', ' Me@Example.test ');
  await sendAndExpectText(/Thank you/);
  expect(openURL).toHaveBeenCalledWith(
    'mailto:team@example.test?subject=Roomchoir%20feedback&body=100%25%20%26bcc%3Dx%20%231%0D%0A%0D%0A' +
      'Reply%20to%3A%20me%40example.test%0D%0A%0D%0ARoomchoir%201.0.0%20(android)',
  );
});

test('without a configured address, the message opens in the share sheet', async () => {
  await fillForm('Works well');
  await sendAndExpectText(/Thank you/);
  expect(share.mock.calls[0][0].message).toBe('Works well\n\nRoomchoir 1.0.0 (android)');
});

test('without a mail app, the share sheet opens', async () => {
  process.env.EXPO_PUBLIC_FEEDBACK_ADDRESS = 'team@example.test';
  openURL.mockRejectedValue(new Error('No activity found'));
  await fillForm('Works well');
  await sendAndExpectText(/Thank you/);
  expect(share).toHaveBeenCalledTimes(1);
});

test('when no app opens, the error shows and the text stays', async () => {
  share.mockRejectedValue(new Error('Not supported'));
  openURL.mockRejectedValue(new Error('No activity found'));
  await fillForm('Works well');
  await sendAndExpectText(/No app could take the message/);
  expect(screen.getByDisplayValue('Works well')).toBeOnTheScreen();
});

test('2,000 emoji fit the limit', async () => {
  await fillForm('🎵'.repeat(2000));
  await sendAndExpectText(/Thank you/);
});

test.each([
  ['a blank message', ' \n', '', 'Write a message first.'],
  ['2,001 characters', 'x'.repeat(2001), '', 'Shorten your message to 2,000 characters.'],
  ['a malformed reply address', 'Hello', 'me@example,test', 'Enter an address like name@example.com.'],
])('%s is refused with its cause', async (description, message, replyAddress, expectedError) => {
  await fillForm(message, replyAddress);
  await sendAndExpectText(expectedError);
  expect(share).not.toHaveBeenCalled();
});

test('closing with typed text asks first', async () => {
  await fillForm('Half a thought');
  await pressButton('Close');
  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
});
