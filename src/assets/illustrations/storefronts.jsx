import { Circle, G, Path, Rect } from 'react-native-svg';
import { illustrationColors as palette } from '../../theme';
import { AwningShape, HeartShape, RoundStroke } from './shapes';

export const BookstoreShape = () => (
  <G>
    <Path d="M38 246h92v114H38Z" fill={palette.cyan} />
    <Rect
      x={33}
      y={238}
      width={100}
      height={10}
      rx={3}
      fill={palette.cyanPale}
    />
    <Rect
      x={48}
      y={292}
      width={42}
      height={44}
      rx={4}
      fill={palette.blueDark}
    />
    <Path d="M54 316h7v20h-7Z" fill={palette.gold} />
    <Path d="M63 311h7v25h-7Z" fill={palette.white} />
    <Path d="M72 318h7v18h-7Z" fill={palette.coral} />
    <Rect x={98} y={292} width={22} height={68} rx={3} fill={palette.navy} />
    <AwningShape x={42} y={264} width={82} height={22} color={palette.teal} />
  </G>
);

export const PharmacyShape = () => (
  <G>
    <Path d="M260 230h90v130h-90Z" fill={palette.coralLight} />
    <Rect x={256} y={222} width={99} height={10} rx={3} fill={palette.cream} />
    {[276, 299, 322].map(x => (
      <Path
        key={x}
        d={`M${x} 266V249.5a7.5 7.5 0 0 1 15 0V266Z`}
        fill={palette.blueDark}
      />
    ))}
    <Rect x={272} y={304} width={22} height={56} rx={3} fill={palette.navy} />
    <Rect
      x={301}
      y={304}
      width={40}
      height={36}
      rx={4}
      fill={palette.blueDark}
    />
    <RoundStroke d="M321 315v14M314 322h14" color={palette.white} width={4} />
    <AwningShape x={266} y={278} width={81} height={20} color={palette.gold} />
  </G>
);

export const BakeryShape = () => (
  <G>
    <Path d="M126 186h138v174H126Z" fill={palette.cream} />
    <Path d="M166 180a29 22 0 0 1 58 0Z" fill={palette.white} />
    <Rect x={120} y={177} width={150} height={11} rx={3} fill={palette.white} />
    <Path d="M126 188h138v4H126Z" fill={palette.beige} opacity={0.7} />
    <Circle cx={195} cy={172} r={5} fill={palette.teal} />
    {[143, 183, 223].map(x => (
      <G key={x} transform={`translate(${x} 202)`}>
        <Path d="M0 34V12a12 12 0 0 1 24 0V34Z" fill={palette.blue} />
        <RoundStroke d="M12 0v34M0 18h24" color={palette.cream} width={1.5} />
        <RoundStroke d="M-1 35h26" color={palette.beige} width={4} />
      </G>
    ))}
    <Path d="M174 360V313a21 21 0 0 1 42 0V360Z" fill={palette.navy} />
    <HeartShape x={195} y={322} scale={0.9} />
    {[135, 225].map(x => (
      <G key={x} transform={`translate(${x} 296)`}>
        <Rect width={30} height={40} rx={4} fill={palette.cyanLight} />
        <RoundStroke
          d="M8 18l10-10M12 26l11-11"
          color={palette.white}
          width={2}
        />
        <RoundStroke d="M0.5 41.5h29" color={palette.beige} width={5} />
      </G>
    ))}
    <AwningShape
      x={126}
      y={250}
      width={138}
      height={26}
      color={palette.coral}
      stripeCount={7}
    />
  </G>
);

export const TreeShape = ({ x, scale }) => (
  <G transform={`translate(${x} 360) scale(${scale})`}>
    <Rect x={-15} y={-66} width={30} height={48} rx={15} fill={palette.green} />
    <Path
      d="M0-66a15 15 0 0 1 15 15v18a15 15 0 0 1-15 15Z"
      fill={palette.greenDark}
    />
    <RoundStroke d="M0 0V-42M0-28l7-7" color={palette.navy} width={2.5} />
  </G>
);
