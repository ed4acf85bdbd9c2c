import type { useAppNavigation } from '@/hooks/use-app-navigation';
import type { Notification } from '@/lib/api/generated';

/** Does nothing for a subject that has no screen, such as a removed comment. */
export function openSubject(
  navigation: ReturnType<typeof useAppNavigation>,
  notification: Notification,
): void {
  const { subjectType, subjectId } = notification;
  switch (subjectType) {
    case 'user':
      return navigation.push('Profile', { userId: subjectId });
    case 'post':
      return navigation.push('PostDetail', { postId: subjectId });
    case 'group':
      return navigation.push('GroupDetail', { groupId: subjectId });
    case 'listing':
      return navigation.push('ListingDetail', { listingId: subjectId });
    case 'location':
      return navigation.push('LocationDetail', { locationId: subjectId });
    case 'casting_call':
      return navigation.push('CastingCallDetail', { castingCallId: subjectId });
    case 'application':
      return navigation.push('ApplicationStatus', { applicationId: subjectId });
    case 'order':
      return navigation.push('OrderDetail', { orderId: subjectId });
    case 'dispute':
    case 'review':
      return navigation.push('Orders');
    case 'top_up':
    case 'withdrawal':
      return navigation.push('BankTransfer', { transferId: subjectId });
    case 'verification_request':
      return navigation.push('Verification');
    case 'promotion':
      return navigation.push('PromotionDetail', { promotionId: subjectId });
    case 'project':
      return navigation.push('ProjectDetail', { projectId: subjectId });
    case 'credit':
      return navigation.push('OwnCredits');
  }
}
