import { PRODUCTION_TYPE_LABELS } from '@/app/casting/casting-labels';
import type { City, Project } from '@/lib/api/generated';
import { type DateRange, formatDateRange } from '@/lib/format/dates';

export function getShootDates({ startDate, endDate }: Project): DateRange | undefined {
  return startDate && endDate ? { startDate, endDate } : undefined;
}

export function getProjectCity({ cityId, city }: Project): Pick<City, 'id' | 'name'> | null {
  return cityId && city ? { id: cityId, name: city } : null;
}

/** "Short film · Los Angeles · 15–17 Jun". Empty for a project that has only a title. */
export function formatProjectDetails(project: Project): string {
  const dates = getShootDates(project);
  const typeLabel = project.productionType && PRODUCTION_TYPE_LABELS[project.productionType];
  return [typeLabel, project.city, dates && formatDateRange(dates)].filter(Boolean).join(' · ');
}

/** Turns a screenplay's "MARY-ANNE'S FATHER" into "Mary-Anne's Father". */
export function formatScriptName(name: string): string {
  return name.toLowerCase().replace(/(^|[\s.-])\S/g, (wordStart) => wordStart.toUpperCase());
}

/** "Scene 4" or "Scenes 2, 5, 9". */
export function formatSceneNumbers(sceneNumbers: number[]): string {
  const maxCount = 5;
  const remainder = sceneNumbers.length > maxCount ? ` and ${sceneNumbers.length - maxCount} more` : '';
  return `${sceneNumbers.length === 1 ? 'Scene' : 'Scenes'} ${sceneNumbers.slice(0, maxCount).join(', ')}${remainder}`;
}
