import '@expo/metro-runtime';

import { StartupErrorScreen } from '@roomchoir/mobile/App.js';
import { registerRootComponent } from 'expo';

import { loadPage } from './pages/loadPage.js';

loadPage(new URL(window.location.href))
  .catch((error) => <StartupErrorScreen error={error} onRetry={() => window.location.reload()} />)
  .then((page) => registerRootComponent(() => page));
