import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function AccountScreen() {
  return <Screen header={<TabHeader title="Account" />} />;
}
