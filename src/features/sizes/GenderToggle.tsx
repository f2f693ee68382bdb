import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/SegmentedControl';
import type { Schemas } from '@/services/api/types';

export const GENDERS = ['men', 'women', 'kids'] as const satisfies Schemas['Gender'][];

interface GenderToggleProps {
  value: Schemas['Gender'];
  onChange: (gender: Schemas['Gender']) => void;
  genders?: readonly Schemas['Gender'][];
}

export function GenderToggle({ genders = GENDERS, ...props }: GenderToggleProps) {
  const { t } = useTranslation('sizes');
  const options = genders.map((gender) => ({ value: gender, label: t(`gender.${gender}`) }));
  return <SegmentedControl label={t('chartGender')} options={options} {...props} />;
}
