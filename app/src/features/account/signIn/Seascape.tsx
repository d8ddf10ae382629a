import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
  Text,
} from 'react-native-svg';
import { fonts, themes } from '../../../ui/theme';
import { useTheme } from '../../../ui/useTheme';
import { DAY_PALETTE, NIGHT_PALETTE } from '../../chart/style/palette';

const DAY_COLORS = {
  ...DAY_PALETTE,
  zenith: '#A9D5EC',
  midSky: '#E3EFEE',
  horizon: '#FBD9A5',
  sun: '#FFF8E6',
  farHills: '#9DB7BC',
  island: '#3F6F7C',
  islandShade: '#2F5B69',
  shore: themes.day.colors.background,
};

const NIGHT_COLORS: typeof DAY_COLORS = {
  ...NIGHT_PALETTE,
  zenith: '#02060B',
  midSky: '#08141F',
  horizon: '#1B3247',
  sun: '#8D9AA3',
  farHills: '#112332',
  island: '#0A151E',
  islandShade: '#060E15',
  shore: themes.night.colors.background,
};

/** A phone shows x from 0 to about 390. The rest is for wider screens. */
const VIEW_BOX = '-505 0 1400 200';
const SEA_HEIGHT_FRACTION = 0.66;

/** Depth contours from the island outwards, each with the color of the water beyond it. */
const CONTOURS = [
  {
    fill: 'shallowWater',
    path: 'M-505 78C-300 70-140 84 0 75C70 70 110 80 170 84S320 88 390 80C520 68 700 86 895 76',
  },
  {
    fill: 'mediumWater',
    path: 'M-505 104C-330 88-150 112 0 96C50 90 100 94 150 103S290 100 390 105C560 114 700 90 895 104',
  },
  {
    fill: 'deepWater',
    path: 'M-505 132C-320 150-130 110 0 124C70 131 130 116 190 128C225 136 215 158 285 160S365 132 410 132C580 132 720 156 895 134',
  },
] as const;

const SOUNDINGS = [
  { x: -260, y: 118, depthM: 12 },
  { x: -170, y: 160, depthM: 26 },
  { x: -70, y: 94, depthM: 7 },
  { x: 34, y: 114, depthM: 11 },
  { x: 92, y: 90, depthM: 6 },
  { x: 178, y: 119, depthM: 14 },
  { x: 196, y: 172, depthM: 24 },
  { x: 226, y: 99, depthM: 7 },
  { x: 344, y: 124, depthM: 16 },
  { x: 362, y: 168, depthM: 31 },
  { x: 470, y: 98, depthM: 8 },
  { x: 560, y: 126, depthM: 17 },
  { x: 650, y: 168, depthM: 28 },
];

/** Percentages of the sky's width and height, clear of the title at its center. */
const STARS = [
  { x: 6, y: 30, radius: 0.8 },
  { x: 17, y: 11, radius: 1.1 },
  { x: 34, y: 6, radius: 0.7 },
  { x: 41, y: 76, radius: 0.8 },
  { x: 56, y: 12, radius: 0.9 },
  { x: 74, y: 7, radius: 0.7 },
  { x: 88, y: 16, radius: 1.3 },
  { x: 95, y: 36, radius: 0.8 },
];

function useSceneColors() {
  return useTheme().palette === 'day' ? DAY_COLORS : NIGHT_COLORS;
}

function Sky() {
  const isNight = useTheme().palette === 'night';
  const colors = useSceneColors();
  return (
    <Svg width="100%" height="100%">
      <Defs>
        <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.zenith} />
          <Stop offset="0.6" stopColor={colors.midSky} />
          <Stop offset="1" stopColor={colors.horizon} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#sky)" />
      {isNight &&
        STARS.map(({ x, y, radius }) => (
          <Circle key={x} cx={`${x}%`} cy={`${y}%`} r={radius} fill={colors.sun} />
        ))}
    </Svg>
  );
}

function Boat() {
  const colors = useSceneColors();
  return (
    <G transform="translate(92 152)">
      <Path
        d="M-84 3H-44M-68 9H-18M-28 4H22"
        stroke={colors.contour}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
      <G transform="rotate(-4)">
        <Path
          d="M-22-11Q-25-28-35-38M-16-11Q-17-30-25-42"
          fill="none"
          stroke={colors.boat}
          strokeLinecap="round"
        />
        <Path
          d="M-9-11V-26H8L16-17L27-13Z"
          fill={colors.halo}
          stroke={colors.boat}
          strokeWidth={1.2}
        />
        <Path d="M-12-28H11V-25H-12ZM-6-23H0V-17H-6ZM2-23H7L12-17H2Z" fill={colors.boat} />
        <Path d="M-30-11Q8-11 38-16Q31-2 19 1H-29ZM-39-15H-32V1H-35V-7H-39Z" fill={colors.boat} />
        <Path d="M-30-7Q8-7 35-11" fill="none" stroke={colors.halo} />
      </G>
    </G>
  );
}

function SpotMarker() {
  const colors = useSceneColors();
  return (
    <G transform="translate(285 134)">
      <Ellipse
        rx={36}
        ry={11}
        fill={colors.shallowWater}
        stroke={colors.contour}
        strokeWidth={0.7}
      />
      <Ellipse
        rx={17}
        ry={5}
        fill={colors.unsafeWater}
        stroke={colors.safetyContour}
        strokeWidth={0.7}
      />
      <Path
        d="M0 0C-5-10-16-17-16-29A16 16 0 0 1 16-29C16-17 5-10 0 0Z"
        fill={colors.fishingSpot}
        stroke={colors.halo}
        strokeWidth={2}
      />
      <Path d="M10-29Q3-38-5-30.5L-10-34V-24L-5-27.5Q3-20 10-29Z" fill={colors.halo} />
      <Circle cx={5} cy={-30} r={1} fill={colors.fishingSpot} />
    </G>
  );
}

/** Rangitoto at first light, over water that turns into a chart with a route to a spot. */
function Scene({ height }: { height: number }) {
  const colors = useSceneColors();
  return (
    <Svg width="100%" height={height} viewBox={VIEW_BOX} preserveAspectRatio="xMidYMax slice">
      <Circle cx={84} cy={44} r={36} fill={colors.sun} opacity={0.18} />
      <Circle cx={84} cy={44} r={22} fill={colors.sun} />
      <Path
        d="M-505 67V54Q-430 36-360 52T-200 50T-70 48Q-20 36 20 50T120 66H300Q350 42 400 44T520 52T700 48T895 56V67Z"
        fill={colors.farHills}
      />
      <Path
        d="M78 67C140 61 186 48 214 32L224 27L231 28L240 20H250L258 27L266 26L276 32C304 48 350 61 412 67Z"
        fill={colors.island}
      />
      <Path
        d="M250 20L258 27L266 26L276 32C304 48 350 61 412 67H300C272 56 254 40 250 20Z"
        fill={colors.islandShade}
      />
      <Path
        d="M322 16q6-5 10 1q4-6 10-3M345 28q4-4 7 1q3-5 7-2"
        fill="none"
        stroke={colors.sounding}
        strokeWidth={1.2}
        strokeLinecap="round"
      />

      <Rect x={-505} y={66} width={1400} height={110} fill={colors.unsafeWater} />
      {CONTOURS.map(({ fill, path }) => (
        <G key={fill}>
          <Path d={`${path}V198H-505Z`} fill={colors[fill]} />
          <Path d={path} fill="none" stroke={colors.contour} strokeWidth={0.7} />
        </G>
      ))}
      <Path
        d="M-505 184C-300 168-160 198 0 180C90 170 150 192 240 190S340 178 390 182C560 196 720 170 895 186V201H-505Z"
        fill={colors.shore}
      />
      {SOUNDINGS.map(({ x, y, depthM }) => (
        <Text
          key={x}
          x={x}
          y={y}
          fill={colors.sounding}
          fontFamily={fonts.regular}
          fontSize={10}
          textAnchor="middle"
        >
          {depthM}
        </Text>
      ))}

      <Path
        d="M134 148L214 151L285 134"
        fill="none"
        stroke={colors.magenta}
        strokeWidth={2.5}
        strokeDasharray="7 6"
        strokeLinecap="round"
      />
      <Circle
        cx={214}
        cy={151}
        r={3.5}
        fill={colors.halo}
        stroke={colors.magenta}
        strokeWidth={2}
      />
      <SpotMarker />
      <Boat />
    </Svg>
  );
}

/** `children` are centered in the sky, which grows into any spare height. */
export function Seascape({ sceneHeight, children }: { sceneHeight: number; children: ReactNode }) {
  return (
    <View style={styles.seascape}>
      <View
        aria-hidden
        style={[StyleSheet.absoluteFill, { bottom: sceneHeight * SEA_HEIGHT_FRACTION }]}
      >
        <Sky />
      </View>
      <View style={styles.content}>{children}</View>
      <View aria-hidden>
        <Scene height={sceneHeight} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  seascape: { flexGrow: 1 },
  content: { flexGrow: 1, justifyContent: 'center' },
});
