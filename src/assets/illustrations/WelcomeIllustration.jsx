import { useTranslation } from 'react-i18next';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { fonts, illustrationColors as palette } from '../../theme';
import { HeartShape, RoundStroke, SparkleShape } from './shapes';
import {
  BakeryShape,
  BookstoreShape,
  PharmacyShape,
  TreeShape,
} from './storefronts';

const PaymentCardShape = () => (
  <G transform="translate(20 146) rotate(-14) scale(0.94)">
    <Rect
      x={3}
      y={5}
      width={92}
      height={58}
      rx={9}
      fill={palette.navyDark}
      opacity={0.3}
    />
    <Rect width={92} height={58} rx={9} fill={palette.white} />
    <Rect x={10} y={13} width={17} height={13} rx={3} fill={palette.gold} />
    <RoundStroke
      d="M70 14q4 5.5 0 11M76 11q6 8.5 0 17"
      color={palette.teal}
      width={2.2}
    />
    {[13, 21, 29, 37].map(x => (
      <Circle key={x} cx={x} cy={43} r={2.3} fill={palette.navy} />
    ))}
    <RoundStroke d="M50.5 43h27" color={palette.cyanLight} width={5} />
  </G>
);

/** Transparent, for use on the header gradient. It fills its parent and aligns to the bottom edge. */
export const WelcomeIllustration = () => {
  const { t } = useTranslation();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 92 390 276"
      preserveAspectRatio="xMidYMax meet"
      aria-hidden
    >
      <Path
        d="M0 360V262h22v-20h40v118ZM330 360V232h38v26h22v102Z"
        fill={palette.white}
        opacity={0.1}
      />
      <RoundStroke
        d="M116 140C160 108 236 104 282 136"
        color={palette.cyan}
        width={2.5}
        strokeDasharray="0.1 9"
      />
      <PaymentCardShape />
      <Rect
        x={158}
        y={103}
        width={78}
        height={28}
        rx={14}
        fill={palette.white}
      />
      <Text
        x={197}
        y={121.5}
        textAnchor="middle"
        fontFamily={fonts.bold}
        fontSize={13}
        fill={palette.navy}
      >
        {t('maximumRate')}
      </Text>
      <Circle cx={320} cy={158} r={42} fill={palette.white} opacity={0.1} />
      <HeartShape x={320} y={160} scale={2.4} rotation={10} />
      <RoundStroke
        d="M301 149q2-8 10-8"
        color={palette.white}
        width={3}
        opacity={0.8}
      />
      <SparkleShape x={358} y={108} radius={7} color={palette.white} />
      <SparkleShape x={256} y={146} radius={5} color={palette.cyan} />
      <SparkleShape x={150} y={150} radius={4} color={palette.gold} />
      <BookstoreShape />
      <PharmacyShape />
      <BakeryShape />
      <TreeShape x={20} scale={0.95} />
      <TreeShape x={369} scale={1.05} />
      <Path d="M-600 358H990v14H-600Z" fill={palette.navy} />
    </Svg>
  );
};
