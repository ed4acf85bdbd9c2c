import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import type { ScreenProps } from '@/app/navigation/routes';
import { ItemQueryView } from '@/components/catalog/catalog-detail';
import { CatalogStatusBanner } from '@/components/catalog/catalog-status';
import { CityField } from '@/components/form/city-field';
import { FormField, FormTextField } from '@/components/form/form-field';
import { PhotoPickerField } from '@/components/form/photo-picker-field';
import { SubmitBar } from '@/components/form/submit-bar';
import { Note } from '@/components/ui/banner';
import { ChipSelect } from '@/components/ui/chip';
import { createOptions } from '@/components/ui/option';
import { FormBody, Screen } from '@/components/ui/screen';
import { useGoBack } from '@/components/ui/screen-header';
import { SegmentedControl } from '@/components/ui/tabs';
import { showToast } from '@/components/ui/toast';
import { useAppForm } from '@/hooks/use-app-form';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrency } from '@/hooks/use-config';
import { useCurrentAccount } from '@/hooks/use-current-user';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import {
  createListing,
  type ListingDetail,
  type ListingMode,
  type ListingRequest,
  updateListing,
} from '@/lib/api/generated';
import { getListingOptions, getListingQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/lib/query/query-client';

import { createEmptyValues, createListingSchema, LISTING_LIMITS, toFormValues } from './listing-form';
import { CATEGORY_LABELS } from './listing-labels';
import { invalidateListings } from './listing-queries';
import { ListingTermsFields } from './listing-terms-fields';

const MODE_OPTIONS = createOptions<ListingMode>({ sale: 'Sell', rent: 'Rent out', service: 'Service' });
const CATEGORY_OPTIONS = createOptions(CATEGORY_LABELS);

export function ListingEditorScreen({ route }: ScreenProps<'ListingEditor'>) {
  const listingId = route.params?.listingId;
  return listingId ? <SavedListingEditor listingId={listingId} /> : <ListingEditor />;
}

function SavedListingEditor({ listingId }: { listingId: string }) {
  const listingQuery = useQuery(getListingOptions({ path: { listingId } }));
  return (
    <ItemQueryView header="close" query={listingQuery} notFoundTitle="This listing isn't available">
      {(listing) => <ListingEditor listing={listing} />}
    </ItemQueryView>
  );
}

function reportSavedListing(listing: ListingDetail): void {
  queryClient.setQueryData(getListingQueryKey({ path: { listingId: listing.id } }), listing);
  void invalidateListings();
  showToast(listing.status === 'pending_review' ? 'Sent for review.' : 'Listing saved.');
}

function ListingEditor({ listing }: { listing?: ListingDetail }) {
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const currency = useCurrency();
  const { city } = useCurrentAccount();
  const sendIdempotently = useIdempotencyKey();
  const [defaultValues] = useState(() =>
    listing ? toFormValues(listing, currency) : createEmptyValues(city),
  );

  async function submitNewListing(body: ListingRequest): Promise<void> {
    const { data } = await sendIdempotently(body, (headers) => createListing({ body, headers }));
    reportSavedListing(data);
    navigation.replace('ListingDetail', { listingId: data.id });
  }

  async function submitChanges(listingId: string, request: ListingRequest): Promise<void> {
    // An untouched quantity is left out, so that it cannot undo a sale made while the form was open.
    const quantity = request.quantity === defaultValues.quantity ? undefined : request.quantity;
    const { data } = await updateListing({ path: { listingId }, body: { ...request, quantity } });
    reportSavedListing(data);
    goBack();
  }

  const form = useAppForm({
    schema: createListingSchema(currency),
    defaultValues,
    draftKey: listing ? undefined : 'listing',
    onSubmit: (request) => (listing ? submitChanges(listing.id, request) : submitNewListing(request)),
  });
  const { control } = form;
  const mode = useWatch({ control, name: 'mode' });
  const isService = mode === 'service';

  function changeMode(newMode: ListingMode): void {
    const options = { shouldDirty: true };
    const category = form.getValues('category');
    form.setValue('mode', newMode, options);
    form.clearErrors(['condition', 'handovers']);
    if (newMode === 'service' && category === null) form.setValue('category', 'services', options);
    if (newMode !== 'service' && category === 'services') form.setValue('category', null, options);
  }

  const needsReview = !listing || listing.status === 'rejected';
  return (
    <Screen
      header="close"
      title={listing ? 'Edit listing' : 'New listing'}
      footer={<SubmitBar form={form} label={needsReview ? 'Submit for review' : 'Save changes'} />}
    >
      <FormBody>
        {listing?.status === 'rejected' && <CatalogStatusBanner item={listing} />}
        <SegmentedControl options={MODE_OPTIONS} value={mode} onChange={changeMode} />
        <FormField control={control} name="photoKeys">
          {(field) => <PhotoPickerField label="Photos" maxCount={LISTING_LIMITS.photoCount} {...field} />}
        </FormField>
        <FormTextField
          control={control}
          name="title"
          label="Title"
          placeholder={isService ? 'Edit and colour grade' : 'Make, model and size'}
          maxCharacters={LISTING_LIMITS.title}
        />
        <FormField control={control} name="category">
          {(field) => (
            <ChipSelect
              label="Category"
              options={CATEGORY_OPTIONS.filter(({ value }) => isService || value !== 'services')}
              {...field}
            />
          )}
        </FormField>
        <FormTextField
          control={control}
          name="description"
          label="Description"
          placeholder={
            isService
              ? 'What you deliver, and what you need from the client'
              : "What's included, and any wear"
          }
          maxCharacters={LISTING_LIMITS.description}
          multiline
        />
        <ListingTermsFields control={control} listing={listing} />
        <FormField control={control} name="cityId">
          {(field) => <CityField label="City" {...field} />}
        </FormField>
        <Note
          icon="shield-checkmark-outline"
          message={
            needsReview
              ? 'A moderator checks each listing before it goes live.'
              : 'Changing the title, description, photos, category or city hides the listing until it is approved again.'
          }
        />
      </FormBody>
    </Screen>
  );
}
