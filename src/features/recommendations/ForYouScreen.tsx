import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function ForYouScreen() {
  return <Screen header={<TabHeader title="ForYou" />} />;
}
