import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import type { StackScreenProps } from '@/navigation/routes';

export function SizeChartsScreen({ route }: StackScreenProps<'SizeCharts'>) {
  return <Screen header={<StackHeader title={route.name} />} />;
}
