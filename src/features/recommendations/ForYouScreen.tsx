import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { StaleDataBanner } from '@/components/StaleDataBanner';
import { TabHeader } from '@/components/TabHeader';
import { hasForYouChoices } from '@/features/preferences/forYouChoices';
import { usePreferencesStore } from '@/stores/preferencesStore';

import { CardDeck, CardDeckSkeleton } from './CardDeck';
import { ChoicesPrompt } from './ChoicesPrompt';
import { FinishedStack } from './FinishedStack';
import { StackHeading } from './StackHeading';
import { isAnswered, type Stack } from './stackStore';
import { useDailyStack } from './useDailyStack';

export function ForYouScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasChoices = usePreferencesStore(hasForYouChoices);
  const query = useDailyStack();
  const openChoices = () => navigation.navigate('ForYouChoices');

  if (!hasChoices) {
    return (
      <Screen isScrollable header={<TabHeader title={t('tabs.ForYou')} />}>
        <ChoicesPrompt onPress={openChoices} />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable
      header={<StackHeading cards={query.data?.cards ?? []} />}
      onRefresh={query.refetch}
    >
      <StaleDataBanner query={query} />
      <QueryState query={query} skeleton={<CardDeckSkeleton />}>
        {(stack) => <StackContent stack={stack} onFollowBrands={openChoices} />}
      </QueryState>
    </Screen>
  );
}

function StackContent({ stack, onFollowBrands }: { stack: Stack; onFollowBrands: () => void }) {
  const { t } = useTranslation('recommendations');
  if (stack.cards.length === 0) {
    return (
      <EmptyState
        icon="sparkles-outline"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('empty.action'), onPress: onFollowBrands }}
      />
    );
  }
  return stack.cards.every(isAnswered) ? (
    <FinishedStack stack={stack} />
  ) : (
    <CardDeck cards={stack.cards} />
  );
}
