import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { SegmentedControl } from '@/components/SegmentedControl';

import { SIZE_SYSTEMS, type SizeSystem } from './formatSize';

const OPTIONS = SIZE_SYSTEMS.map((system) => ({ value: system, label: system }));

interface SizeSystemToggleProps {
  value: SizeSystem;
  onChange: (system: SizeSystem) => void;
  style?: StyleProp<ViewStyle>;
}

export function SizeSystemToggle(props: SizeSystemToggleProps) {
  const { t } = useTranslation('sizes');
  return <SegmentedControl label={t('system')} options={OPTIONS} {...props} />;
}
