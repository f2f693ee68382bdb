import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import type { StackScreenProps } from '@/navigation/routes';

export function ProductScreen({ route }: StackScreenProps<'Product'>) {
  return <Screen header={<StackHeader title={route.name} />} />;
}
