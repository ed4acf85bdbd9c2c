import { waitFor } from '@testing-library/react-native';

import { buildAccount, CURRENT_USER_ID } from '../support/builders';
import { FakeApi, noResponse } from '../support/fake-api';
import { renderScreen } from '../support/render';

// Each of these screens shows the data of several requests. None may wait for the response to another.
test.each([
  ['Feed', undefined, ['/feed', '/story-authors']],
  ['PostDetail', { postId: 'p1' }, ['/posts/p1', '/posts/p1/comments']],
  ['Profile', { userId: 'u1' }, ['/users/u1', '/users/u1/posts']],
  ['GroupDetail', { groupId: 'g1' }, ['/groups/g1', '/groups/g1/posts']],
  ['Thread', { userId: 'u1' }, ['/threads/u1', '/threads/u1/messages']],
  ['ListingDetail', { listingId: 'l1' }, ['/listings/l1', '/catalog-items/l1/reviews']],
  ['LocationDetail', { locationId: 'l1' }, ['/locations/l1', '/catalog-items/l1/reviews']],
  ['Checkout', { targetId: 'l1' }, ['/checkout', '/wallet']],
  ['OrderPayment', { orderId: 'o1' }, ['/orders/o1', '/wallet']],
  ['Promote', { postId: 'p1' }, ['/posts/p1', '/posts/p1/promotion-estimate', '/wallet']],
  ['Apply', { castingCallId: 'c1' }, ['/casting-calls/c1', `/users/${CURRENT_USER_ID}`]],
  ['Applicants', { castingCallId: 'c1' }, ['/casting-calls/c1', '/casting-calls/c1/applicants']],
  ['ProjectDetail', { projectId: 'p1' }, ['/projects/p1', '/projects/p1/posts']],
  ['UserHistory', { userId: 'u1' }, ['/admin/users/u1', '/admin/audit-log']],
])('%s sends its requests before any response', async (name, params, expectedPaths) => {
  const api = new FakeApi().on('GET .*', noResponse);

  await renderScreen(name, { api, params, account: buildAccount({ isModerator: true }) });

  await waitFor(() =>
    expect(api.requests.map(({ path }) => path)).toEqual(expect.arrayContaining(expectedPaths)),
  );
});
