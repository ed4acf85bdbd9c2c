import { screen, userEvent } from '@testing-library/react-native';

import { Calendar } from '@/components/ui/calendar';

import { renderControlled } from './render-part';

function renderRangeCalendar(props = {}) {
  return renderControlled({ startDate: '2027-06-09', endDate: null }, (value, onChange) => (
    <Calendar mode="range" value={value} onChange={onChange} unavailableDates={['2027-06-10']} {...props} />
  ));
}

test('disables only the unavailable date', async () => {
  await renderRangeCalendar();

  const labels = screen.getAllByRole('button', { disabled: true }).map((day) => day.props.accessibilityLabel);

  expect(labels).toEqual(['Thursday 10 June 2027, unavailable']);
});

test('restarts a range that would span an unavailable date', async () => {
  const onChange = await renderRangeCalendar();

  await userEvent.press(screen.getByLabelText('Friday 11 June 2027'));

  expect(onChange).toHaveBeenLastCalledWith({ startDate: '2027-06-11', endDate: null });
});

test('spans an unavailable date when that is allowed', async () => {
  const onChange = await renderRangeCalendar({ canSpanUnavailable: true });

  await userEvent.press(screen.getByLabelText('Friday 11 June 2027'));

  expect(onChange).toHaveBeenLastCalledWith({ startDate: '2027-06-09', endDate: '2027-06-11' });
});

test('ends a range in the next month', async () => {
  const onChange = await renderRangeCalendar({ unavailableDates: [] });

  await userEvent.press(screen.getByLabelText('Next month'));
  await userEvent.press(screen.getByLabelText('Thursday 1 July 2027'));

  expect(onChange).toHaveBeenLastCalledWith({ startDate: '2027-06-09', endDate: '2027-07-01' });
});
