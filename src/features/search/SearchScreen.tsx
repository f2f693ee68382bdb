import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function SearchScreen() {
  return <Screen header={<TabHeader title="Search" />} />;
}
