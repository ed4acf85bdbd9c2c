import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ReelTemplate, ReelTemplateCatalog, TrimRange } from '@/lib/api/generated';
import { listReelTemplatesOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

import { type Draft, getDraftVideo } from '../draft';
import { getFileAspectRatio } from './source-files';
import type { FrameSize } from './title-card';

export function useTemplateCatalogQuery(isEnabled: boolean): UseQueryResult<ReelTemplateCatalog> {
  return useQuery({ ...listReelTemplatesOptions(), enabled: isEnabled, meta: { persist: true } });
}

export function findTemplate(
  draft: Draft,
  catalog: ReelTemplateCatalog | undefined,
): ReelTemplate | undefined {
  return catalog?.items.find(({ id }) => id === draft.templateId);
}

/** Returns the part of the source that is published, or null when it has no known duration. */
export function getPublishedRange(draft: Draft, catalog: ReelTemplateCatalog | undefined): TrimRange | null {
  if (getDraftVideo(draft) || !catalog) return draft.trim;
  return { startMs: 0, endMs: draft.files.length * catalog.slideDurationMs };
}

export function getOutputAspectRatio(draft: Draft, template: ReelTemplate | undefined): number {
  return template?.aspectRatio ?? getFileAspectRatio(draft.files[0]);
}

/** Returns the largest frame of `aspectRatio` inside `bounds`. */
export function fitFrame(aspectRatio: number, bounds: FrameSize): FrameSize {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}
