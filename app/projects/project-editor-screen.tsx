import { z } from 'zod';

import type { ScreenProps } from '@/app/navigation/routes';
import { CityField } from '@/components/form/city-field';
import { FormField, FormTextField } from '@/components/form/form-field';
import { PhotoPickerField } from '@/components/form/photo-picker-field';
import { SubmitBar } from '@/components/form/submit-bar';
import { RadioList } from '@/components/ui/choice';
import { DateRangeField } from '@/components/ui/date-field';
import type { Option } from '@/components/ui/option';
import { FormBody, Screen } from '@/components/ui/screen';
import { useGoBack } from '@/components/ui/screen-header';
import { SelectField } from '@/components/ui/select-field';
import { showToast } from '@/components/ui/toast';
import { PRODUCTION_TYPE_OPTIONS } from '@/app/casting/casting-labels';
import { useAppForm } from '@/hooks/use-app-form';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import {
  type City,
  createProject,
  type ProductionType,
  type Project,
  type ProjectRequest,
  type ProjectVisibility,
  updateProject,
} from '@/lib/api/generated';
import type { DateRange } from '@/lib/format/dates';
import { createTextSchema } from '@/lib/forms/text-rules';
import { createPhotosSchema, toPhotoItem } from '@/lib/media/photo-items';

import { getProjectCity, getShootDates } from './project-labels';
import { invalidateProjects } from './project-queries';
import { OwnProjectView } from './project-query-view';

const MAX_TITLE_CHARACTERS = 80;
const MAX_LOGLINE_CHARACTERS = 300;

const VISIBILITY_OPTIONS: Option<ProjectVisibility>[] = [
  { value: 'private', label: 'Private', description: "Only you see it. Credits don't show its title." },
  {
    value: 'public',
    label: 'Public',
    description: 'Anyone sees the team, open calls and posts. The script, bookings and budget stay yours.',
  },
];

const projectSchema = z.object({
  title: createTextSchema({
    min: 1,
    max: MAX_TITLE_CHARACTERS,
    requiredMessage: 'Give your project a title.',
  }),
  logline: createTextSchema({ max: MAX_LOGLINE_CHARACTERS }),
  productionType: z.custom<ProductionType | null>(),
  cityId: z.custom<Pick<City, 'id' | 'name'> | null>().transform((city) => city?.id),
  dates: z.custom<DateRange | null>(),
  visibility: z.enum(['private', 'public']),
  coverKey: createPhotosSchema({ max: 1 }).transform(([key]) => key),
});

function createDefaultValues(project: Project | undefined): z.input<typeof projectSchema> {
  return {
    title: project?.title ?? '',
    logline: project?.logline ?? '',
    productionType: project?.productionType ?? null,
    cityId: project ? getProjectCity(project) : null,
    dates: (project && getShootDates(project)) ?? null,
    visibility: project?.visibility ?? 'private',
    coverKey: project?.cover ? [toPhotoItem(project.cover)] : [],
  };
}

function useSaveProject(project: Project | undefined): (body: ProjectRequest) => Promise<void> {
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const sendIdempotently = useIdempotencyKey();

  return async (body) => {
    if (project) {
      await updateProject({ path: { projectId: project.id }, body });
      showToast('Project saved.');
      goBack();
    } else {
      const { data } = await sendIdempotently(body, (headers) => createProject({ body, headers }));
      navigation.replace('ProjectDetail', { projectId: data.id });
    }
    void invalidateProjects();
  };
}

function ProjectForm({ project }: { project?: Project }) {
  const saveProject = useSaveProject(project);
  const form = useAppForm({
    schema: projectSchema,
    defaultValues: createDefaultValues(project),
    draftKey: project ? undefined : 'project',
    onSubmit: ({ dates, ...details }) => saveProject({ ...details, ...dates }),
  });
  const { control } = form;
  return (
    <Screen
      header="close"
      title={project ? 'Edit project' : 'New project'}
      footer={<SubmitBar form={form} label={project ? 'Save' : 'Create project'} />}
    >
      <FormBody>
        <FormTextField
          control={control}
          name="title"
          label="Title"
          autoCapitalize="words"
          maxCharacters={MAX_TITLE_CHARACTERS}
        />
        <FormTextField
          control={control}
          name="logline"
          label="Logline"
          placeholder="The story in one sentence"
          multiline
          maxCharacters={MAX_LOGLINE_CHARACTERS}
        />
        <FormField control={control} name="productionType">
          {(field) => <SelectField label="Type" options={PRODUCTION_TYPE_OPTIONS} {...field} />}
        </FormField>
        <FormField control={control} name="cityId">
          {(field) => <CityField label="City" {...field} />}
        </FormField>
        <FormField control={control} name="dates">
          {(field) => <DateRangeField label="Shoot dates" onClear={() => field.onChange(null)} {...field} />}
        </FormField>
        <FormField control={control} name="coverKey">
          {(field) => <PhotoPickerField label="Cover photo" maxCount={1} hasCover={false} {...field} />}
        </FormField>
        <FormField control={control} name="visibility">
          {(field) => <RadioList label="Visibility" options={VISIBILITY_OPTIONS} {...field} />}
        </FormField>
      </FormBody>
    </Screen>
  );
}

export function ProjectEditorScreen({ route }: ScreenProps<'ProjectEditor'>) {
  const projectId = route.params?.projectId;
  if (!projectId) return <ProjectForm />;
  return (
    <OwnProjectView projectId={projectId} header="close">
      {(project) => <ProjectForm project={project} />}
    </OwnProjectView>
  );
}
