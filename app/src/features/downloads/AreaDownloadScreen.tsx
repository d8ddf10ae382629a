import { formatMegabytes } from '@fishing-chart/core/format/fileSize';
import { formatCount } from '@fishing-chart/core/format/quantities';
import { containsPosition } from '@fishing-chart/core/geo/bounds';
import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { SectionList } from 'react-native';
import { useDeviceStores } from '../../shell/storeContexts';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { observeDerived } from '../chart/observeDerived';
import { getPackId, type Pack } from './packFiles';
import { PackRow } from './PackRow';
import { listRegions } from './packStatus';
import { RegionMap } from './RegionMap';

export const AreaDownloadScreen = observer(function AreaDownloadScreen() {
  const stores = useDeviceStores();
  const { packs, downloads } = stores;
  const navigation = useNavigation();
  useEffect(() => void downloads.catalogueUpdater.refreshCatalogue(), [downloads]);

  const hasChosenRegion = packs.regions.length > 0 || downloads.downloads.length > 0;
  const footer = (
    <Button
      label="Go to chart"
      variant={hasChosenRegion ? 'primary' : 'secondary'}
      onPress={() => navigation.navigate('Tabs', { screen: 'Chart' }, { pop: true })}
    />
  );
  return (
    <Screen layout="fixed" footer={footer}>
      {listRegions(stores).length > 0 ? <RegionBrowser /> : <EmptyCatalogue />}
    </Screen>
  );
});

const EmptyCatalogue = observer(function EmptyCatalogue() {
  const { packs, downloads } = useDeviceStores();
  const { catalogueUpdater } = downloads;
  if (!packs.catalogue && !catalogueUpdater.errorMessage) {
    return <LoadingState message="Finding the charts…" />;
  }
  return (
    <EmptyState
      icon={CloudOff}
      title="No charts to show"
      message={catalogueUpdater.errorMessage ?? 'The server has no charts yet. Try again later.'}
    >
      <Button label="Try again" onPress={() => catalogueUpdater.refreshCatalogue()} />
    </EmptyState>
  );
});

const RegionBrowser = observer(function RegionBrowser() {
  const stores = useDeviceStores();
  const [selectedId, setSelectedId] = useState<string>();
  const regions = listRegions(stores);
  const boatRegionId = observeDerived(() => {
    const fix = stores.position.lastFix;
    return regions.find((region) => fix && containsPosition(region.bounds, fix))?.id;
  });

  const featuredId = selectedId ?? boatRegionId;
  const base = stores.packs.catalogue?.base;
  const sections: { title: string; data: Pack[] }[] = [
    {
      title: featuredId === boatRegionId ? 'Where you are' : 'Picked on the map',
      data: regions.filter((region) => region.id === featuredId),
    },
    {
      title: featuredId ? 'Other regions' : 'Regions',
      data: regions.filter((region) => region.id !== featuredId),
    },
    { title: 'Included with any region', data: base ? [base] : [] },
  ];
  return (
    <>
      <RegionMap selectedId={featuredId} onSelect={setSelectedId} />
      <SectionList
        keyboardShouldPersistTaps="handled"
        // A new key scrolls back to the top, where the selected region is.
        key={selectedId}
        sections={sections.filter((section) => section.data.length > 0)}
        keyExtractor={getPackId}
        renderItem={({ item }) => <PackRow pack={item} />}
        renderSectionHeader={({ section }) => <SectionHeader title={section.title} />}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={<Summary />}
        ListFooterComponent={
          <Column padding="lg">
            <Text variant="small" color="textMuted">
              {stores.packs.basePack?.credit}
            </Text>
          </Column>
        }
      />
    </>
  );
});

const Summary = observer(function Summary() {
  const { packs, downloads } = useDeviceStores();
  const { catalogueUpdater } = downloads;
  const sizeBytes = packs.regions.reduce((sum, region) => sum + region.sizeBytes, 0);
  return (
    <Column padding="lg" style={{ paddingBottom: 0 }}>
      <Text color="textMuted">
        {packs.regions.length === 0
          ? 'Download where you fish before you head out. It then works with no signal.'
          : `${formatCount(packs.regions.length, 'chart')} on this phone, ${formatMegabytes(sizeBytes)}.`}
      </Text>
      {!!catalogueUpdater.errorMessage && (
        <Banner
          tone="warning"
          message={catalogueUpdater.errorMessage}
          action={{ label: 'Try again', onPress: () => catalogueUpdater.refreshCatalogue() }}
        />
      )}
    </Column>
  );
});
