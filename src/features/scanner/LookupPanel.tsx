import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, type ButtonProps } from '@/components/Button';
import { failureIcons } from '@/components/ErrorState';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { getFailureKind } from '@/services/api/ApiError';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { radius, spacing } from '@/theme/tokens';
import { useVoiceOverAnnouncement } from '@/utils/useVoiceOverAnnouncement';

import type { LookupState } from './useBarcodeLookup';

interface LookupPanelProps {
  state: LookupState;
  onTypeCode: () => void;
  onSearch: (query: string) => void;
  onRetry: (code: string) => void;
  onDismiss: () => void;
}

interface PanelContent {
  icon?: IconName;
  title: string;
  message: string;
  actions: ButtonProps[];
}

function usePanelContent({
  state,
  onTypeCode,
  onSearch,
  onRetry,
  onDismiss,
}: LookupPanelProps): PanelContent {
  const { t } = useTranslation(['scanner', 'common']);
  const typeCode: ButtonProps = {
    label: t('typeCode'),
    icon: 'keypad-outline',
    variant: 'secondary',
    onPress: onTypeCode,
  };
  const scanAgain: ButtonProps = {
    label: t('scanAgain'),
    variant: 'secondary',
    onPress: onDismiss,
  };

  switch (state.type) {
    case 'idle':
      return { title: t('idle.title'), message: t('idle.message'), actions: [typeCode] };
    case 'pending':
    case 'match':
      return {
        title: t('pending.title'),
        message: t('pending.message'),
        actions: [{ ...typeCode, isDisabled: true }],
      };
    case 'invalid':
      return {
        icon: 'warning-outline',
        title: t('invalid.title'),
        message: t('invalid.message'),
        actions: [typeCode],
      };
    case 'unknown':
      return {
        icon: 'help-outline',
        title: state.title ?? t('unknown.title'),
        message: t(state.title ? 'unknown.titledMessage' : 'unknown.message', { code: state.code }),
        actions: [
          {
            label: t('unknown.search'),
            icon: 'search',
            onPress: () => onSearch(state.title ?? ''),
          },
          scanAgain,
        ],
      };
    case 'failure': {
      const kind = getFailureKind(state.error);
      return {
        icon: failureIcons[kind],
        title: t(`common:failure.${kind}.title`),
        message: kind === 'offline' ? t('offlineMessage') : t(`common:failure.${kind}.message`),
        actions: [
          { label: t('common:retry'), icon: 'refresh', onPress: () => onRetry(state.code) },
          scanAgain,
        ],
      };
    }
  }
}

/** The panel under the camera: manual entry, progress, or why a code opened no product. */
export function LookupPanel(props: LookupPanelProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.gutter);
  const { icon, title, message, actions } = usePanelContent(props);
  useVoiceOverAnnouncement(props.state.type === 'idle' ? undefined : `${title}. ${message}`);

  return (
    <ScrollView
      bounces={false}
      style={styles.panel}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <View style={styles.summary} aria-live="polite">
        {icon && <IconTile icon={icon} tone="warning" size={44} />}
        <View style={styles.texts}>
          <Text variant="section" role="heading" numberOfLines={3}>
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </View>
        {props.state.type === 'pending' && <ActivityIndicator color={colors.accent} />}
      </View>
      {actions.map((action) => (
        <Button key={action.label} {...action} />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    flexGrow: 0,
    maxHeight: '55%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.sm, padding: spacing.gutter },
  summary: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.sm },
  texts: { flex: 1, gap: spacing.xxs },
}));
