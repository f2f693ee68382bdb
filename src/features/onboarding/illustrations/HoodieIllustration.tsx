import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { illustrationColors as colors } from '@/theme/illustrationColors';

export function HoodieIllustration() {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 260 240">
      <Circle cx={150} cy={112} r={102} fill={colors.sand} />
      <Ellipse cx={130} cy={228} rx={92} ry={7} fill={colors.shadow} />
      <G stroke={colors.ink} strokeWidth={1.6} strokeLinejoin="round" strokeLinecap="round">
        <Path
          d="M100 54C84 60 68 62 60 76C46 104 34 156 32 196L58 200C64 172 72 146 80 124ZM160 54C176 60 192 62 200 76C214 104 226 156 228 196L202 200C196 172 188 146 180 124Z"
          fill={colors.inkLight}
        />
        <Path
          d="M34 196L56 199L54 215L34 212ZM226 196L204 199L206 215L226 212ZM80 202H180L178 220H82Z"
          fill={colors.ink}
        />
        <Path
          d="M100 54L72 66C80 90 80 110 78 130C76 156 74 184 78 204C112 208 148 208 182 204C186 184 184 156 182 130C180 110 180 90 188 66L160 54Z"
          fill={colors.inkLight}
        />
        <Path
          d="M106 154H154C156 168 162 176 170 180V194H90V180C98 176 104 168 106 154Z"
          fill="none"
        />
        <Path
          d="M130 80C108 78 90 66 92 48C95 26 110 12 130 12C150 12 165 26 168 48C170 66 152 78 130 80Z"
          fill={colors.inkLight}
        />
        <Path
          d="M130 73C116 66 104 56 106 44C109 32 118 26 130 26C142 26 151 32 154 44C156 56 144 66 130 73Z"
          fill={colors.ember}
        />
      </G>
      <Path
        d="M130 72C122 68 114 63 110 56C122 50 138 50 150 56C146 63 138 68 130 72Z"
        fill={colors.emberDark}
      />
      <Path
        d="M120 74C118 88 120 100 118 114M140 74C142 86 140 96 142 108"
        fill="none"
        stroke={colors.paper}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Circle cx={163} cy={106} r={5} fill={colors.ember} />
    </Svg>
  );
}
