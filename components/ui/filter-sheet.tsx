import { Button } from './button';
import { Sheet, type SheetProps } from './sheet';

type FilterSheetProps = Omit<SheetProps, 'footer'> & {
  onReset: () => void;
  onApply: () => void;
  applyLabel?: string;
  isApplyDisabled?: boolean;
};

/** The caller holds the draft filters, and closes the sheet in `onApply`. */
export function FilterSheet({
  title = 'Filters',
  onReset,
  onApply,
  applyLabel = 'Show results',
  isApplyDisabled,
  ...sheetProps
}: FilterSheetProps) {
  return (
    <Sheet
      {...sheetProps}
      title={title}
      hasFooterDivider
      footer={
        <>
          <Button label="Reset" variant="secondary" onPress={onReset} className="flex-1" />
          <Button label={applyLabel} onPress={onApply} isDisabled={isApplyDisabled} className="flex-[2]" />
        </>
      }
    />
  );
}
