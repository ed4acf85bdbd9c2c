import type { UseQueryResult } from '@tanstack/react-query';
import { clsx } from 'clsx';
import { ScrollView, View } from 'react-native';

import { hasQueryFailed } from '@/components/query-error-state';
import { Banner } from '@/components/ui/banner';
import { Pressable } from '@/components/ui/pressable';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import type { ReelTemplate, ReelTemplateCatalog } from '@/lib/api/generated';

import type { Draft } from '../draft';
import { FrameImage } from './frame-image';
import { fitFrame, getOutputAspectRatio } from './timeline';
import { TitleCard } from './title-card';

const TILE_SIZE = { width: 60, height: 96 };
const SKELETON_COUNT = 5;

type TemplateTileProps = { template: ReelTemplate; draft: Draft; isSelected: boolean; onPress: () => void };

function TemplateTile({ template, draft, isSelected, onPress }: TemplateTileProps) {
  const [file] = draft.files;
  const frame = fitFrame(getOutputAspectRatio(draft, template), TILE_SIZE);
  return (
    <Pressable
      role="radio"
      aria-label={template.name}
      aria-checked={isSelected}
      onPress={onPress}
      className="items-center gap-1"
    >
      <View
        className={clsx('rounded-button border-2 p-0.5', isSelected ? 'border-accent' : 'border-transparent')}
      >
        <View
          aria-hidden
          style={TILE_SIZE}
          className="items-center justify-center overflow-hidden rounded-[10px] bg-surface"
        >
          <View style={frame} className="overflow-hidden">
            <FrameImage file={file} />
            {template.titleCard && (
              <TitleCard style={template.titleCard} text={draft.titleCard} frame={frame} />
            )}
          </View>
        </View>
      </View>
      <Text
        variant="small"
        tone={isSelected ? 'default' : 'muted'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        className="px-0.5"
      >
        {template.name}
      </Text>
    </Pressable>
  );
}

/** A template that changes nothing is stored as no template. */
function getTemplateValue({ id, aspectRatio, titleCard }: ReelTemplate): string | null {
  return aspectRatio === null && titleCard === null ? null : id;
}

type TemplatePickerProps = {
  catalogQuery: UseQueryResult<ReelTemplateCatalog>;
  draft: Draft;
  onChange: (templateId: string | null) => void;
};

export function TemplatePicker({ catalogQuery, draft, onChange }: TemplatePickerProps) {
  const templates = catalogQuery.data?.items;
  if (templates) {
    return (
      <ScrollView
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        className="grow-0"
        contentContainerClassName="gap-0.5 px-3"
      >
        {templates.map((template) => (
          <TemplateTile
            key={template.id}
            template={template}
            draft={draft}
            isSelected={getTemplateValue(template) === draft.templateId}
            onPress={() => onChange(getTemplateValue(template))}
          />
        ))}
      </ScrollView>
    );
  }
  if (hasQueryFailed(catalogQuery)) {
    const action = { label: 'Retry', onPress: () => void catalogQuery.refetch() };
    return <Banner tone="warning" message="Templates couldn't be loaded." action={action} className="mx-4" />;
  }
  return (
    <SkeletonGroup className="flex-row gap-2.5 px-4 py-1">
      {Array.from({ length: SKELETON_COUNT }, (_, index) => (
        <Skeleton key={index} className="h-24 w-[60px]" />
      ))}
    </SkeletonGroup>
  );
}
