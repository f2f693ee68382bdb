import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { illustrationColors as colors } from '@/theme/illustrationColors';

const EYELETS = [
  [155, 85],
  [173, 94],
  [191, 104],
  [209, 114],
  [227, 123],
] as const;

export function SneakerIllustration() {
  return (
    <Svg width="100%" height="100%" viewBox="0 10 400 220">
      <Circle cx={230} cy={112} r={96} fill={colors.peach} />
      <Ellipse cx={200} cy={205} rx={186} ry={9} fill={colors.shadow} />
      <G stroke={colors.outline} strokeWidth={1.2} strokeLinejoin="round">
        <Path d="M48 68C80 66 110 76 140 66V100H60Z" fill={colors.inkLight} />
        <Path d="M128 76C132 58 146 44 160 47C172 60 196 82 226 102L160 100Z" fill={colors.paper} />
        <Path d="M139 60C144 52 152 47 160 47L168 56C160 57 152 62 147 68Z" fill={colors.ember} />
        <Path
          d="M30 172C22 146 28 112 38 86C39 76 40 68 48 67C62 68 70 88 98 93C122 96 136 80 152 70C180 80 230 112 272 126C316 134 356 134 370 150C376 158 376 166 374 172Z"
          fill={colors.paper}
        />
        <Path d="M30 172C24 154 26 134 30 116C62 118 108 128 128 172Z" fill={colors.ember} />
        <Path
          d="M31 110C34 98 36 92 38 86C39 76 40 68 48 67C56 68 62 75 69 81C68 94 58 108 31 110Z"
          fill={colors.ink}
        />
        <Path
          d="M138 80L152 70C180 80 230 112 272 126L262 142C222 130 176 108 138 80Z"
          fill={colors.ember}
        />
        <Path
          d="M232 172C236 156 244 144 254 134L268 128C272 146 300 154 330 152C346 151 356 146 362 143C374 151 377 163 374 172Z"
          fill={colors.ember}
        />
        <Path
          d="M140 172L166 116L182 124L160 172ZM168 172L189 127L196 130L177 172Z"
          fill={colors.ink}
        />
        <Path
          d="M25 168C100 174 280 176 375 166C381 172 381 184 377 192C340 202 120 202 28 199C21 192 21 176 25 168Z"
          fill={colors.paper}
        />
        <Path
          d="M24 191C120 196 320 196 379 185C379 190 378 194 374 196C340 205 120 205 32 203C27 202 25 197 24 191Z"
          fill={colors.gum}
        />
      </G>
      <Path
        d="M30 121C62 123 103 132 122 171M238 171C242 158 250 146 262 138C272 154 302 159 331 157C346 156 358 151 365 148M24 177C100 183 280 185 378 175"
        fill="none"
        stroke={colors.outline}
        strokeWidth={1.4}
        strokeDasharray="4 3"
      />
      <Path
        d="M292 136h.1M304 138h.1M316 139h.1M328 140h.1M298 143h.1M310 144h.1M322 145h.1M334 145h.1"
        stroke={colors.outline}
        strokeWidth={3}
        strokeLinecap="round"
      />
      {EYELETS.map(([x, y]) => (
        <Path
          key={x}
          d={`M${x} ${y}q5-12 16-16`}
          fill="none"
          stroke={colors.ink}
          strokeWidth={5.5}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
}
