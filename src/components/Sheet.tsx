import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/theme/createStyles';
import { radius, spacing } from '@/theme/tokens';

import { IconButton } from './IconButton';
import { IsInSheetContext, useOpenSheetCount } from './sheetState';
import { Text } from './Text';

const FULL_HEIGHT = ['100%'];

export interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet: Close, a swipe, the backdrop or Android back. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Shown before the title, such as a product picture. */
  leading?: ReactNode;
  /**
   * `content` fits the children and scrolls them when they overflow. `full` fills the screen, and
   * the children bring their own bottom-sheet list.
   */
  height?: 'content' | 'full';
  testID?: string;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />
  );
}

function SheetModal({
  isOpen,
  onClose,
  title,
  subtitle,
  leading,
  height = 'content',
  testID,
  children,
}: PropsWithChildren<SheetProps>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const requestClose = useEffectEvent(onClose);
  const announceTitle = useEffectEvent(() => AccessibilityInfo.announceForAccessibility(title));

  useEffect(() => {
    if (!isOpen) return;
    isPresentedRef.current = true;
    Keyboard.dismiss();
    modalRef.current?.present();
    announceTitle();
    useOpenSheetCount.setState((count) => count + 1);
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });

    return () => {
      backSubscription.remove();
      useOpenSheetCount.setState((count) => count - 1);
      isPresentedRef.current = false;
    };
  }, [isOpen]);

  useEffect(() => {
    if (!isOpen) modalRef.current?.dismiss();
  }, [isOpen]);

  const handleDismiss = () => {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  };

  const content = (
    <IsInSheetContext value>
      <View style={styles.header}>
        {leading}
        <View style={styles.titles}>
          <Text variant="section" role="heading">
            {title}
          </Text>
          {subtitle && (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </View>
        <IconButton icon="close" variant="filled" label={t('close')} onPress={onClose} />
      </View>
      {children}
    </IsInSheetContext>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + spacing.sm}
      enableDynamicSizing={height === 'content'}
      snapPoints={height === 'full' ? FULL_HEIGHT : undefined}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={handleDismiss}
    >
      {height === 'full' ? (
        <View
          collapsable={false}
          aria-hidden={!isOpen}
          style={[styles.content, styles.fullContent]}
          testID={testID}
        >
          {content}
        </View>
      ) : (
        <BottomSheetScrollView
          aria-hidden={!isOpen}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          testID={testID}
        >
          {content}
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

export function Sheet(props: PropsWithChildren<SheetProps>) {
  const { isOpen } = props;
  const [opening, setOpening] = useState({ isOpen, count: 0 });
  if (isOpen !== opening.isOpen) setOpening({ isOpen, count: opening.count + Number(isOpen) });

  // Each opening gets a new modal, because one that was dismissed can ignore `present()`.
  return <SheetModal key={opening.count} {...props} />;
}

const useStyles = createStyles(({ colors }) => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: { width: 40, backgroundColor: colors.border },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  fullContent: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
}));
