import { useState } from 'react';
import { View } from 'react-native';

import { CitySheet } from '@/components/form/city-field';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useCurrentAccount } from '@/hooks/use-current-user';
import { createRegion, createStartRegion, MAP_SPANS } from '@/lib/maps/regions';
import type { MapPoint, MapRegion } from '@/lib/maps/types';

import { isMapAvailable, MapFrame } from './map/map-frame';
import { PointMap } from './map/point-map';

const PIN_SIZE = 44;

type PinPickerProps = { initialRegion: MapRegion; onMove: (region: MapRegion) => void };

/** The pin stays in the centre, and the map moves under it. */
function PinPicker({ initialRegion, onMove }: PinPickerProps) {
  return (
    <View className="flex-1 overflow-hidden rounded-card bg-surface-muted">
      <MapFrame
        initialRegion={initialRegion}
        onRegionChange={onMove}
        fallback={
          <EmptyState title="The map isn't available" message="Choose a suggested address to set the pin." />
        }
      >
        <View
          pointerEvents="none"
          style={{ paddingBottom: PIN_SIZE }}
          className="absolute inset-0 items-center justify-center"
        >
          <Icon name="location" size={PIN_SIZE} tone="primary" />
        </View>
      </MapFrame>
    </View>
  );
}

type PinFieldProps = { value: MapPoint | null; error: string | undefined; onChange: (pin: MapPoint) => void };

/** Without a map, the pin goes to the centre of a chosen city. */
export function PinField({ value, error, onChange }: PinFieldProps) {
  const { city } = useCurrentAccount();
  const [isOpen, setIsOpen] = useState(false);
  const [movedRegion, setMovedRegion] = useState<MapRegion>();
  const initialRegion = value ? createRegion(value, MAP_SPANS.street) : createStartRegion(city);
  const region = movedRegion ?? initialRegion;
  const isZoomedIn = region.longitudeDelta <= MAP_SPANS.neighbourhood;
  const closeSheet = (): void => setIsOpen(false);

  function applyPin({ latitude, longitude }: MapPoint): void {
    closeSheet();
    onChange({ latitude, longitude });
  }

  if (!isMapAvailable()) {
    return (
      <Field
        label="Pin"
        error={error}
        hint={value ? `Set at ${value.latitude.toFixed(4)}, ${value.longitude.toFixed(4)}.` : undefined}
      >
        <Button
          label="Pin the nearest city"
          variant="secondary"
          size="medium"
          onPress={() => setIsOpen(true)}
        />
        <CitySheet isOpen={isOpen} onClose={closeSheet} onSelect={applyPin} />
      </Field>
    );
  }

  return (
    <Field label="Pin" error={error} hint="Everyone else sees an area about 500 m from the pin.">
      <View className="gap-2">
        {value && <PointMap point={value} isExact />}
        <Button
          label={value ? 'Move the pin' : 'Set the pin on the map'}
          icon="map-outline"
          variant="secondary"
          size="medium"
          onPress={() => setIsOpen(true)}
        />
      </View>
      <Sheet
        title="Set the pin"
        isOpen={isOpen}
        onClose={closeSheet}
        onDismissed={() => setMovedRegion(undefined)}
        isFullHeight
        isScrollable={false}
        className="gap-2 px-4 pb-3"
        footer={
          <Button
            label="Save pin"
            isDisabled={!isZoomedIn}
            onPress={() => applyPin(region)}
            className="flex-1"
          />
        }
      >
        <Text tone="muted">
          {isZoomedIn
            ? 'Move the map until the pin is on the entrance.'
            : 'Zoom in to the street to set the pin.'}
        </Text>
        <PinPicker initialRegion={initialRegion} onMove={setMovedRegion} />
      </Sheet>
    </Field>
  );
}
