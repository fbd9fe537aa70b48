import { v4 as createRandomUuid } from 'uuid';

const UUID_BYTES = 16;

export const generateId = (cipher) => createRandomUuid({ random: cipher.getRandomBytes(UUID_BYTES) });
