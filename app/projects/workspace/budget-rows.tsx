import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Card, GradientCard } from '@/components/ui/card';
import { MoneyField } from '@/components/ui/money-field';
import { ProgressBar } from '@/components/ui/progress';
import { SummaryRow } from '@/components/ui/summary-row';
import { Text } from '@/components/ui/text';
import { useCurrency } from '@/hooks/use-config';
import { useMoneyFormat } from '@/hooks/use-money-format';
import { type OrderKind, type ProjectBudget, setBudgetTarget } from '@/lib/api/generated';
import { formatMoneyInput } from '@/lib/format/money';
import { createOptionalMoneySchema } from '@/lib/forms/money-rules';
import { invalidateOperations } from '@/lib/query/cache-updates';

import type { OwnProject } from '../project-queries';
import { isActiveOrder } from '../scenes/scene-groups';
import { TextPromptSheet } from '../text-prompt-sheet';
import { createSingleRow, type WorkspaceRow } from './workspace-row';

const CATEGORIES: { kind: OrderKind; label: string }[] = [
  { kind: 'booking', label: 'Locations' },
  { kind: 'rental', label: 'Rentals' },
  { kind: 'service', label: 'Services' },
  { kind: 'sale', label: 'Purchases' },
];

function calculateTotal({ requestedMinor, toPayMinor, paidMinor }: ProjectBudget): number {
  return requestedMinor + toPayMinor + paidMinor;
}

function TargetProgress({ totalMinor, targetMinor }: { totalMinor: number; targetMinor: number }) {
  const formatAmount = useMoneyFormat();
  const isOverTarget = totalMinor > targetMinor;
  const difference = formatAmount(Math.abs(targetMinor - totalMinor));
  return (
    <>
      <ProgressBar
        progress={Math.min(totalMinor / targetMinor, 1)}
        tone={isOverTarget ? 'danger' : 'gold'}
        accessibilityLabel="Share of the target"
      />
      <Text variant="secondary" tone={isOverTarget ? 'danger' : 'default'}>
        {`${difference} ${isOverTarget ? 'over' : 'left of'} your ${formatAmount(targetMinor)} target`}
      </Text>
    </>
  );
}

function TargetCard({ project }: { project: OwnProject }) {
  const currency = useCurrency();
  const formatAmount = useMoneyFormat();
  const [isEditing, setIsEditing] = useState(false);
  const { targetMinor } = project.workspace.budget;
  const totalMinor = calculateTotal(project.workspace.budget);

  async function saveTarget(amountMinor: number | undefined): Promise<void> {
    await setBudgetTarget({ path: { projectId: project.id }, body: { targetMinor: amountMinor ?? null } });
    await invalidateOperations('getProject');
  }

  return (
    <>
      <GradientCard className="gap-2">
        <Text variant="secondary" tone="muted">
          Planned so far, fees included
        </Text>
        <Text variant="display" isTabular numberOfLines={1} adjustsFontSizeToFit>
          {formatAmount(totalMinor)}
        </Text>
        {targetMinor !== null && <TargetProgress totalMinor={totalMinor} targetMinor={targetMinor} />}
        <Button
          label={targetMinor === null ? 'Set a target' : 'Change target'}
          variant="onPhoto"
          size="medium"
          onPress={() => setIsEditing(true)}
          className="mt-1"
        />
      </GradientCard>
      <TextPromptSheet
        title="Budget target"
        isOpen={isEditing}
        onClose={() => setIsEditing(false)}
        schema={createOptionalMoneySchema(currency)}
        initialText={targetMinor === null ? '' : formatMoneyInput(targetMinor, currency)}
        submitLabel="Save target"
        onSubmit={saveTarget}
      >
        {(field) => (
          <MoneyField label="Target" hint="Leave it empty for no target." currency={currency} {...field} />
        )}
      </TextPromptSheet>
    </>
  );
}

function StatusTotals({ budget }: { budget: ProjectBudget }) {
  const formatAmount = useMoneyFormat();
  return (
    <Card>
      <SummaryRow label="Requested" value={formatAmount(budget.requestedMinor)} />
      <SummaryRow label="To pay" value={formatAmount(budget.toPayMinor)} />
      <SummaryRow label="Paid" value={formatAmount(budget.paidMinor)} />
      <SummaryRow label="Total" value={formatAmount(calculateTotal(budget))} isTotal />
    </Card>
  );
}

function CategoryTotals({ project }: { project: OwnProject }) {
  const formatAmount = useMoneyFormat();
  const orders = project.workspace.orders.map((link) => link.order).filter(isActiveOrder);
  return (
    <Card>
      {CATEGORIES.map(({ kind, label }) => {
        const totalMinor = orders.reduce(
          (sum, order) => sum + (order.kind === kind ? order.totalMinor : 0),
          0,
        );
        return <SummaryRow key={kind} label={label} value={formatAmount(totalMinor)} />;
      })}
    </Card>
  );
}

export function listBudgetRows(project: OwnProject): WorkspaceRow[] {
  return [
    createSingleRow('target', <TargetCard project={project} />),
    createSingleRow('status-totals', <StatusTotals budget={project.workspace.budget} />),
    createSingleRow('category-totals', <CategoryTotals project={project} />),
  ];
}
