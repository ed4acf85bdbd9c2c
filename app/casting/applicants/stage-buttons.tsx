import { Button, type ButtonVariant } from '@/components/ui/button';
import type { ApplicantStage } from '@/lib/api/generated';

const STAGE_ACTIONS: { stage: ApplicantStage; label: string; variant: ButtonVariant }[] = [
  { stage: 'rejected', label: 'Reject', variant: 'secondary' },
  { stage: 'shortlisted', label: 'Shortlist', variant: 'primary' },
  { stage: 'hired', label: 'Hire', variant: 'accent' },
];

type StageButtonsProps = {
  /** The stages of the applicants to move. The button of a stage that all of them have moves them back to New. */
  currentStages: ApplicantStage[];
  onMove: (stage: ApplicantStage) => void;
};

/** Reject, Shortlist and Hire, for an ActionBar. */
export function StageButtons({ currentStages, onMove }: StageButtonsProps) {
  const isEmpty = currentStages.length === 0;
  return STAGE_ACTIONS.map(({ stage, label, variant }) => {
    const isCurrent = !isEmpty && currentStages.every((currentStage) => currentStage === stage);
    return (
      <Button
        key={stage}
        label={isCurrent ? 'Reset' : label}
        accessibilityLabel={isCurrent ? 'Reset to New' : label}
        icon={isCurrent ? 'arrow-undo' : undefined}
        variant={isCurrent ? 'secondary' : variant}
        isDisabled={isEmpty}
        onPress={() => onMove(isCurrent ? 'new' : stage)}
        className="grow"
      />
    );
  });
}
