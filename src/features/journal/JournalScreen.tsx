import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import type { StackScreenProps } from '@/navigation/routes';

export function JournalScreen({ route }: StackScreenProps<'Journal'>) {
  return <Screen header={<StackHeader title={route.name} />} />;
}
