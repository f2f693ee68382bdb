import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function SavedScreen() {
  return <Screen header={<TabHeader title="Saved" />} />;
}
