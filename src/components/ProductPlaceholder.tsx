import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeProvider';

const outlines = {
  sneakers:
    'M22 58c-2-8 0-17 3-25 5 0 6 7 14 7 6 0 8-5 12-7 8 4 17 12 27 15 9 2 19 2 21 11' +
    'M20 58c24 2 56 2 80 1 1 2 1 5 0 7-18 2-56 2-79 1-2-3-2-6-1-9z' +
    'M54 42l4-5M61 46l4-5M68 50l4-5',
  clothing: 'M50 24c2 8 18 8 20 0l12 4 13 16-10 8-6-6v32H41V46l-6 6-10-8 13-16z',
};

export function ProductPlaceholder({ category }: { category: keyof typeof outlines }) {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 120 100" testID="product-placeholder">
      <Path
        d={outlines[category]}
        fill="none"
        stroke={colors.imagePlaceholder}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
