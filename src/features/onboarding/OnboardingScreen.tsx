import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { CountryList } from '@/components/CountryList';
import { FadeInView } from '@/components/FadeInView';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { SizePreferenceForm } from '@/features/sizes/SizePreferenceForm';
import { updatePreferences } from '@/stores/preferencesStore';
import { useSessionStore } from '@/stores/sessionStore';
import { spacing } from '@/theme/tokens';

import { BrandCountHint, BrandPicker } from './BrandPicker';
import { CategoryOptions, InterestOptions } from './IllustratedOptions';
import { OnboardingHeader } from './OnboardingHeader';
import { useOnboardingStore } from './onboardingStore';
import { useBrandNames } from './useBrandNames';
import { useOnboarding } from './useOnboarding';

/** At the default text size. Below it, a step's options fit only in their smaller layout. */
const TALL_SCREEN_HEIGHT = 720;

export function OnboardingScreen() {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  const isSignedIn = useSessionStore((session) => session.account !== null);
  const { step, category, interest, brands, country, canContinue, goBack, goNext, skip } =
    useOnboarding();
  // Requested as soon as there is a category, so that the list is final when its step opens.
  const brandNames = useBrandNames(category);
  const { height, fontScale } = useWindowDimensions();
  const isTall = height / fontScale >= TALL_SCREEN_HEIGHT;
  const title = t(`${step}.title`);

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  const fields = {
    category: (
      <CategoryOptions
        layout={isTall ? 'poster' : 'row'}
        value={category}
        onChange={(value) => updatePreferences({ category: value })}
      />
    ),
    interest: (
      <InterestOptions
        layout={isTall ? 'row' : 'compactRow'}
        value={interest}
        onChange={(value) => updatePreferences({ interest: value })}
      />
    ),
    brands: (
      <BrandPicker
        brands={brandNames}
        value={brands}
        onChange={(value) => useOnboardingStore.setState({ brands: value })}
      />
    ),
    size: <SizePreferenceForm />,
    country: (
      <CountryList
        value={country}
        onChange={(value) => useOnboardingStore.setState({ country: value })}
      />
    ),
  };
  const content = (
    <>
      <View style={styles.titles}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text color="textSecondary">{t(`${step}.subtitle`)}</Text>
      </View>
      {fields[step]}
    </>
  );
  const footer = (
    <>
      {step === 'brands' && <BrandCountHint count={brands.length} />}
      <Button
        label={t(step === 'country' ? 'finish' : 'next')}
        isDisabled={!canContinue}
        onPress={goNext}
      />
      {step === 'category' && !isSignedIn && (
        <Button
          label={t('signIn')}
          variant="text"
          size="small"
          onPress={() => navigation.navigate('SignIn')}
          style={styles.signIn}
        />
      )}
    </>
  );

  return (
    <Screen header={<OnboardingHeader step={step} onBack={goBack} onSkip={skip} />} footer={footer}>
      <FadeInView key={step} style={styles.step}>
        {/* The country list scrolls by itself. */}
        {step === 'country' ? (
          <View style={[styles.content, styles.listContent]}>{content}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.content}
          >
            {content}
          </ScrollView>
        )}
      </FadeInView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.gutter },
  listContent: { flex: 1, paddingBottom: 0 },
  titles: { gap: 6 },
  signIn: { marginVertical: -spacing.xs },
});
