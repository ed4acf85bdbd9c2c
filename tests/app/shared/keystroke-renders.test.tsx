import { act, fireEvent, screen } from '@testing-library/react-native';

import { createChatBackend, LENA } from '../chat/support';
import { buildComment, buildPost } from '../posts/builders';
import { buildPage } from '../support/builders';
import { FakeApi, noResponse } from '../support/fake-api';
import { renderScreen } from '../support/render';

const mockOnRender = jest.fn();

/** A Profiler commits whenever its parent or anything inside it renders. */
function mockProfiledComponent(moduleName: string, exportName: string) {
  const { Profiler } = jest.requireActual('react');
  const actualModule = jest.requireActual(moduleName);
  const Component = actualModule[exportName];
  const ProfiledComponent = (props) => (
    <Profiler id={exportName} onRender={mockOnRender}>
      <Component {...props} />
    </Profiler>
  );
  return { ...actualModule, [exportName]: ProfiledComponent };
}

jest.mock('@/components/paginated-list', () =>
  mockProfiledComponent('@/components/paginated-list', 'PaginatedList'),
);
jest.mock('@/app/chat/message-list', () => mockProfiledComponent('@/app/chat/message-list', 'MessageList'));
jest.mock('@/app/search/search-suggestions', () =>
  mockProfiledComponent('@/app/search/search-suggestions', 'SearchSuggestions'),
);

/** Runs pending work first, and then keeps the clock still so that no debounce timer fires. */
async function countRendersWhileTyping(input) {
  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(mockOnRender).toHaveBeenCalled();
  mockOnRender.mockClear();
  for (const text of ['l', 'le', 'len']) await fireEvent.changeText(input, text);
  expect(input).toHaveDisplayValue('len');
  return mockOnRender.mock.calls.length;
}

beforeEach(() => {
  jest.useFakeTimers();
  mockOnRender.mockClear();
});

afterEach(async () => {
  await act(() => jest.runOnlyPendingTimersAsync());
  jest.useRealTimers();
});

test('a keystroke in the comment input renders neither the post nor its comments', async () => {
  const api = new FakeApi()
    .on('GET /posts/{postId}', buildPost())
    .on('GET /posts/{postId}/comments', buildPage([buildComment()]));
  await renderScreen('PostDetail', { api, params: { postId: 'post-1' } });

  expect(await countRendersWhileTyping(await screen.findByLabelText('Add a comment'))).toBe(0);
});

test('a keystroke in the message composer renders no message list', async () => {
  await renderScreen('Thread', { ...createChatBackend(), params: { userId: LENA.id } });

  expect(await countRendersWhileTyping(await screen.findByLabelText('Message'))).toBe(0);
});

test.each([
  ['Search', undefined],
  ['Market', undefined],
  ['LocationSearch', {}],
  ['Groups', undefined],
  ['Threads', undefined],
  ['NewMessage', undefined],
  ['TalentSearch', undefined],
  ['ProjectGear', { linkedProjectId: 'project-1' }],
])('a keystroke in the search box of %s renders no list', async (name, params) => {
  await renderScreen(name, { api: new FakeApi().on('GET .*', noResponse), params });

  expect(await countRendersWhileTyping(await screen.findByRole('searchbox'))).toBe(0);
});
