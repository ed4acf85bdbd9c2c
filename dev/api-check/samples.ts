import path from 'node:path';

import { listFeed } from '@/lib/api/generated/sdk.gen';
import type { Media } from '@/lib/api/generated/types.gen';

import type { ApiUser } from '../scripts/support/api-user';
import { runQuery } from '../scripts/support/database';

/** Values by field or parameter name, which replace the generated ones. */
export type SampleValues = Record<string, unknown>;

export interface Sample {
  /** The id of the operation that the sample is for, or else the start of its path template. */
  scope: string;
  /** A user who may send `values`. */
  email: string;
  values: SampleValues;
}

const LOS_ANGELES_CITY_ID = 5368361;

/** Valid values for the fields whose rules the OpenAPI document does not express. */
export function buildCommonValues(futureDate: string): SampleValues {
  const dateNames = ['startDate', 'endDate', 'deadline', 'shootStartDate', 'shootEndDate'];
  const amountNames = ['amountMinor', 'budgetMinor', 'dailyRateMinor', 'targetMinor'];
  const textNames = [
    'title',
    'name',
    'address',
    'advertiser',
    'headline',
    'actionLabel',
    'accountHolder',
    'accountNumber',
    'bankName',
  ];
  return {
    ...Object.fromEntries(dateNames.map((name) => [name, futureDate])),
    ...Object.fromEntries(amountNames.map((name) => [name, 1000])),
    ...Object.fromEntries(textNames.map((name) => [name, 'Low Tide'])),
    cityId: LOS_ANGELES_CITY_ID,
    latitude: 34.05,
    longitude: -118.24,
    ageMin: 20,
    ageMax: 30,
    crewCapacity: 10,
    days: 3,
    url: 'https://halide.example/',
    heading: 'INT. WAREHOUSE - NIGHT',
    cursor: null,
  };
}

export async function loadStoredSamples(databaseName: string, password: string): Promise<Sample[]> {
  return runQuery((sql) => sql.file<Sample[]>(path.join(__dirname, 'samples.sql'), [password]), databaseName);
}

/** Returns the samples that carry a signature, which only the server can make. */
export async function loadSignedSamples({ email, client }: ApiUser, { key, url }: Media): Promise<Sample[]> {
  const signature = Object.fromEntries(new URL(url!).searchParams);
  const { placements } = (await listFeed({ client })).data;
  return [
    { scope: '/media/', email, values: { key, ...signature } },
    ...placements.map((placement) =>
      'ad' in placement
        ? { scope: '/ads/', email, values: { adId: placement.ad.id, offerToken: placement.offerToken } }
        : { scope: '/promotions/{promotionId}/impressions', email, values: placement },
    ),
  ];
}
