import account from './account.json';
import app from './app.json';
import common from './common.json';
import desktop from './desktop.json';
import devices from './devices.json';
import extras from './extras.json';
import home from './home.json';
import settings from './settings.json';
import system from './system.json';

export const fr = { account, app, common, desktop, devices, extras, home, settings, system };
