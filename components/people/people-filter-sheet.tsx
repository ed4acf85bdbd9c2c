import { useState } from 'react';
import type { z } from 'zod';

import { CityField } from '@/components/form/city-field';
import { AgeRangeField } from '@/components/ui/age-range-field';
import { ChipSelect } from '@/components/ui/chip';
import { FilterSheet } from '@/components/ui/filter-sheet';
import { SwitchRow } from '@/components/ui/list-row';
import { TagField } from '@/components/ui/tag-field';
import { DISCIPLINE_SUGGESTIONS, LANGUAGE_SUGGESTIONS, SKILL_SUGGESTIONS } from '@/constants/profile-labels';
import { openAgeRangeSchema } from '@/lib/forms/age-range-rules';
import { labelsSchema, MAX_SKILL_COUNT } from '@/lib/forms/label-rules';
import { ACCOUNT_TYPE_OPTIONS, ROLE_OPTIONS } from '@/lib/forms/profile-rules';

import { EMPTY_PEOPLE_FILTERS, type PeopleFilters } from './people-filters';

type PeopleFilterSheetProps = {
  isOpen: boolean;
  filters: PeopleFilters;
  hasRoleFilter: boolean;
  onApply: (filters: PeopleFilters) => void;
  onClose: () => void;
};

function getValidationError(schema: z.ZodType, value: unknown): string | undefined {
  return schema.safeParse(value).error?.issues[0]?.message;
}

export function PeopleFilterSheet({
  isOpen,
  filters,
  hasRoleFilter,
  onApply,
  onClose,
}: PeopleFilterSheetProps) {
  const [changes, setChanges] = useState<Partial<PeopleFilters>>({});
  const draft = { ...filters, ...changes };
  const updateDraft = (change: Partial<PeopleFilters>): void =>
    setChanges((previous) => ({ ...previous, ...change }));
  const errors = {
    skills: getValidationError(labelsSchema, draft.skills),
    disciplines: getValidationError(labelsSchema, draft.disciplines),
    languages: getValidationError(labelsSchema, draft.languages),
    ageRange: getValidationError(openAgeRangeSchema, draft.ageRange),
  };

  function applyDraft(): void {
    onApply(draft);
    onClose();
  }

  return (
    <FilterSheet
      isOpen={isOpen}
      onClose={onClose}
      onDismissed={() => setChanges({})}
      onReset={() => setChanges(EMPTY_PEOPLE_FILTERS)}
      onApply={applyDraft}
      isApplyDisabled={Object.values(errors).some(Boolean)}
    >
      {hasRoleFilter && (
        <ChipSelect
          label="Role"
          options={ROLE_OPTIONS}
          value={draft.role}
          onChange={(role) => updateDraft({ role })}
          onClear={() => updateDraft({ role: null })}
        />
      )}
      <TagField
        label="Skills"
        hint="People must have all of them."
        suggestions={SKILL_SUGGESTIONS}
        maxTagCount={MAX_SKILL_COUNT}
        value={draft.skills}
        onChange={(skills) => updateDraft({ skills })}
        error={errors.skills}
      />
      <AgeRangeField
        label="Playing age"
        value={draft.ageRange}
        onChange={(ageRange) => updateDraft({ ageRange })}
        error={errors.ageRange}
      />
      <CityField
        label="City"
        placeholder="Anywhere"
        value={draft.city}
        onChange={(city) => updateDraft({ city })}
        onClear={() => updateDraft({ city: null })}
      />
      <TagField
        label="Discipline"
        suggestions={DISCIPLINE_SUGGESTIONS}
        maxTagCount={1}
        value={draft.disciplines}
        onChange={(disciplines) => updateDraft({ disciplines })}
        error={errors.disciplines}
      />
      <TagField
        label="Language"
        suggestions={LANGUAGE_SUGGESTIONS}
        maxTagCount={1}
        value={draft.languages}
        onChange={(languages) => updateDraft({ languages })}
        error={errors.languages}
      />
      <ChipSelect
        label="Account"
        options={ACCOUNT_TYPE_OPTIONS}
        value={draft.accountType}
        onChange={(accountType) => updateDraft({ accountType })}
        onClear={() => updateDraft({ accountType: null })}
      />
      <SwitchRow
        title="Verified only"
        className=""
        value={draft.isVerified}
        onChange={(isVerified) => updateDraft({ isVerified })}
      />
    </FilterSheet>
  );
}
