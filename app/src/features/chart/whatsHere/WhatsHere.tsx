import type { TapDescription } from '@fishing-chart/core/chart/describeFeatures';
import { formatPosition } from '@fishing-chart/core/format/position';
import { formatBearing, formatDistance } from '@fishing-chart/core/format/quantities';
import { getBearingDeg, getDistanceM } from '@fishing-chart/core/geo/greatCircle';
import { toLonLat, type Position } from '@fishing-chart/core/geo/position';
import { observer } from 'mobx-react-lite';
import { useAccountStores, useDeviceStores } from '../../../shell/storeContexts';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/layout';
import { Readout } from '../../../ui/Readout';
import { Text } from '../../../ui/Text';
import { ClosedAreaWarning } from '../../closedAreas/ClosedAreaWarning';
import { ChartOverlay, ChartPanel, useChartPalette } from '../extensions/chartExtensions';
import { getIconImage } from '../style/symbols';

const RangeFromBoat = observer(function RangeFromBoat({ target }: { target: Position }) {
  const { currentFix } = useDeviceStores().position;
  if (!currentFix) return null;
  return (
    <Row gap="xl">
      <Readout label="Bearing" quantity={formatBearing(getBearingDeg(currentFix, target))} />
      <Readout label="Distance" quantity={formatDistance(getDistanceM(currentFix, target))} />
    </Row>
  );
});

interface WhatsHereProps {
  description: TapDescription;
  onSaveSpot: () => unknown;
  onClose: () => void;
}

export const WhatsHere = observer(function WhatsHere({
  description,
  onSaveSpot,
  onClose,
}: WhatsHereProps) {
  const { positionFormat } = useAccountStores().preferences;
  const palette = useChartPalette();
  const { position } = description;
  const [headline = 'No chart here', ...details] = description.lines;
  return (
    <>
      <ChartOverlay
        id="whats-here"
        tier="markers"
        data={{ type: 'Point', coordinates: toLonLat(position) }}
        layers={[
          {
            id: 'whats-here',
            type: 'symbol',
            layout: {
              'icon-image': getIconImage(palette, 'crosshair'),
              'icon-allow-overlap': true,
              'icon-ignore-placement': true,
            },
          },
        ]}
      />
      <ChartPanel
        isTransient
        title={headline}
        subtitle={formatPosition(position, positionFormat)}
        onClose={onClose}
      >
        <ClosedAreaWarning position={position} />
        {details.length > 0 && <Text>{details.join('\n')}</Text>}
        <Row wrap style={{ justifyContent: 'space-between' }}>
          <RangeFromBoat target={position} />
          <Button label="Save spot" variant="secondary" onPress={onSaveSpot} />
        </Row>
      </ChartPanel>
    </>
  );
});
