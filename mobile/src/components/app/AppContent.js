import { useDeviceStore } from '../../hooks/useDeviceStore';
import { useNoticeToasts } from '../../hooks/useNoticeToasts';
import { TabNavigator } from '../../navigation/TabNavigator';
import { IntroScreen } from '../../screens/IntroScreen';
import { Prompts } from './Prompts';

export function AppContent() {
  const hasSeenIntro = useDeviceStore('preferences', (preferences) => preferences.hasSeenIntro);
  // A host can invite this device during the first-run pages, which must not hide Stop.
  const isIdle = useDeviceStore('session', (session) => session.role === 'idle');
  useNoticeToasts();

  return (
    <>
      {isIdle && !hasSeenIntro ? <IntroScreen /> : <TabNavigator />}
      <Prompts />
    </>
  );
}
