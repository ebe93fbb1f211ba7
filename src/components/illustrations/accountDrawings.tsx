import { Circle, G, Path, Rect } from 'react-native-svg';

import { illustrationColors as colors } from '../../theme';
import { Keyhole, Line, Paper, Sparkle } from './shapes';

export function FamilyDrawing() {
  return (
    <>
      <Circle cx={51} cy={57} r={17} fill={colors.tealDark} />
      <Path d="M20 124v-14a31 31 0 0 1 62 0v22H28a8 8 0 0 1-8-8z" fill={colors.tealDark} />
      <Circle cx={109} cy={60} r={16} fill={colors.tealLight} />
      <Path d="M140 124v-13a30 30 0 0 0-60 0v21h52a8 8 0 0 0 8-8z" fill={colors.tealLight} />
      <Circle cx={80} cy={90} r={12} fill={colors.brass} />
      <Path d="M59 132v-5a21 21 0 0 1 42 0v5z" fill={colors.brass} />
      <Path d="M81 43c-17-11-9-24 0-16c9-8 17 5 0 16z" fill={colors.brass} />
    </>
  );
}

export function BellDrawing() {
  return (
    <>
      <Circle cx={80} cy={121} r={13} fill={colors.brass} />
      <Circle cx={80} cy={32} r={7} fill={colors.brass} />
      <Path d="M44 108V71a36 36 0 0 1 72 0v37z" fill={colors.teal} />
      <Rect x={44} y={92} width={72} height={6} fill={colors.brass} />
      <Rect x={32} y={104} width={96} height={15} rx={7.5} fill={colors.tealDark} />
      <Line d="M57 72a23 23 0 0 1 13-21" color={colors.mint} />
      <Sparkle x={131} y={48} />
      <Sparkle x={27} y={66} scale={0.7} />
    </>
  );
}

export function ShieldDrawing() {
  return (
    <>
      <Path d="M80 20l48 17v38c0 32-20 54-48 66c-28-12-48-34-48-66V37z" fill={colors.teal} />
      <Path d="M80 20l48 17v38c0 32-20 54-48 66z" fill={colors.tealDark} />
      <Line d="M69 72V63a11 11 0 0 1 22 0v9" color={colors.paper} width={5} />
      <Rect x={61} y={70} width={38} height={32} rx={7} fill={colors.brass} />
      <Keyhole x={80} y={85} />
      <Sparkle x={141} y={62} />
      <Sparkle x={21} y={100} scale={0.7} />
    </>
  );
}

export function KeyDrawing() {
  return (
    <>
      <Paper x={70} y={72} angle={-7} scale={1.6} />
      <G transform="translate(112 84) rotate(42)">
        <Line d="M0 18V66M0 50h13M0 64h13" color={colors.brass} width={9} />
        <Circle r={23} fill={colors.brass} />
        <Circle r={15} fill={colors.teal} />
        <Circle r={6} fill={colors.paper} />
      </G>
      <Sparkle x={128} y={40} />
    </>
  );
}

export function MailDrawing() {
  return (
    <>
      <Path d="M24 72l56-42 56 42v50H24z" fill={colors.tealDarkest} />
      <Paper x={80} y={71} angle={0} scale={1.55} />
      <Path d="M136 72v52a10 10 0 0 1-10 10H44z" fill={colors.tealDark} />
      <Path d="M24 72v52a10 10 0 0 0 10 10h88z" fill={colors.teal} />
      <Circle cx={80} cy={108} r={14} fill={colors.brass} />
      <Keyhole x={80} y={107} />
    </>
  );
}

export function PremiumDrawing() {
  return (
    <>
      <Path d="M38 110L28 58l31 22 21-38 21 38 31-22-10 52z" fill={colors.brass} />
      <Path d="M80 42l21 38 31-22-10 52H80z" fill={colors.brassDark} opacity={0.4} />
      <Line d="M28 56v.1M80 39v.1M132 56v.1" color={colors.teal} width={14} />
      <Rect x={33} y={106} width={94} height={20} rx={8} fill={colors.teal} />
      <Line d="M56 116v.1M80 116v.1M104 116v.1" color={colors.paper} width={6} />
      <Sparkle x={112} y={30} />
    </>
  );
}
