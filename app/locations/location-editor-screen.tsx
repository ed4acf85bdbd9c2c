import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { BlockedDatesField } from '@/components/catalog/blocked-dates-field';
import { ItemQueryView } from '@/components/catalog/catalog-detail';
import { CatalogStatusBanner } from '@/components/catalog/catalog-status';
import { FormField, FormTextField } from '@/components/form/form-field';
import { PhotoPickerField } from '@/components/form/photo-picker-field';
import { SubmitBar } from '@/components/form/submit-bar';
import { Note } from '@/components/ui/banner';
import { ChipMultiSelect, ChipSelect } from '@/components/ui/chip';
import { MoneyField } from '@/components/ui/money-field';
import { FormBody, Screen } from '@/components/ui/screen';
import { useGoBack } from '@/components/ui/screen-header';
import { SectionHeader } from '@/components/ui/section';
import { TagField } from '@/components/ui/tag-field';
import { showToast } from '@/components/ui/toast';
import { useAppForm } from '@/hooks/use-app-form';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrency } from '@/hooks/use-config';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import {
  createLocation,
  type LocationDetail,
  type LocationRequest,
  type Place,
  updateLocation,
} from '@/lib/api/generated';
import { getLocationOptions, getLocationQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/lib/query/query-client';

import { AddressField } from './address-field';
import { createLocationSchema, EMPTY_VALUES, LOCATION_LIMITS, toFormValues } from './location-form';
import { AMENITY_OPTIONS, STYLE_OPTIONS } from './location-labels';
import { invalidateLocations } from './location-queries';
import { PinField } from './pin-field';

const TAG_SUGGESTIONS = ['kitchen', 'garden', 'rooftop', 'pool', 'exposed brick', 'period', 'office', 'bar'];

export function LocationEditorScreen({ route }: ScreenProps<'LocationEditor'>) {
  const locationId = route.params?.locationId;
  return locationId ? <SavedLocationEditor locationId={locationId} /> : <LocationEditor />;
}

function SavedLocationEditor({ locationId }: { locationId: string }) {
  const locationQuery = useQuery(getLocationOptions({ path: { locationId } }));
  return (
    <ItemQueryView header="close" query={locationQuery} notFoundTitle="This location isn't available">
      {(location) => <LocationEditor location={location} />}
    </ItemQueryView>
  );
}

function LocationEditor({ location }: { location?: LocationDetail }) {
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const currency = useCurrency();
  const sendIdempotently = useIdempotencyKey();
  const [defaultValues] = useState(() => (location ? toFormValues(location, currency) : EMPTY_VALUES));

  async function saveLocation(body: LocationRequest): Promise<void> {
    const { data } = await (location
      ? updateLocation({ path: { locationId: location.id }, body })
      : sendIdempotently(body, (headers) => createLocation({ body, headers })));
    const path = { locationId: data.id };
    queryClient.setQueryData(getLocationQueryKey({ path }), data);
    void invalidateLocations();
    showToast(data.status === 'pending_review' ? 'Sent for review.' : 'Location saved.');
    if (location) goBack();
    else navigation.replace('LocationDetail', path);
  }

  const form = useAppForm({
    schema: createLocationSchema(currency),
    defaultValues,
    draftKey: location ? undefined : 'location',
    onSubmit: saveLocation,
  });
  const { control } = form;
  const needsReview = !location || location.status === 'rejected';

  function movePin({ latitude, longitude }: Place): void {
    form.setValue('pin', { latitude, longitude }, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Screen
      header="close"
      title={location ? 'Edit location' : 'List your space'}
      footer={<SubmitBar form={form} label={needsReview ? 'Submit for review' : 'Save changes'} />}
    >
      <FormBody>
        {location?.status === 'rejected' && <CatalogStatusBanner item={location} />}
        <FormField control={control} name="photoKeys">
          {(field) => (
            <PhotoPickerField
              label="Photos"
              hint="At least 3. The first is the cover."
              maxCount={LOCATION_LIMITS.maxPhotoCount}
              {...field}
            />
          )}
        </FormField>
        <FormTextField
          control={control}
          name="title"
          label="Title"
          placeholder="Brick loft with north light"
          maxCharacters={LOCATION_LIMITS.title}
        />
        <FormField control={control} name="style">
          {(field) => <ChipSelect label="Style" options={STYLE_OPTIONS} {...field} />}
        </FormField>
        <FormTextField
          control={control}
          name="description"
          label="Description"
          placeholder="The rooms, the light and the noise. Leave out the address."
          maxCharacters={LOCATION_LIMITS.description}
          multiline
        />
        <FormField control={control} name="tags">
          {(field) => (
            <TagField
              label="Tags"
              hint="What a script would call it. Scene searches match these."
              suggestions={TAG_SUGGESTIONS}
              maxTagCount={LOCATION_LIMITS.tagCount}
              {...field}
            />
          )}
        </FormField>

        <SectionHeader title="Where it is" className="pt-2" />
        <FormField control={control} name="address">
          {(field) => <AddressField {...field} onPlaceSelected={movePin} />}
        </FormField>
        <FormField control={control} name="pin">
          {(field) => <PinField {...field} />}
        </FormField>
        <FormTextField
          control={control}
          name="area"
          label="Neighbourhood"
          placeholder="Arts District"
          hint="Optional. Everyone sees it."
          autoCapitalize="words"
        />

        <SectionHeader title="Hosting" className="pt-2" />
        <View className="flex-row gap-3">
          <FormField control={control} name="dailyRateMinor">
            {({ onChange, ...field }) => (
              <MoneyField
                label="Daily rate"
                currency={currency}
                onChangeText={onChange}
                className="flex-1"
                {...field}
              />
            )}
          </FormField>
          <FormTextField
            control={control}
            name="crewCapacity"
            label="Largest crew"
            placeholder="25"
            keyboardType="number-pad"
            className="flex-1"
          />
        </View>
        <FormField control={control} name="amenities">
          {(field) => <ChipMultiSelect label="Amenities" options={AMENITY_OPTIONS} {...field} />}
        </FormField>
        <FormTextField
          control={control}
          name="houseRules"
          label="House rules"
          placeholder="Hours, smoke, rigging, pets"
          maxCharacters={LOCATION_LIMITS.houseRules}
          multiline
        />
        <FormField control={control} name="blockedDates">
          {(field) => <BlockedDatesField calendar={location?.calendar} {...field} />}
        </FormField>
        <Note
          icon="shield-checkmark-outline"
          message={
            needsReview
              ? 'A moderator checks each location before it goes live.'
              : 'Changing the photos, title, style, description or where it is hides the location until it is approved again.'
          }
        />
      </FormBody>
    </Screen>
  );
}
