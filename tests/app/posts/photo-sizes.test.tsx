import { screen } from '@testing-library/react-native';

import { PostCard } from '@/components/posts/post-card';
import { PostTile } from '@/components/posts/post-tile';

import { buildMedia } from '../support/builders';
import { renderComponent } from '../support/render';
import { buildPost } from './builders';

const photoPost = buildPost({ media: [buildMedia({ key: 'photo-1' })] });

function listImageUris(propName: 'source' | 'placeholder'): string[] {
  return screen.container
    .queryAll((element) => Array.isArray(element.props[propName]))
    .flatMap((element) => element.props[propName].map(({ uri }) => uri))
    .filter((uri) => uri?.startsWith('http'));
}

test('a card loads the card size of its photo', async () => {
  await renderComponent(<PostCard post={photoPost} />);
  await screen.findByLabelText('Photo 1 of 1');

  expect(listImageUris('source')).toEqual(['http://api.test/media/photo-1/card']);
});

test('a tile loads the thumbnail of its photo', async () => {
  await renderComponent(<PostTile post={photoPost} />);

  expect(listImageUris('source')).toEqual(['http://api.test/media/photo-1/thumbnail']);
});

test('the viewer shows the card size until the full image loads', async () => {
  const { user } = await renderComponent(<PostCard post={photoPost} />);

  await user.press(await screen.findByLabelText('Photo 1 of 1'));

  await screen.findByLabelText('Close');
  expect(listImageUris('source')).toContain('http://api.test/media/photo-1/display');
  expect(listImageUris('placeholder')).toEqual(['http://api.test/media/photo-1/card']);
});
