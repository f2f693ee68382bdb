import type { PropsWithChildren } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { illustrationColors as colors } from '@/theme/illustrationColors';

function Canvas({ children }: PropsWithChildren) {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 120 120">
      <Circle cx={66} cy={56} r={46} fill={colors.peach} />
      <Ellipse cx={60} cy={108} rx={42} ry={4} fill={colors.shadow} />
      <G strokeLinecap="round" strokeLinejoin="round">
        {children}
      </G>
    </Svg>
  );
}

/** A disc in the lower right corner, with the glyph `path` drawn around its centre. */
function CornerBadge({ fill, path }: { fill: string; path: string }) {
  return (
    <G transform="translate(94 88)">
      <Circle r={17} fill={fill} stroke={colors.paper} strokeWidth={3} />
      <Path d={path} fill="none" stroke={colors.paper} strokeWidth={3.2} />
    </G>
  );
}

export function DealsIllustration() {
  return (
    <Canvas>
      <Path
        d="M55 18L79 40V94a7 7 0 0 1-7 7H38a7 7 0 0 1-7-7V40Z"
        fill={colors.paper}
        stroke={colors.outline}
        transform="rotate(-12 55 34)"
      />
      <G transform="rotate(20 55 34)">
        <Path
          d="M55 20L78 41V94a6 6 0 0 1-6 6H38a6 6 0 0 1-6-6V41Z"
          fill={colors.ember}
          stroke={colors.ember}
          strokeWidth={4}
        />
        <Path d="M66 57L44 87" stroke={colors.paper} strokeWidth={4.5} />
        <Circle cx={45} cy={62} r={5} fill="none" stroke={colors.paper} strokeWidth={4} />
        <Circle cx={65} cy={82} r={5} fill="none" stroke={colors.paper} strokeWidth={4} />
      </G>
      <Circle cx={55} cy={34} r={4.5} fill={colors.paper} />
      <Path
        d="M55 34C56 18 68 8 80 13S96 22 104 14"
        fill="none"
        stroke={colors.ink}
        strokeWidth={2.4}
      />
      <CornerBadge fill={colors.green} path="M0-8V8M-7 1L0 8L7 1" />
    </Canvas>
  );
}

export function ReleasesIllustration() {
  return (
    <Canvas>
      <G transform="rotate(-6 56 62)">
        <Rect
          x={17}
          y={26}
          width={76}
          height={74}
          rx={11}
          fill={colors.paper}
          stroke={colors.outline}
        />
        <Path d="M17 47V37a11 11 0 0 1 11-11H82a11 11 0 0 1 11 11V47Z" fill={colors.ink} />
        <Path d="M36 19V32M74 19V32" stroke={colors.ember} strokeWidth={6} />
        <Path
          d="M31 59h.1M47 59h.1M63 59h.1M79 59h.1M31 73h.1M47 73h.1M79 73h.1M31 87h.1M47 87h.1M63 87h.1"
          stroke={colors.sand}
          strokeWidth={8}
        />
        <Circle cx={47} cy={73} r={8} fill={colors.ember} />
        <Circle cx={63} cy={73} r={4} fill={colors.sand} />
      </G>
      <CornerBadge fill={colors.ember} path="M0-8Q1-1 8 0Q1 1 0 8Q-1 1-8 0Q-1-1 0-8Z" />
    </Canvas>
  );
}

export function RestocksIllustration() {
  return (
    <Canvas>
      <Rect x={14} y={72} width={80} height={33} rx={4} fill={colors.inkLight} />
      <Rect x={11} y={66} width={86} height={13} rx={3.5} fill={colors.ink} />
      <Rect x={22} y={85} width={26} height={13} rx={2.5} fill={colors.paper} />
      <G transform="rotate(-7 56 50)">
        <Rect x={21} y={30} width={74} height={32} rx={4} fill={colors.ember} />
        <Rect x={18} y={24} width={80} height={13} rx={3.5} fill={colors.emberDark} />
        <Rect x={29} y={43} width={26} height={13} rx={2.5} fill={colors.paper} />
        <Path d="M34 47v5M38 47v5M41 47v5M46 47v5M50 47v5" stroke={colors.ink} strokeWidth={1.5} />
        <Circle cx={82} cy={49} r={3.5} fill={colors.emberDark} />
      </G>
      <Path d="M27 89v5M30 89v5M35 89v5M39 89v5M43 89v5" stroke={colors.ink} strokeWidth={1.5} />
      <CornerBadge fill={colors.green} path="M-7 0L-2 6L7-5" />
    </Canvas>
  );
}
