import type { SheetAction } from '@/components/ui/dialogs';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export function useReportActions(subject: {
  subjectType: 'post' | 'comment';
  subjectId: string;
}): SheetAction[] {
  const navigation = useAppNavigation();
  return [{ label: 'Report', icon: 'flag-outline', onPress: () => navigation.navigate('Report', subject) }];
}
