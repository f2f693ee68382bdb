import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { SkeletonGroup } from '@/components/Skeleton';
import { spacing } from '@/theme/tokens';

import { AlertRow, AlertRowSkeleton } from './AlertRow';
import type { Alert } from './alertSchemas';
import { FiredAlertRow } from './FiredAlertRow';
import { NotifySheet } from './NotifySheet';
import { useAlertErrorMessage } from './useAlertActions';
import { useAlertCache, useAlerts, useFiredAlerts } from './useAlerts';

const ALERT_PAGE_SIZE = 10;
const FIRED_ALERT_PAGE_SIZE = 5;

interface PagedRowsProps {
  rows: ReactElement[];
  pageSize: number;
  footnote?: string;
}

function PagedRows({ rows, pageSize, footnote }: PagedRowsProps) {
  const { t } = useTranslation('alerts');
  const [visibleCount, setVisibleCount] = useState(pageSize);
  return (
    <RowGroup footnote={footnote}>
      {rows.slice(0, visibleCount)}
      {rows.length > visibleCount && (
        <Button
          variant="text"
          size="small"
          label={t('section.showMore')}
          onPress={() => setVisibleCount(visibleCount * 3)}
        />
      )}
    </RowGroup>
  );
}

function NoAlerts() {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  return (
    <Card padding={spacing.xs}>
      <EmptyState
        isCompact
        icon="notifications-outline"
        title={t('section.empty.title')}
        message={t('section.empty.message')}
        action={{
          variant: 'secondary',
          label: t('section.empty.action'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
        }}
      />
    </Card>
  );
}

const skeleton = (
  <SkeletonGroup>
    <RowGroup>
      <AlertRowSkeleton />
      <AlertRowSkeleton />
    </RowGroup>
  </SkeletonGroup>
);

export function AlertsSection() {
  const { t } = useTranslation(['alerts', 'common']);
  const alerts = useAlerts();
  const firedAlerts = useFiredAlerts();
  const getErrorMessage = useAlertErrorMessage();
  const { refreshAlerts } = useAlertCache();
  const [editor, setEditor] = useState<{ alert: Alert; isOpen: boolean } | null>(null);

  // Without push, nothing else tells the app that an alert has fired.
  const isFocused = useIsFocused();
  const handleFocus = useEffectEvent(refreshAlerts);
  useEffect(() => {
    if (isFocused) handleFocus();
  }, [isFocused]);

  const activeCount = alerts.data?.items.filter(
    ({ state, type }) => state === 'active' || (state === 'triggered' && type !== 'release'),
  ).length;
  const refreshError = alerts.data && (alerts.error ?? firedAlerts.error);

  return (
    <>
      <View style={styles.section}>
        <SectionHeader
          title={t('section.title')}
          detail={activeCount ? t('section.activeCount', { count: activeCount }) : undefined}
        />
        {refreshError && (
          <Banner
            tone="warning"
            message={t('section.stale', { reason: getErrorMessage(refreshError) })}
            action={{ label: t('common:retry'), onPress: refreshAlerts }}
          />
        )}
        <QueryState query={alerts} skeleton={skeleton} isCompact>
          {({ items, limit }) =>
            items.length === 0 ? (
              <NoAlerts />
            ) : (
              <PagedRows
                pageSize={ALERT_PAGE_SIZE}
                footnote={t('section.footnote', { total: items.length, limit })}
                rows={items.map((alert) => (
                  <AlertRow
                    key={alert.id}
                    alert={alert}
                    onEdit={() => setEditor({ alert, isOpen: true })}
                  />
                ))}
              />
            )
          }
        </QueryState>
        {editor && (
          <NotifySheet
            key={editor.alert.id}
            alert={editor.alert}
            product={editor.alert.product}
            sizeKey={editor.alert.size}
            isOpen={editor.isOpen}
            onClose={() => setEditor({ ...editor, isOpen: false })}
          />
        )}
      </View>
      {firedAlerts.data && firedAlerts.data.items.length > 0 && (
        <View style={styles.section}>
          <SectionHeader title={t('fired.title')} />
          <PagedRows
            pageSize={FIRED_ALERT_PAGE_SIZE}
            rows={firedAlerts.data.items.map((firedAlert) => (
              <FiredAlertRow key={firedAlert.id} firedAlert={firedAlert} />
            ))}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
