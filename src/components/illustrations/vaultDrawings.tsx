import { Circle, Path, Rect } from 'react-native-svg';

import { illustrationColors as colors } from '../../theme';
import { Coin, Keyhole, Line, Paper, Sparkle } from './shapes';

export function TrunkDrawing() {
  return (
    <>
      <Paper x={58} y={51} angle={-9} />
      <Paper x={100} y={47} angle={9} content="rupee" />
      <Rect x={20} y={76} width={120} height={58} rx={10} fill={colors.tealDark} />
      <Path d="M16 90V79a18 18 0 0 1 18-18h92a18 18 0 0 1 18 18v11z" fill={colors.teal} />
      <Rect x={20} y={90} width={120} height={4} fill={colors.tealDarkest} opacity={0.45} />
      <Path d="M42 61h8v73h-8zM110 61h8v73h-8z" fill={colors.brass} />
      <Line
        d="M46 70v.1M46 104v.1M46 124v.1M114 70v.1M114 104v.1M114 124v.1"
        color={colors.brassDark}
        width={3}
      />
      <Rect x={68} y={78} width={24} height={28} rx={6} fill={colors.brass} />
      <Keyhole x={80} y={91} />
    </>
  );
}

export function DocumentsDrawing() {
  return (
    <>
      <Path d="M24 58a9 9 0 0 1 9-9h26l10 10h58a9 9 0 0 1 9 9v56H24z" fill={colors.tealDark} />
      <Paper x={66} y={60} angle={-8} scale={1.1} />
      <Paper x={102} y={57} angle={8} scale={1.1} content="rupee" />
      <Path
        d="M18 85a8 8 0 0 1 8-9h108a8 8 0 0 1 8 9l-5 41a9 9 0 0 1-9 8H32a9 9 0 0 1-9-8z"
        fill={colors.teal}
      />
      <Rect x={68} y={91} width={24} height={28} rx={6} fill={colors.brass} />
      <Keyhole x={80} y={104} />
    </>
  );
}

export function SearchDrawing() {
  return (
    <>
      <Paper x={66} y={74} angle={-7} scale={1.6} />
      <Line d="M116 112l19 19" color={colors.brass} width={12} />
      <Circle cx={98} cy={94} r={24} fill={colors.mint} stroke={colors.teal} strokeWidth={8} />
      <Line d="M85 92a14 14 0 0 1 11-11" color={colors.paper} />
    </>
  );
}

export function BinDrawing() {
  return (
    <>
      <Paper x={82} y={56} angle={10} scale={0.95} />
      <Path d="M44 72h72l-6 56a9 9 0 0 1-9 8H59a9 9 0 0 1-9-8z" fill={colors.tealDark} />
      <Rect x={36} y={62} width={88} height={16} rx={7} fill={colors.teal} />
      <Line d="M64 92l2 30M80 92v30M96 92l-2 30" color={colors.brass} width={5} />
      <Sparkle x={128} y={42} />
    </>
  );
}

export function ChecklistDrawing() {
  return (
    <>
      <Rect x={36} y={28} width={88} height={110} rx={12} fill={colors.teal} />
      <Rect x={44} y={38} width={72} height={92} rx={6} fill={colors.paper} />
      <Rect x={61} y={21} width={38} height={22} rx={7} fill={colors.brass} />
      <Line d="M53 62l5 5 9-10M53 86l5 5 9-10M53 110l5 5 9-10" color={colors.teal} />
      <Line d="M77 63h29M77 87h21M77 111h29" color={colors.mint} width={5} />
      <Sparkle x={138} y={52} />
    </>
  );
}

export function LiabilityDrawing() {
  return (
    <>
      <Paper x={72} y={60} angle={-6} scale={1.3} />
      <Rect x={22} y={68} width={100} height={62} rx={10} fill={colors.teal} />
      <Rect x={22} y={80} width={100} height={12} fill={colors.tealDarkest} />
      <Line d="M36 115h26" color={colors.mint} width={5} />
      <Coin x={120} y={118} />
    </>
  );
}

export function GiftDrawing() {
  return (
    <>
      <Line d="M80 57C66 24 40 40 58 55M80 57C94 24 120 40 102 55" color={colors.brass} width={7} />
      <Rect x={34} y={72} width={92} height={62} rx={10} fill={colors.tealDark} />
      <Rect x={27} y={56} width={106} height={25} rx={8} fill={colors.teal} />
      <Rect x={73} y={56} width={14} height={78} fill={colors.brass} />
      <Coin x={122} y={120} />
      <Sparkle x={28} y={38} />
    </>
  );
}
