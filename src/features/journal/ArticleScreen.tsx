import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import type { StackScreenProps } from '@/navigation/routes';

export function ArticleScreen({ route }: StackScreenProps<'Article'>) {
  return <Screen header={<StackHeader title={route.name} />} />;
}
