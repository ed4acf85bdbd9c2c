import { useState } from 'react';

import { CityField } from '@/components/form/city-field';
import { ChipSelect } from '@/components/ui/chip';
import { FilterSheet } from '@/components/ui/filter-sheet';
import { TagField } from '@/components/ui/tag-field';
import { SKILL_SUGGESTIONS } from '@/constants/profile-labels';
import type { City, ProductionType } from '@/lib/api/generated';
import { labelsSchema, MAX_SKILL_COUNT } from '@/lib/forms/label-rules';

import { PRODUCTION_TYPE_OPTIONS } from './casting-labels';

export type CastingFilters = {
  fitsMe?: true;
  isPaid?: true;
  isClosingSoon?: true;
  city?: Pick<City, 'id' | 'name'>;
  skills?: string[];
  productionType?: ProductionType;
};

type CastingFilterSheetProps = {
  isOpen: boolean;
  filters: CastingFilters;
  onApply: (filters: CastingFilters) => void;
  onClose: () => void;
};

export function CastingFilterSheet({ isOpen, filters, onApply, onClose }: CastingFilterSheetProps) {
  const [editedFilters, setEditedFilters] = useState<CastingFilters>();
  const draft = editedFilters ?? filters;
  const skillsError = labelsSchema.safeParse(draft.skills ?? []).error?.issues[0]?.message;

  return (
    <FilterSheet
      isOpen={isOpen}
      isApplyDisabled={skillsError !== undefined}
      onApply={() => {
        onApply(draft);
        onClose();
      }}
      onReset={() => setEditedFilters({})}
      onClose={onClose}
      onDismissed={() => setEditedFilters(undefined)}
    >
      <CityField
        label="City"
        placeholder="Anywhere"
        value={draft.city}
        onChange={(city) => setEditedFilters({ ...draft, city })}
        onClear={() => setEditedFilters({ ...draft, city: undefined })}
      />
      <TagField
        label="Skills"
        hint="Calls must ask for all of them."
        suggestions={SKILL_SUGGESTIONS}
        maxTagCount={MAX_SKILL_COUNT}
        value={draft.skills ?? []}
        onChange={(skills) => setEditedFilters({ ...draft, skills: skills.length > 0 ? skills : undefined })}
        error={skillsError}
      />
      <ChipSelect
        label="Production"
        options={PRODUCTION_TYPE_OPTIONS}
        value={draft.productionType}
        onChange={(productionType) => setEditedFilters({ ...draft, productionType })}
        onClear={() => setEditedFilters({ ...draft, productionType: undefined })}
      />
    </FilterSheet>
  );
}
