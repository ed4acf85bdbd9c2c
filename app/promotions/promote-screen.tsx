import { useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';

import type { ScreenProps } from '@/app/navigation/routes';
import { AudienceFields } from '@/components/form/audience-fields';
import { FormField } from '@/components/form/form-field';
import { SubmitBar } from '@/components/form/submit-bar';
import { usePostQuery } from '@/components/posts/use-post-query';
import { QueryScreen } from '@/components/query-screen';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { MoneyField } from '@/components/ui/money-field';
import { FormBody, Screen } from '@/components/ui/screen';
import { useGoBack } from '@/components/ui/screen-header';
import { Stepper } from '@/components/ui/stepper';
import { showToast } from '@/components/ui/toast';
import { WalletPaymentCard } from '@/components/wallet/wallet-payment-card';
import { useAppForm } from '@/hooks/use-app-form';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrency } from '@/hooks/use-config';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { usePrefetchWallet, useWalletPayment } from '@/hooks/use-wallet';
import { hasErrorCode } from '@/lib/api/api-error';
import { getErrorMessage } from '@/lib/api/error-messages';
import { createPromotion, type Post } from '@/lib/api/generated';
import { estimatePromotionOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { pluralize } from '@/lib/format/counts';
import { formatMoney } from '@/lib/format/money';

import { updateCachedPromotion } from './promotion-cache';
import { PostSummary } from './promotion-parts';
import {
  createPromotionDefaults,
  createPromotionSchema,
  DEFAULT_TERMS,
  MAX_PROMOTION_DAYS,
} from './promotion-terms';
import { ReachEstimate } from './reach-estimate';

const TITLE = 'Promote';

type PromoteFormProps = { postId: string; post: Post | undefined; impressionPriceMinor: number };

function PromoteForm({ postId, post, impressionPriceMinor }: PromoteFormProps) {
  const navigation = useAppNavigation();
  const currency = useCurrency();
  const payFromWallet = useWalletPayment({ subjectType: 'post', subjectId: postId });
  const schema = createPromotionSchema(currency, impressionPriceMinor);
  const form = useAppForm({
    schema,
    defaultValues: createPromotionDefaults(currency),
    // The terms have to outlast a bank transfer.
    draftKey: `promotion:${postId}`,
    async onSubmit(body) {
      const { data } = await payFromWallet(body, (headers) =>
        createPromotion({ path: { postId }, body, headers }),
      );
      updateCachedPromotion(data);
      showToast('Your promotion is running.');
      navigation.replace('PromotionDetail', { promotionId: data.id });
    },
  });
  const { control } = form;
  const values = useWatch({ control });
  const terms = schema.safeParse(values).data;
  const debouncedTerms = schema.safeParse(useDebouncedValue(values)).data;
  const label = terms ? `Pay ${formatMoney(terms.budgetMinor, currency)}` : 'Pay';

  return (
    <Screen title={TITLE} footer={<SubmitBar form={form} label={label} />}>
      <FormBody>
        {post && (
          <Card>
            <PostSummary post={post} />
          </Card>
        )}
        <FormField control={control} name="budgetMinor">
          {({ value, onChange, error }) => (
            <MoneyField
              label="Total budget"
              currency={currency}
              value={value}
              onChangeText={onChange}
              error={error}
            />
          )}
        </FormField>
        <FormField control={control} name="days">
          {(field) => (
            <Stepper
              label="Duration"
              min={1}
              max={MAX_PROMOTION_DAYS}
              formatValue={(days) => pluralize(days, 'day')}
              {...field}
            />
          )}
        </FormField>
        <FormField control={control} name="audience">
          {(field) => <AudienceFields {...field} />}
        </FormField>
        {debouncedTerms && <ReachEstimate postId={postId} terms={debouncedTerms} />}
        {terms && <WalletPaymentCard totalMinor={terms.budgetMinor} />}
      </FormBody>
    </Screen>
  );
}

function AlreadyPromotedScreen({ promotionId }: { promotionId: string }) {
  const navigation = useAppNavigation();
  return (
    <Screen title={TITLE}>
      <EmptyState
        icon="trending-up"
        title="You're already promoting this"
        message="You can promote it again when that promotion ends."
        action={{
          label: 'See results',
          onPress: () => navigation.replace('PromotionDetail', { promotionId }),
        }}
      />
    </Screen>
  );
}

export function PromoteScreen({ route }: ScreenProps<'Promote'>) {
  usePrefetchWallet();
  const { postId } = route.params;
  const goBack = useGoBack();
  const post = usePostQuery(postId).data;
  // A cached estimate could name a promotion that has ended since.
  const estimateQuery = useQuery({
    ...estimatePromotionOptions({ path: { postId }, query: DEFAULT_TERMS }),
    gcTime: 0,
  });

  if (hasErrorCode(estimateQuery.error, 'post_not_promotable')) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="lock-closed-outline"
          title="This can't be promoted"
          message={getErrorMessage(estimateQuery.error)}
          action={{ label: 'Go back', onPress: goBack }}
        />
      </Screen>
    );
  }
  return (
    <QueryScreen title={TITLE} query={estimateQuery} notFoundTitle="You can only promote your own posts">
      {({ activePromotionId, impressionPriceMinor }) =>
        activePromotionId ? (
          <AlreadyPromotedScreen promotionId={activePromotionId} />
        ) : (
          <PromoteForm key={postId} postId={postId} post={post} impressionPriceMinor={impressionPriceMinor} />
        )
      }
    </QueryScreen>
  );
}
