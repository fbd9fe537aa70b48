import { HomeBanners } from '../components/home/HomeBanners';
import { HomeHeader } from '../components/home/HomeHeader';
import { IdleView } from '../components/home/IdleView';
import { SourceView } from '../components/source/SourceView';
import { SpeakerView } from '../components/speaker/SpeakerView';
import { Screen } from '../components/ui';
import { useDeviceStore } from '../hooks/useDeviceStore';
import { useLayout } from '../hooks/useLayout';

const ROLE_VIEWS = { idle: IdleView, source: SourceView, speaker: SpeakerView };
const TWO_COLUMN_MAX_WIDTH = 1040;

export function HomeScreen() {
  const role = useDeviceStore('session', (session) => session.role);
  const { isWide } = useLayout();
  const RoleView = ROLE_VIEWS[role];

  // The key resets the scroll position when the role changes.
  return (
    <Screen key={role} maxWidth={isWide ? TWO_COLUMN_MAX_WIDTH : undefined}>
      <HomeHeader role={role} />
      <HomeBanners role={role} />
      <RoleView />
    </Screen>
  );
}
