import { createI18n } from '../../i18n';
import { createPhone } from './createPhone.js';

/**
 * Starts a device on a phone's native-backed `modules`, and resolves to `{ device, close }`. It runs with or without
 * screens.
 */
export const startPhone = (modules) => createPhone(modules, createI18n('en').t);
