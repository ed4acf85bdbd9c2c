import { z } from 'zod';

import { cityIdSchema } from '@/components/form/city-field';
import type { AgeRange } from '@/components/ui/age-range-field';
import type { CastingCall, CastingCallRequest, City, PayUnit, ProductionType } from '@/lib/api/generated';
import { addDays, type DateRange, getTodayDate } from '@/lib/format/dates';
import { type Currency, formatMoneyInput } from '@/lib/format/money';
import { optionalAgeRangeSchema } from '@/lib/forms/age-range-rules';
import { labelsSchema } from '@/lib/forms/label-rules';
import { createMoneySchema } from '@/lib/forms/money-rules';
import { createTextSchema } from '@/lib/forms/text-rules';

export const CASTING_LIMITS = { title: 80, roleNeeded: 60, description: 4000, skillCount: 10 };
const DEFAULT_OPEN_DAY_COUNT = 14;

type CityChoice = Pick<City, 'id' | 'name'>;

export type CastingFormValues = {
  /** Set by the button that submits the form. */
  isDraft: boolean;
  title: string;
  roleNeeded: string;
  description: string;
  productionType: ProductionType;
  skills: string[];
  ageRange: AgeRange;
  cityId: CityChoice | null;
  deadline: string;
  shootDates: DateRange | null;
  payType: PayUnit | 'unpaid' | null;
  payAmount: string;
};

export type CastingPrefill = Partial<
  Pick<CastingFormValues, 'title' | 'roleNeeded' | 'description' | 'productionType' | 'shootDates'> & {
    city: CityChoice | null;
  }
>;

export function createInitialValues(
  homeCity: CityChoice | null,
  prefill: CastingPrefill = {},
): CastingFormValues {
  return {
    isDraft: false,
    title: prefill.title ?? '',
    roleNeeded: prefill.roleNeeded ?? '',
    description: prefill.description ?? '',
    productionType: prefill.productionType ?? 'short_film',
    skills: [],
    ageRange: { min: null, max: null },
    cityId: prefill.city ?? homeCity,
    deadline: addDays(getTodayDate(), DEFAULT_OPEN_DAY_COUNT),
    shootDates: prefill.shootDates ?? null,
    payType: null,
    payAmount: '',
  };
}

export function toFormValues(call: CastingCall, currency: Currency): CastingFormValues {
  const { title, roleNeeded, description, productionType, skills, deadline, pay } = call;
  const { shootStartDate: startDate, shootEndDate: endDate } = call;
  return {
    isDraft: false,
    title,
    roleNeeded,
    description,
    productionType,
    skills,
    deadline,
    ageRange: { min: call.ageMin, max: call.ageMax },
    cityId: { id: call.cityId, name: call.city },
    shootDates: startDate && endDate ? { startDate, endDate } : null,
    // A draft without pay may just be undecided, so it must not be published as unpaid unasked.
    payType: pay?.unit ?? (call.status === 'draft' ? null : 'unpaid'),
    payAmount: pay ? formatMoneyInput(pay.amountMinor, currency) : '',
  };
}

type PayValues = Pick<CastingFormValues, 'isDraft' | 'payType' | 'payAmount'>;

/** Returns the unit of the amount to send. A draft may leave the amount empty. */
function getPayUnit({ isDraft, payType, payAmount }: PayValues): PayUnit | null {
  return payType === 'unpaid' || (isDraft && payAmount.trim() === '') ? null : payType;
}

export function createCastingSchema(currency: Currency): z.ZodType<CastingCallRequest, CastingFormValues> {
  const amountSchema = createMoneySchema(currency);

  function validateDependentFields(
    values: PayValues & { roleNeeded: string },
    context: z.RefinementCtx,
  ): void {
    const addIssue = (field: keyof CastingFormValues, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    const amountIssue = getPayUnit(values) && amountSchema.safeParse(values.payAmount).error?.issues[0];
    if (amountIssue) addIssue('payAmount', amountIssue.message);
    if (values.isDraft) return;
    if (values.roleNeeded === '') addIssue('roleNeeded', 'Say who you need.');
    if (values.payType === null) addIssue('payType', 'Say whether the role is paid.');
  }

  return z
    .object({
      isDraft: z.boolean(),
      title: createTextSchema({ min: 3, max: CASTING_LIMITS.title, requiredMessage: 'Add a title.' }),
      roleNeeded: createTextSchema({ max: CASTING_LIMITS.roleNeeded }),
      description: createTextSchema({ max: CASTING_LIMITS.description }),
      productionType: z.custom<ProductionType>(),
      skills: labelsSchema,
      ageRange: optionalAgeRangeSchema,
      cityId: cityIdSchema,
      deadline: z.string(),
      shootDates: z.custom<DateRange | null>(),
      payType: z.custom<CastingFormValues['payType']>(),
      payAmount: z.string(),
    })
    .superRefine(validateDependentFields)
    .transform(({ ageRange, shootDates, payType, payAmount, ...fields }) => {
      const unit = getPayUnit({ isDraft: fields.isDraft, payType, payAmount });
      return {
        ...fields,
        ageMin: ageRange.min,
        ageMax: ageRange.max,
        shootStartDate: shootDates?.startDate,
        shootEndDate: shootDates?.endDate,
        pay: unit && { unit, amountMinor: amountSchema.parse(payAmount) },
      };
    });
}
