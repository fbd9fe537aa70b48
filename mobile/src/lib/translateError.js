/** Returns the user's text for a command's error code, or a general text for any other error. */
export const translateError = (t, error) => t([`common:errors.${error.code}`, 'common:errors.unknown']);
