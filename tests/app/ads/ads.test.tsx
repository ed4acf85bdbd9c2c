import { act, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Linking } from 'react-native';

import { AdCard } from '@/app/ads/ad-card';
import { AdQueue } from '@/app/ads/ad-queue';
import { useImpressionReporter } from '@/app/feed/use-impression-reporter';
import { navigationRef } from '@/app/navigation/navigation-ref';

import { buildFeedPage, buildPost } from '../posts/builders';
import { buildAccount, buildMedia, buildPage } from '../support/builders';
import { chooseDialogAction } from '../support/dialogs';
import { FakeApi } from '../support/fake-api';
import { getCurrentRoute, renderComponent, renderScreen } from '../support/render';

const ad = {
  id: 'ad-1',
  advertiser: 'Halide',
  headline: 'Fresh film stock',
  description: '',
  actionLabel: 'Shop',
  url: 'https://halide.example/stock',
  image: buildMedia(),
  roles: ['Crew'],
  city: 'London',
};
const campaign = {
  ...ad,
  status: 'running',
  cityId: 2643743,
  startDate: '2027-01-04',
  endDate: null,
  impressionCount: 12,
  tapCount: 1,
};

function renderEditor() {
  const api = new FakeApi().on('GET /admin/ads/{adId}', campaign).on('PUT /admin/ads/{adId}', campaign);
  return renderScreen('EditAd', {
    api,
    params: { adId: 'ad-1' },
    account: buildAccount({ isModerator: true }),
  });
}

test('the feed shows each placement after its post', async () => {
  const promotedPost = buildPost({ id: 'post-3', caption: 'Card: promoted' });
  const page = buildFeedPage(
    [
      buildPost({ id: 'post-1', caption: 'Card: first' }),
      buildPost({ id: 'post-2', caption: 'Card: second' }),
    ],
    [
      { type: 'ad', afterPostId: 'post-2', ad, offerToken: 'ad-token' },
      {
        type: 'promotion',
        afterPostId: 'post-1',
        promotionId: 'promotion-1',
        post: promotedPost,
        offerToken: 'token',
      },
    ],
  );

  await renderScreen('Feed', { api: new FakeApi().on('GET /feed', page) });

  const labels = await screen.findAllByText(/^(Card: (first|second)|Promoted|Ad)$/);
  expect(labels).toHaveLength(4);
  ['Card: first', 'Promoted', 'Card: second', 'Ad'].forEach((text, index) =>
    expect(labels[index]).toHaveTextContent(text),
  );
});

test('an ad under another screen is reported only once the feed is shown', async () => {
  const api = new FakeApi().on('POST /ads/{adId}/impressions', null);
  let reportImpressions;
  function Feed() {
    const handler = useImpressionReporter();
    useEffect(() => {
      reportImpressions = handler;
    });
    return null;
  }
  await renderComponent(<Feed />, { api });
  await act(() => navigationRef.navigate('Terms'));

  await act(() => reportImpressions({ viewableItems: [{ item: { type: 'ad', ad, offerToken: 'token' } }] }));
  expect(api.getRequests('POST /ads/{adId}/impressions')).toHaveLength(0);

  await act(() => navigationRef.goBack());
  await waitFor(() => expect(api.getRequests('POST /ads/{adId}/impressions')).toHaveLength(1));
});

test("an ad's button opens its link and counts the tap", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const api = new FakeApi().on('POST /ads/{adId}/taps', null);
  const { user } = await renderComponent(<AdCard ad={ad} offerToken="token" />, { api });

  await user.press(await screen.findByRole('button', { name: 'Shop' }));

  expect(openUrl).toHaveBeenCalledWith('https://halide.example/stock');
  await waitFor(() =>
    expect(api.getLastRequest('POST /ads/{adId}/taps').body).toEqual({ offerToken: 'token' }),
  );
});

test('an ad says why it is shown and can be reported', async () => {
  const { user } = await renderComponent(<AdCard ad={ad} offerToken="token" />);

  await user.press(await screen.findByLabelText('About this ad'));
  expect(
    await screen.findByText(/chosen by the role and the city \(London\) on your profile/),
  ).toBeOnTheScreen();
  await chooseDialogAction(user, 'Report');

  await waitFor(() => expect(getCurrentRoute().params).toEqual({ subjectType: 'ad', subjectId: 'ad-1' }));
});

test('a moderator pauses an ad', async () => {
  const api = new FakeApi()
    .on('GET /admin/ads', buildPage([campaign]))
    .on('PUT /admin/ads/{adId}/pause', { ...campaign, status: 'paused' });
  const { user } = await renderComponent(<AdQueue />, { api });

  await user.press(await screen.findByRole('button', { name: 'Pause' }));

  expect(await screen.findByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  expect(api.getLastRequest('PUT /admin/ads/{adId}/pause').body).toEqual({ isPaused: true });
});

test('an edit keeps the image and the audience', async () => {
  const { api, user } = await renderEditor();

  await user.type(await screen.findByLabelText('Headline'), ' today');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() =>
    expect(api.getLastRequest('PUT /admin/ads/{adId}').body).toMatchObject({
      headline: 'Fresh film stock today',
      imageKey: ad.image.key,
      roles: ['Crew'],
      cityId: 2643743,
    }),
  );
});

test('the editor refuses a link that is not https', async () => {
  const { user } = await renderEditor();

  await user.paste(await screen.findByLabelText('Link'), 'http://halide.example');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Enter a link that starts with https://')).toBeOnTheScreen();
});
