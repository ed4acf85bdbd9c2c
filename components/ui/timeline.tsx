import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';

const STEP_STATES = {
  done: { className: 'bg-success', icon: 'checkmark', spokenState: 'done' },
  current: { className: 'border-[7px] border-accent bg-surface', icon: null, spokenState: 'current step' },
  upcoming: { className: 'border-2 border-border bg-surface', icon: null, spokenState: 'not yet' },
  failed: { className: 'bg-danger', icon: 'close', spokenState: 'ended here' },
} as const;

export type TimelineStep = { title: string; detail?: string; state: keyof typeof STEP_STATES };

export function Timeline({ steps }: { steps: readonly TimelineStep[] }) {
  return (
    <View role="list">
      {steps.map(({ title, detail, state }, index) => {
        const { className, icon, spokenState } = STEP_STATES[state];
        const isLast = index === steps.length - 1;
        return (
          <View
            key={`${index}:${title}`}
            accessible
            role="listitem"
            aria-label={[title, spokenState, detail].filter(Boolean).join(', ')}
            className="flex-row gap-3"
          >
            <View className="items-center">
              <View className={clsx('h-6 w-6 items-center justify-center rounded-full', className)}>
                {icon && <Icon name={icon} size={15} tone="onPrimary" />}
              </View>
              {!isLast && <View className="w-0.5 flex-1 bg-border" />}
            </View>
            <View className={clsx('flex-1', !isLast && 'min-h-11 pb-3')}>
              <Text weight="semibold" tone={state === 'upcoming' ? 'muted' : 'default'}>
                {title}
              </Text>
              {detail ? (
                <Text variant="secondary" tone="muted">
                  {detail}
                </Text>
              ) : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}
