import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { CodeField } from '@/components/ui/code-field';
import { SelectField } from '@/components/ui/select-field';
import { Stepper } from '@/components/ui/stepper';
import { TagField } from '@/components/ui/tag-field';
import { TextField } from '@/components/ui/text-field';

import { renderControlled, renderPart } from './render-part';

function renderTagField(tags) {
  return renderControlled(tags, (value, onChange) => (
    <TagField label="Skills" value={value} onChange={onChange} suggestions={['Stage combat']} />
  ));
}

test('counts code points in a text field', async () => {
  await renderPart(<TextField label="Note" value="🎬🎬" maxCharacters={500} onChangeText={jest.fn()} />);

  expect(screen.getByText('2/500')).toBeOnTheScreen();
});

test('extracts the digits of a pasted code', async () => {
  const onChange = await renderControlled('', (value, setValue) => (
    <CodeField label="Code" value={value} onChangeText={setValue} />
  ));

  await fireEvent.changeText(screen.getByLabelText('Code'), ' 123 456\n');

  expect(onChange).toHaveBeenLastCalledWith('123456');
});

test('includes a tag that is still being typed in the value', async () => {
  const onChange = await renderTagField(['Dance']);

  await userEvent.type(screen.getByLabelText('Skills'), 'Dancehall', { skipBlur: true });

  expect(onChange).toHaveBeenLastCalledWith(['Dance', 'Dancehall']);
});

test('splits pasted tags and drops duplicates', async () => {
  const onChange = await renderTagField(['Dance']);

  await fireEvent.changeText(screen.getByLabelText('Skills'), 'dance, #Hindi,');

  expect(onChange).toHaveBeenLastCalledWith(['Dance', 'Hindi']);
});

test('replaces typed text with the chosen suggestion', async () => {
  const onChange = await renderTagField([]);
  await fireEvent.changeText(screen.getByLabelText('Skills'), 'sta');

  await userEvent.press(screen.getByRole('button', { name: 'Add Stage combat' }));

  expect(onChange).toHaveBeenLastCalledWith(['Stage combat']);
});

test('selects an option from the sheet', async () => {
  const options = [{ value: 'sound', label: 'Sound' }];
  const onChange = await renderControlled(null, (value, setValue) => (
    <SelectField label="Category" options={options} value={value} onChange={setValue} />
  ));

  await userEvent.press(screen.getByRole('button', { name: 'Category, Choose' }));
  await userEvent.press(screen.getByRole('radio', { name: 'Sound' }));

  expect(onChange).toHaveBeenLastCalledWith('sound');
});

test('disables a stepper at its maximum', async () => {
  await renderPart(<Stepper label="Days" value={30} min={1} max={30} onChange={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Increase Days' })).toBeDisabled();
});
