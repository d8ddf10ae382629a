import type { RegionPack } from '@fishing-chart/core/api/catalogue';
import { formatMegabytes } from '@fishing-chart/core/format/fileSize';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import MapIcon from 'lucide-react-native/icons/map';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeviceStores } from '../../shell/storeContexts';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { spacing, type ColorName } from '../../ui/theme';
import { isRegionPack, type Pack } from './packFiles';
import { describePackStatus, getPackName, getPackStatus, type PackStatus } from './packStatus';

const STATE_COLORS: Partial<Record<PackStatus['state'], ColorName>> = {
  ready: 'success',
  outdated: 'warning',
  waiting: 'warning',
  failed: 'warning',
};

export const PackRow = observer(function PackRow({ pack }: { pack: Pack }) {
  const stores = useDeviceStores();
  const { downloads } = stores;
  const name = getPackName(pack);
  const status = getPackStatus(stores, pack);
  const isInQueue = downloads.getDownload(pack) !== undefined;

  const controls = (
    <>
      <MainButton key={status.state} pack={pack} state={status.state} />
      {isInQueue && (
        <IconButton
          icon={X}
          color="textMuted"
          label={`Cancel ${name}`}
          onPress={() => downloads.cancelDownload(pack)}
        />
      )}
      {!isInQueue && status.isInstalled && isRegionPack(pack) && <DeleteButton region={pack} />}
    </>
  );
  return (
    <View role="group" aria-label={name}>
      <ListRow
        title={name}
        leading={
          status.isInstalled ? (
            <Icon icon={CircleCheck} color="success" />
          ) : (
            <Icon icon={MapIcon} color="outline" />
          )
        }
        control={controls}
        onPress={status.state === 'none' ? () => downloads.enqueuePack(pack) : undefined}
      >
        <Text variant="caption" color={STATE_COLORS[status.state] ?? 'textMuted'}>
          {formatMegabytes(pack.sizeBytes)} · {describePackStatus(status)}
        </Text>
        {status.progress !== null && (
          <View style={styles.progress}>
            <ProgressBar label={`${name} download`} fraction={status.progress} />
          </View>
        )}
      </ListRow>
    </View>
  );
});

function MainButton({ pack, state }: { pack: Pack; state: PackStatus['state'] }) {
  const { downloads } = useDeviceStores();
  const name = getPackName(pack);
  const enqueuePack = () => downloads.enqueuePack(pack);
  switch (state) {
    case 'ready':
      return null;
    case 'none':
      return <IconButton icon={Download} label={`Download ${name}`} onPress={enqueuePack} />;
    case 'outdated':
      return <IconButton icon={Download} label={`Update ${name}`} onPress={enqueuePack} />;
    case 'failed':
      return <IconButton icon={RefreshCw} label={`Retry ${name}`} onPress={enqueuePack} />;
    case 'paused':
      return (
        <IconButton
          icon={Play}
          label={`Resume ${name}`}
          onPress={() => downloads.resumeDownload(pack)}
        />
      );
    default:
      return (
        <IconButton
          icon={Pause}
          label={`Pause ${name}`}
          onPress={() => downloads.pauseDownload(pack)}
        />
      );
  }
}

function DeleteButton({ region }: { region: RegionPack }) {
  const { downloads } = useDeviceStores();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon={Trash}
        color="textMuted"
        label={`Delete ${region.name}`}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Delete ${region.name}?`}
          message="You’ll need signal to download this chart again. Your spots stay."
          confirmLabel="Delete chart"
          isDestructive
          onConfirm={() => downloads.deleteRegion(region)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ progress: { marginTop: spacing.sm } });
