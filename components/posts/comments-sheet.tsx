import { useIsFocused } from '@react-navigation/native';

import { Sheet } from '@/components/ui/sheet';

import { CommentInput } from './comment-input';
import { CommentList } from './comment-list';

type CommentsSheetProps = { postId: string; isOpen: boolean; onClose: () => void };

/** A post's comments over a full-screen viewer. It hides while a link in it shows another screen. */
export function CommentsSheet({ postId, isOpen, onClose }: CommentsSheetProps) {
  const isFocused = useIsFocused();
  return (
    <Sheet
      title="Comments"
      isOpen={isOpen && isFocused}
      onClose={onClose}
      isFullHeight
      isScrollable={false}
      className="basis-0"
      footer={<CommentInput key={postId} postId={postId} />}
    >
      <CommentList postId={postId} />
    </Sheet>
  );
}
