import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { BackHandler, useWindowDimensions, View } from 'react-native';

import { CaptionField } from '@/app/posts/caption-field';
import { FormField } from '@/components/form/form-field';
import { Note } from '@/components/ui/banner';
import { SwitchRow } from '@/components/ui/list-row';
import { FormBody, Screen } from '@/components/ui/screen';
import { TagField } from '@/components/ui/tag-field';
import type { ReelTemplateCatalog } from '@/lib/api/generated';
import { getGroupOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

import { getCoverMs, MAX_TAG_COUNT } from '../draft';
import { CoverField } from './cover-field';
import { DraftPreview } from './draft-preview';
import { PublishBar } from './publish-bar';
import { getPublishedRange } from './timeline';
import type { DraftForm } from './use-draft-form';

const COVER_HEIGHT = 180;
const GUTTER = 16;

function ShowcaseFields({ form: { draft, destination, changeField } }: { form: DraftForm }) {
  const { groupId, isDemoReelRequest } = destination;
  const group = useQuery({
    ...getGroupOptions({ path: { groupId: groupId ?? '' } }),
    enabled: Boolean(groupId),
  }).data;
  return (
    <View>
      {group && <Note icon="people-outline" message={`Posting in ${group.name}`} className="pb-2" />}
      {(!groupId || group?.visibility === 'public') && (
        <>
          <SwitchRow
            title="Add to portfolio"
            subtitle="Show it in the grid on your profile"
            icon="albums-outline"
            value={draft.isPortfolio}
            onChange={(value) => changeField('isPortfolio', value)}
            className=""
          />
          <SwitchRow
            title="Use as demo reel"
            subtitle="Casting teams see it when you apply"
            icon="film-outline"
            value={draft.isDemoReel}
            isDisabled={isDemoReelRequest}
            onChange={(value) => changeField('isDemoReel', value)}
            className=""
          />
        </>
      )}
    </View>
  );
}

type DetailsStepProps = {
  title: string;
  form: DraftForm;
  catalog: ReelTemplateCatalog | undefined;
  onBack: () => void;
};

export function DetailsStep({ title, form, catalog, onBack }: DetailsStepProps) {
  const { draft, control, changeField } = form;
  const bounds = { width: useWindowDimensions().width - 2 * GUTTER, height: COVER_HEIGHT };
  const range = getPublishedRange(draft, catalog);
  const coverMs = getCoverMs(draft);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );

  return (
    <Screen title={title} onBack={onBack} footer={<PublishBar form={form} />}>
      <FormBody>
        <View className="items-center">
          <DraftPreview draft={draft} catalog={catalog} bounds={bounds} isPlaying={false} stillMs={coverMs} />
        </View>
        {range && (
          <CoverField
            files={draft.files}
            range={range}
            value={coverMs}
            onChange={(value) => changeField('coverMs', value)}
          />
        )}
        <FormField control={control} name="caption">
          {(field) => <CaptionField label="Caption" placeholder="Write a caption…" {...field} />}
        </FormField>
        <FormField control={control} name="tags">
          {(field) => (
            <TagField label="Tags" placeholder="dance, showreel" maxTagCount={MAX_TAG_COUNT} {...field} />
          )}
        </FormField>
        <ShowcaseFields form={form} />
      </FormBody>
    </Screen>
  );
}
