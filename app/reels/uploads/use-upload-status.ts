import { KIND_RULES } from '../draft';
import { type Upload, useAttemptStore } from './upload-store';

export type UploadStatus = { title: string; message: string } & (
  { stage: 'sending'; progress: number } | { stage: 'processing' } | { stage: 'stopped'; hasFailed: boolean }
);

export function useUploadStatus({ id, destination, isUnconfirmed, errorMessage }: Upload): UploadStatus {
  const attempt = useAttemptStore((attempts) => attempts[id]);
  const { noun } = KIND_RULES[destination.kind];

  if (!attempt) {
    return {
      stage: 'stopped',
      hasFailed: errorMessage !== null,
      title: isUnconfirmed ? `Your ${noun} may not be published` : `Your ${noun} wasn't published`,
      message: errorMessage ?? 'The upload stopped. Your draft is saved.',
    };
  }
  if (attempt.progress === null) {
    return {
      stage: 'processing',
      title: `Finishing your ${noun}`,
      message: "It's published as soon as it's ready.",
    };
  }
  const { progress } = attempt;
  return {
    stage: 'sending',
    progress,
    title: `Uploading your ${noun}`,
    message: `${Math.round(progress * 100)}%`,
  };
}
