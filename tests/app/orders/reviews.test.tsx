import { screen } from '@testing-library/react-native';

import { ItemReviews } from '@/components/reviews/item-reviews';
import { UserReviews } from '@/components/reviews/user-reviews';

import { buildPage } from '../support/builders';
import { FakeApi } from '../support/fake-api';
import { renderComponent, renderScreen } from '../support/render';
import { buildOrder, buildReview } from './builders';

function renderReviewForm(actions) {
  const api = new FakeApi().on('GET /orders/{orderId}', buildOrder({ status: 'completed', actions }));
  return renderScreen('ReviewForm', { api, params: { orderId: 'order-1' } });
}

function buildReviewPage(reviews) {
  return { ...buildPage(reviews), ratingAvg: 4.5, ratingCount: reviews.length };
}

test('a review needs stars', async () => {
  const { user } = await renderReviewForm(['review']);

  await user.press(await screen.findByRole('button', { name: 'Post review' }));

  expect(await screen.findByText('Choose from 1 to 5 stars.')).toBeOnTheScreen();
});

test('a reviewed order has no review form', async () => {
  await renderReviewForm([]);

  expect(await screen.findByText('You can review a completed order once')).toBeOnTheScreen();
});

test("an item's preview shows three reviews and leads to all of them", async () => {
  const reviews = [1, 2, 3, 4].map((number) =>
    buildReview({ id: `review-${number}`, text: `Review ${number}` }),
  );
  const api = new FakeApi().on('GET /catalog-items/{itemId}/reviews', buildReviewPage(reviews));
  const { user } = await renderComponent(<ItemReviews item={{ id: 'listing-1', ratingCount: 4 }} />, { api });
  expect(await screen.findAllByText(/^Review \d/)).toHaveLength(3);

  await user.press(screen.getByRole('button', { name: 'Show 4 reviews' }));

  expect(await screen.findByText('Review 4')).toBeOnTheScreen();
});

test('the review of a hidden author keeps its stars', async () => {
  const page = buildReviewPage([buildReview({ author: null, text: '', stars: 4 })]);
  await renderComponent(<UserReviews userId="user-tobi" />, {
    api: new FakeApi().on('GET /users/{userId}/reviews', page),
  });

  expect(await screen.findByText('Setfolk member')).toBeOnTheScreen();
  expect(screen.getByLabelText('4 out of 5 stars')).toBeOnTheScreen();
});
