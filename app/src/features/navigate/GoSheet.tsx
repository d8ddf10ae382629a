import type { Spot } from '@fishing-chart/core/api/spot';
import { formatDepth } from '@fishing-chart/core/format/quantities';
import { zodResolver } from '@hookform/resolvers/zod';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useAccountStores, useDeviceStores } from '../../shell/storeContexts';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { createSafeDepthSchema } from '../settings/safeDepthSchema';
import { observeDerived } from '../chart/observeDerived';
import { OriginSheet } from './OriginSheet';

export const GoSheet = observer(function GoSheet({
  spot,
  onClose,
}: {
  spot: Spot;
  onClose: () => void;
}) {
  const { position } = useDeviceStores();
  const { activeRoute, preferences, spots } = useAccountStores();
  const [origin, setOrigin] = useState<Spot | null>(null);
  const [isChoosingOrigin, setIsChoosingOrigin] = useState(false);
  const lastDepth = formatDepth(preferences.safeDepthM, preferences.depthUnit);
  const form = useForm({
    resolver: zodResolver(z.object({ safeDepth: createSafeDepthSchema(preferences.depthUnit) })),
    defaultValues: { safeDepth: lastDepth.value },
  });
  const hasStart = origin !== null || observeDerived(() => position.currentFix !== null);

  const findRoute = form.handleSubmit(async ({ safeDepth }) => {
    const from = origin?.position ?? position.currentFix;
    if (!from) return;
    // 2 m is shown as 6.6 ft, which converts back to just over 2 m and would close 2 m channels.
    const isUnchanged = form.getValues('safeDepth') === lastDepth.value;
    const safeDepthM = isUnchanged ? preferences.safeDepthM : safeDepth;
    if (!isUnchanged) await preferences.update({ safeDepthM });
    spots.selectSpot(null);
    await activeRoute.setPlan({
      from: { lat: from.lat, lon: from.lon },
      to: spot.position,
      safeDepthM,
      spotName: spot.name,
      originName: origin?.name ?? null,
    });
  });
  const { runAction: submitFromKeyboard } = useAction(() => findRoute());

  return (
    <Sheet
      title={`Go to ${spot.name}`}
      onClose={onClose}
      footer={
        <Button
          label={origin ? 'Plan route' : 'Find route'}
          size="large"
          disabled={!hasStart}
          onPress={findRoute}
        />
      }
    >
      <FormField
        control={form.control}
        name="safeDepth"
        label={`Safe depth (${lastDepth.unit})`}
        hint="Your draught plus a margin. No tide is added to charted depths."
        inputMode="decimal"
        selectTextOnFocus
        onSubmitEditing={() => submitFromKeyboard()}
      />
      <Row>
        <View style={styles.origin}>
          <Text variant="label" color="textMuted">
            Start from
          </Text>
          <Text variant="bodyStrong">{origin?.name ?? 'Where I am'}</Text>
        </View>
        <Button
          label="Change"
          accessibilityLabel="Change start"
          variant="secondary"
          onPress={() => setIsChoosingOrigin(true)}
        />
      </Row>
      {!hasStart && <Banner message="Waiting for GPS. You can plan from a saved spot meanwhile." />}
      {isChoosingOrigin && (
        <OriginSheet
          excludedSpotId={spot.id}
          onClose={() => setIsChoosingOrigin(false)}
          onChoose={(chosenOrigin) => {
            setOrigin(chosenOrigin);
            setIsChoosingOrigin(false);
          }}
        />
      )}
    </Sheet>
  );
});

const styles = StyleSheet.create({ origin: { flex: 1 } });
