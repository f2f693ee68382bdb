import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import type { Schemas } from '@/services/api/types';
import { createStyles } from '@/theme/createStyles';
import { radius, spacing } from '@/theme/tokens';

import { ChoiceCard, SelectionMark } from './ChoiceCard';
import { HoodieIllustration } from './illustrations/HoodieIllustration';
import {
  DealsIllustration,
  ReleasesIllustration,
  RestocksIllustration,
} from './illustrations/InterestIllustrations';
import { SneakerIllustration } from './illustrations/SneakerIllustration';

const CATEGORIES = [
  ['sneakers', SneakerIllustration],
  ['clothing', HoodieIllustration],
] as const;

const INTERESTS = [
  ['deals', DealsIllustration],
  ['releases', ReleasesIllustration],
  ['restocks', RestocksIllustration],
] as const;

/** `poster` grows, with the picture above the text. The rows put it at the left. */
type Layout = 'poster' | 'row' | 'compactRow';

interface OptionsProps<Value> {
  value: Value | null;
  onChange: (value: Value) => void;
  layout: Layout;
}

export function CategoryOptions(props: OptionsProps<Schemas['Category']>) {
  const { t } = useTranslation(['onboarding', 'common']);
  const options = CATEGORIES.map(([value, Illustration]) => ({
    value,
    Illustration,
    title: t(`common:category.${value}`),
    description: t(`category.${value}`),
  }));
  return <IllustratedOptions label={t('category.label')} options={options} {...props} />;
}

export function InterestOptions(props: OptionsProps<Schemas['Interest']>) {
  const { t } = useTranslation('onboarding');
  const options = INTERESTS.map(([value, Illustration]) => ({
    value,
    Illustration,
    title: t(`interest.${value}.title`),
    description: t(`interest.${value}.description`),
  }));
  return <IllustratedOptions label={t('interest.label')} options={options} {...props} />;
}

interface IllustratedOptionsProps<Value> extends OptionsProps<Value> {
  label: string;
  options: { value: Value; title: string; description: string; Illustration: ComponentType }[];
}

function IllustratedOptions<Value extends string>({
  label,
  options,
  value,
  onChange,
  layout,
}: IllustratedOptionsProps<Value>) {
  const styles = useStyles();
  const isPoster = layout === 'poster';
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isPoster && styles.posterCard]}
    >
      {options.map(({ Illustration, ...option }) => (
        <ChoiceCard
          key={option.value}
          role="radio"
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={isPoster ? styles.posterCard : styles.rowCard}
        >
          <View aria-hidden style={[styles.picture, styles[layout]]}>
            <View style={styles.drawing}>
              <Illustration />
            </View>
          </View>
          <View style={[styles.caption, isPoster ? styles.posterCaption : styles.rowCaption]}>
            <View style={styles.texts}>
              <Text variant={layout === 'compactRow' ? 'subtitle' : 'section'}>{option.title}</Text>
              <Text variant={layout === 'compactRow' ? 'caption' : 'body'} color="textSecondary">
                {option.description}
              </Text>
            </View>
            <SelectionMark isSelected={option.value === value} />
          </View>
        </ChoiceCard>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { gap: spacing.md },
  posterCard: { flexGrow: 1 },
  rowCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  picture: { borderRadius: radius.image, backgroundColor: colors.imageBackground },
  drawing: { position: 'absolute', top: 6, right: 6, bottom: 6, left: 6 },
  poster: { flexGrow: 1, minHeight: 96 },
  row: { width: '36%', maxWidth: 132, aspectRatio: 1 },
  compactRow: { width: 72, height: 64 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.sm,
  },
  posterCaption: { paddingLeft: spacing.sm, paddingTop: spacing.sm },
  rowCaption: { flex: 1 },
  texts: { flex: 1 },
}));
