/** Parts that several drawings share. All coordinates are in the 160 x 160 view box. */
import { Circle, G, Path, Rect } from 'react-native-svg';

import { illustrationColors as colors } from '../../theme';

interface Position {
  x: number;
  y: number;
}

export function Line({ d, color, width = 4 }: { d: string; color: string; width?: number }) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** Centred on `x`, `y`. */
function RupeeSign({ x, y, color }: Position & { color: string }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Line d="M-6 -8H6M-6 -3.5H6M-3 -8C4.5 -8 4.5 1.5 -5 1.5L3 9" color={color} width={2.4} />
    </G>
  );
}

export function Keyhole({ x, y }: Position) {
  return (
    <G transform={`translate(${x} ${y})`} fill={colors.tealDarkest}>
      <Circle cy={-3} r={4} />
      <Rect x={-1.8} y={-1} width={3.6} height={9} rx={1.8} />
    </G>
  );
}

interface PaperProps extends Position {
  angle: number;
  scale?: number;
  content?: 'lines' | 'rupee' | 'none';
}

/** A 46 x 58 sheet centred on `x`, `y`. */
export function Paper({ x, y, angle, scale = 1, content = 'lines' }: PaperProps) {
  return (
    <G transform={`translate(${x} ${y}) rotate(${angle}) scale(${scale})`}>
      <Rect
        x={-23}
        y={-29}
        width={46}
        height={58}
        rx={6}
        fill={colors.paper}
        stroke={colors.mint}
        strokeWidth={2 / scale}
      />
      {content === 'lines' && (
        <Line d="M-13 -16H12M-13 -7H4M-13 2H12" color={colors.mint} width={3.4} />
      )}
      {content === 'rupee' && <RupeeSign x={1} y={-9} color={colors.tealDark} />}
    </G>
  );
}

export function Coin({ x, y }: Position) {
  return (
    <>
      <Circle cx={x} cy={y} r={19} fill={colors.brass} />
      <Circle cx={x} cy={y} r={15} fill="none" stroke={colors.brassDark} strokeWidth={1.5} />
      <RupeeSign x={x} y={y} color={colors.tealDarkest} />
    </>
  );
}

export function Sparkle({ x, y, scale = 1 }: Position & { scale?: number }) {
  return (
    <Path
      transform={`translate(${x} ${y}) scale(${scale})`}
      d="M0 -7Q1 -1 7 0Q1 1 0 7Q-1 1 -7 0Q-1 -1 0 -7Z"
      fill={colors.brass}
    />
  );
}
