import { AdSlot } from '@/components/ads/AdSlot';
import { Screen } from '@/components/ui/Screen';

import { HomeHeader } from '../components/HomeHeader';
import { RecentFiles } from '../components/RecentFiles';
import { ToolGrid } from '../components/ToolGrid';
import { UnfinishedScan } from '../components/UnfinishedScan';

export function HomeScreen() {
  return (
    <Screen header={<HomeHeader />}>
      <UnfinishedScan />
      <ToolGrid />
      <RecentFiles />
      <AdSlot />
    </Screen>
  );
}
