import { formatDepth } from '@fishing-chart/core/format/quantities';
import WavesArrowDown from 'lucide-react-native/icons/waves-arrow-down';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useAccountStores } from '../../shell/storeContexts';
import { EditValueSheet } from '../../ui/EditValueSheet';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { createSafeDepthSchema } from './safeDepthSchema';

export const SafeDepthRow = observer(function SafeDepthRow() {
  const { preferences } = useAccountStores();
  const [isEditing, setIsEditing] = useState(false);
  const safeDepth = formatDepth(preferences.safeDepthM, preferences.depthUnit);

  return (
    <>
      <ListRow
        icon={WavesArrowDown}
        title="Default safe depth"
        subtitle="Routes avoid anything shallower."
        trailing={
          <Text variant="heading" color="accent">
            {safeDepth.text}
          </Text>
        }
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <EditValueSheet
          title="Default safe depth"
          fieldProps={{
            label: `Safe depth (${safeDepth.unit})`,
            hint: 'Your boat’s draught, plus a margin for swell.',
            inputMode: 'decimal',
          }}
          initialText={safeDepth.value}
          schema={createSafeDepthSchema(preferences.depthUnit)}
          onSave={(safeDepthM) => preferences.update({ safeDepthM })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
});
