import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import type { Schemas } from '@/services/api/types';
import { createStyles } from '@/theme/createStyles';
import { dimensions, radius, spacing } from '@/theme/tokens';

import { EmailForm } from './EmailForm';
import { ProviderButtons } from './ProviderButtons';
import { StepHeading } from './StepHeading';
import { SyncPicture } from './SyncPicture';
import { useSignInMethods } from './useSignInMethods';

// On a shorter phone the picture would push the provider buttons off the screen.
const MIN_HEIGHT_FOR_PICTURE = 780;

function MethodsSkeleton() {
  const styles = useStyles();
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width={110} />
      <Skeleton height={dimensions.button} radius={radius.button} />
      <Skeleton height={dimensions.button} radius={radius.button} />
    </SkeletonGroup>
  );
}

function MethodList({ methods }: Schemas['SignInMethods']) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const hasEmail = methods.includes('email');
  const providers = methods.filter((method) => method !== 'email');
  return (
    <>
      {hasEmail && <EmailForm />}
      {hasEmail && providers.length > 0 && (
        <View style={styles.separator}>
          <View style={styles.line} />
          <Text color="textSecondary">{t('signIn.or')}</Text>
          <View style={styles.line} />
        </View>
      )}
      {providers.length > 0 && <ProviderButtons providers={providers} />}
      <Text variant="caption" color="textSecondary" align="center" style={styles.footnote}>
        {t('signIn.privacy')}
      </Text>
    </>
  );
}

export function MethodsStep({ isForAlert }: { isForAlert: boolean }) {
  const { t } = useTranslation(['auth', 'common']);
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const methodsQuery = useSignInMethods();

  if (methodsQuery.data?.methods.length === 0) {
    return (
      <EmptyState
        icon="person-outline"
        title={t('signIn.unavailableTitle')}
        message={t('signIn.unavailableMessage')}
        action={{ label: t('common:done'), variant: 'secondary', onPress: navigation.goBack }}
      />
    );
  }
  return (
    <>
      <StepHeading
        picture={
          height >= MIN_HEIGHT_FOR_PICTURE && <SyncPicture icon={isForAlert ? 'mail' : 'sync'} />
        }
        title={t(isForAlert ? 'signIn.alertTitle' : 'signIn.title')}
      >
        {t(isForAlert ? 'signIn.alertMessage' : 'signIn.message')}
      </StepHeading>
      <QueryState query={methodsQuery} skeleton={<MethodsSkeleton />} isCompact>
        {({ methods }) => <MethodList methods={methods} />}
      </QueryState>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  skeleton: { gap: spacing.lg },
  separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
  footnote: { marginTop: 'auto', paddingHorizontal: spacing.lg },
}));
