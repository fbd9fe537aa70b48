import { MAX_FEEDBACK_LENGTH } from '@roomchoir/core';
import * as Linking from 'expo-linking';
import { Share } from 'react-native';
import { z } from 'zod';

import { blankTextSchema } from '../lib/validation';
import { emailSchema } from './account/credentials';

/** Counts code points, so an emoji is one character. */
export const countCharacters = (text) => [...text].length;

export const feedbackSchema = z.object({
  message: z
    .string()
    .trim()
    .min(1)
    .refine((text) => countCharacters(text) <= MAX_FEEDBACK_LENGTH),
  replyAddress: z.union([emailSchema, blankTextSchema]),
});

async function openMailApp(address, { subject, body }) {
  // RFC 6068 requires CRLF line breaks.
  const encodedBody = encodeURIComponent(body.replace(/\r?\n/g, '\r\n'));
  await Linking.openURL(`mailto:${address}?subject=${encodeURIComponent(subject)}&body=${encodedBody}`);
  return 'opened';
}

async function openShareSheet({ subject, body }) {
  try {
    const result = await Share.share({ title: subject, message: body }, { subject });
    return result?.action === Share.dismissedAction ? 'dismissed' : 'opened';
  } catch (error) {
    // The Web Share API rejects when it is dismissed.
    if (error.name === 'AbortError') return 'dismissed';
    throw error;
  }
}

/**
 * Opens `mail` (`{ subject, body }`) in the mail app if the build has a feedback address, and in the share sheet
 * otherwise. On a device that lacks the one, it opens the other. Resolves to `opened` or `dismissed`.
 */
export function openFeedbackComposer(mail) {
  const address = process.env.EXPO_PUBLIC_FEEDBACK_ADDRESS;
  if (address) return openMailApp(address, mail).catch(() => openShareSheet(mail));
  return openShareSheet(mail).catch(() => openMailApp('', mail));
}
