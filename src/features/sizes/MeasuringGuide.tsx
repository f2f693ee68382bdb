import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Ellipse, Path, Rect } from 'react-native-svg';

import { Card } from '@/components/Card';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { radius, spacing } from '@/theme/tokens';

const STEPS = ['wall', 'mark', 'length', 'label'] as const;

const SOLE_PATH =
  'M30 76c0-17 13-26 32-26 30 0 44 12 74 4 22-6 38-24 64-24 20 0 31 12 30 30-1 24-14 48-44 50-36 2-84-8-124-8-19 0-32-9-32-26z';
const TOES = [
  { cx: 252, cy: 42, rx: 18, ry: 13 },
  { cx: 251, cy: 66, rx: 12, ry: 8 },
  { cx: 244, cy: 83, rx: 11, ry: 7 },
  { cx: 234, cy: 98, rx: 9, ry: 6.5 },
  { cx: 220, cy: 111, rx: 8, ry: 6 },
];

function FootIllustration() {
  const { colors } = useTheme();
  const skin = { fill: colors.accentSubtle, stroke: colors.accent, strokeWidth: 1.5 };
  return (
    <Svg width="100%" height={160} viewBox="0 0 310 160">
      <Rect
        x={29}
        y={12}
        width={266}
        height={116}
        rx={6}
        fill={colors.background}
        stroke={colors.border}
      />
      <Rect x={17} y={2} width={12} height={156} rx={3} fill={colors.outline} />
      <Path d={SOLE_PATH} {...skin} />
      {TOES.map((toe) => (
        <Ellipse key={toe.cy} {...toe} {...skin} />
      ))}
      <Path d="M271 18v134" stroke={colors.text} strokeWidth={1.5} strokeDasharray="4 4" />
      <Path
        d="M34 144h232M41 139l-7 5 7 5M259 139l7 5-7 5"
        fill="none"
        stroke={colors.text}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function MeasuringGuide() {
  const { t } = useTranslation('sizes');
  const styles = useStyles();
  return (
    <>
      <SectionHeader title={t('measuring.title')} />
      <Card accessible role="img" aria-label={t('measuring.illustration')}>
        <FootIllustration />
      </Card>
      <RowGroup>
        {STEPS.map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <View style={styles.number}>
              <Text variant="captionStrong" color="onInverse" maxFontSizeMultiplier={1.3}>
                {index + 1}
              </Text>
            </View>
            <View style={styles.texts}>
              <Text variant="bodyStrong">{t(`measuring.${step}.title`)}</Text>
              <Text color="textSecondary">{t(`measuring.${step}.text`)}</Text>
            </View>
          </View>
        ))}
      </RowGroup>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  step: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  number: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.inverse,
  },
  texts: { flex: 1, gap: spacing.xxs, paddingTop: spacing.xxs },
}));
