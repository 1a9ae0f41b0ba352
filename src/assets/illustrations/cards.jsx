import { useId } from 'react';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import {
  gradients,
  illustrationColors as palette,
  useTheme,
} from '../../theme';
import {
  CardChipShape,
  GradientDefinition,
  HeartShape,
  RoundStroke,
  SparkleShape,
} from './shapes';

const DIGIT_POSITIONS = [
  116, 125, 134, 143, 160, 169, 178, 187, 204, 213, 222, 231,
];

export const SecureCardIllustration = () => {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <Svg width="100%" height={172} viewBox="50 0 290 172" aria-hidden>
      <GradientDefinition id={gradientId} stops={gradients.header} />
      <Circle cx={195} cy={86} r={84} fill={colors.illustrationBackdrop} />
      <G transform="rotate(5 195 86)">
        <Rect
          x={101}
          y={26}
          width={196}
          height={120}
          rx={16}
          fill={palette.cyan}
        />
      </G>
      <G transform="rotate(-6 195 86)">
        <Rect
          x={95}
          y={26}
          width={196}
          height={120}
          rx={16}
          fill={`url(#${gradientId})`}
        />
        <CardChipShape x={113} y={48} />
        <RoundStroke
          d="M260 51q5 8 0 16M268 47q8 12 0 24"
          color={palette.white}
          width={2.5}
        />
        {DIGIT_POSITIONS.map(x => (
          <Circle key={x} cx={x} cy={104} r={2.8} fill={palette.white} />
        ))}
        <RoundStroke
          d="M116 124h52"
          color={palette.white}
          width={6}
          opacity={0.4}
        />
      </G>
      <Circle cx={288} cy={128} r={27} fill={palette.white} />
      <RoundStroke
        d="M281 125v-5a7 7 0 0 1 14 0v5"
        color={palette.navy}
        width={3}
      />
      <Rect x={276} y={124} width={24} height={19} rx={4} fill={palette.navy} />
      <HeartShape x={288} y={133.5} scale={0.42} />
      <SparkleShape x={322} y={40} radius={9} color={palette.gold} />
      <SparkleShape x={68} y={122} radius={6} color={palette.teal} />
    </Svg>
  );
};

export const CardIllustration = () => (
  <Svg width={42} height={42} viewBox="-1 -1 42 42" aria-hidden>
    <G transform="rotate(-10 20 20)">
      <Rect x={1} y={7} width={38} height={26} rx={5} fill={palette.white} />
      <Rect x={6} y={13} width={9} height={7} rx={2} fill={palette.gold} />
      <RoundStroke d="M7.5 26.5h13" color={palette.teal} width={3} />
      <RoundStroke d="M26.5 26.5h5" color={palette.cyanLight} width={3} />
    </G>
  </Svg>
);

export const CardChipIllustration = () => (
  <Svg width={34} height={26} viewBox="0 0 32 24" aria-hidden>
    <CardChipShape />
  </Svg>
);
