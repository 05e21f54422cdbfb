import { Screen } from '@/components/ui/Screen';

import { HomeHeader } from '../components/HomeHeader';
import { RecentFiles } from '../components/RecentFiles';
import { ToolGrid } from '../components/ToolGrid';

export function HomeScreen() {
  return (
    <Screen header={<HomeHeader />}>
      <ToolGrid />
      <RecentFiles />
    </Screen>
  );
}
