import { useQuery } from '@tanstack/react-query';

import { ModeratorScreen } from '@/app/moderation/moderator-screen';
import type { ScreenProps } from '@/app/navigation/routes';
import { AudienceFields } from '@/components/form/audience-fields';
import { FormField, FormTextField } from '@/components/form/form-field';
import { PhotoPickerField } from '@/components/form/photo-picker-field';
import { SubmitBar } from '@/components/form/submit-bar';
import { QueryScreen } from '@/components/query-screen';
import { DateField } from '@/components/ui/date-field';
import { FormBody } from '@/components/ui/screen';
import { useGoBack } from '@/components/ui/screen-header';
import { SectionHeader } from '@/components/ui/section';
import { showToast } from '@/components/ui/toast';
import { useAppForm } from '@/hooks/use-app-form';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { type AdCampaign, createAd, updateAd } from '@/lib/api/generated';
import { getAdCampaignOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '@/lib/query/cache-updates';

import { AD_TEXT_LIMITS, adSchema, createAdDefaults, getUtcDate } from './ad-form';

const EDIT_TITLE = 'Edit ad';

const TEXT_FIELDS = [
  { name: 'advertiser', label: 'Advertiser', autoCapitalize: 'words' },
  { name: 'headline', label: 'Headline' },
  { name: 'description', label: 'Description (optional)', multiline: true },
  { name: 'actionLabel', label: 'Button text' },
] as const;

function AdEditor({ campaign }: { campaign?: AdCampaign }) {
  const goBack = useGoBack();
  const sendIdempotently = useIdempotencyKey();
  const form = useAppForm({
    schema: adSchema,
    defaultValues: createAdDefaults(campaign),
    async onSubmit(body) {
      if (campaign) await updateAd({ path: { adId: campaign.id }, body });
      else await sendIdempotently(body, (headers) => createAd({ body, headers }));
      void invalidateOperations('listAdCampaigns');
      showToast('The ad is saved.');
      goBack();
    },
  });
  const { control } = form;

  return (
    <ModeratorScreen
      header="close"
      title={campaign ? EDIT_TITLE : 'New ad'}
      footer={<SubmitBar form={form} label={campaign ? 'Save' : 'Create ad'} />}
    >
      <FormBody>
        <FormField control={control} name="photos">
          {(field) => (
            <PhotoPickerField label="Image" hint="A wide image fits best." maxCount={1} {...field} />
          )}
        </FormField>
        {TEXT_FIELDS.map((field) => (
          <FormTextField
            key={field.name}
            control={control}
            maxCharacters={AD_TEXT_LIMITS[field.name]}
            {...field}
          />
        ))}
        <FormTextField
          control={control}
          name="url"
          label="Link"
          placeholder="https://"
          keyboardType="url"
          autoComplete="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <SectionHeader title="Audience" />
        <FormField control={control} name="audience">
          {(field) => <AudienceFields {...field} />}
        </FormField>
        <SectionHeader title="Schedule" />
        <FormField control={control} name="startDate">
          {(field) => (
            <DateField label="First day" hint="Days are in UTC." minDate={getUtcDate()} {...field} />
          )}
        </FormField>
        <FormField control={control} name="endDate">
          {(field) => (
            <DateField
              label="Last day"
              placeholder="No end date"
              minDate={getUtcDate()}
              onClear={() => field.onChange(null)}
              {...field}
            />
          )}
        </FormField>
      </FormBody>
    </ModeratorScreen>
  );
}

export function CreateAdScreen() {
  return <AdEditor />;
}

export function EditAdScreen({ route }: ScreenProps<'EditAd'>) {
  // The form must not start from a copy that was cached before an edit.
  const campaignQuery = useQuery({
    ...getAdCampaignOptions({ path: { adId: route.params.adId } }),
    gcTime: 0,
  });
  return (
    <QueryScreen title={EDIT_TITLE} query={campaignQuery}>
      {(campaign) => <AdEditor campaign={campaign} />}
    </QueryScreen>
  );
}
