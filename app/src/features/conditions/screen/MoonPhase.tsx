import Svg, { Circle, Path } from 'react-native-svg';
import { useDataColors } from '../../../ui/useDataColors';
import { sizes } from '../../../ui/theme';

const PRINCIPAL_PHASE_NAMES = ['New moon', 'First quarter', 'Full moon', 'Last quarter'];
const INTERMEDIATE_PHASE_NAMES = [
  'Waxing crescent',
  'Waxing gibbous',
  'Waning gibbous',
  'Waning crescent',
];

/** A principal phase is named only on the day that holds its instant. */
export function getMoonPhaseName(dayStartPhase: number, dayEndPhase: number): string {
  const quarter = Math.floor(dayEndPhase * 4);
  const isSameQuarter = quarter === Math.floor(dayStartPhase * 4);
  return (isSameQuarter ? INTERMEDIATE_PHASE_NAMES : PRINCIPAL_PHASE_NAMES)[quarter]!;
}

/** As seen from the southern hemisphere, where a waxing moon is lit on its left. */
export function MoonDisc({ phase }: { phase: number }) {
  const { moonLit, moonDark } = useDataColors();
  const terminatorRadius = Math.cos(2 * Math.PI * phase);
  const limbSweep = phase < 0.5 ? 0 : 1;
  const terminatorSweep = terminatorRadius > 0 ? 1 - limbSweep : limbSweep;
  const limb = `M0 -1A1 1 0 0 ${limbSweep} 0 1`;
  const terminator = `A${Math.abs(terminatorRadius).toFixed(3)} 1 0 0 ${terminatorSweep} 0 -1`;
  return (
    <Svg aria-hidden width={sizes.icon} height={sizes.icon} viewBox="-1 -1 2 2">
      <Circle r={1} fill={moonDark} />
      <Path d={limb + terminator} fill={moonLit} />
    </Svg>
  );
}
