import { expect, test, vi } from 'vitest';
import { createDateTimeInput } from '../../src/phone/dateTimeInput';

function renderInput(platform) {
  const library = { default: 'Picker', DateTimePickerAndroid: { open: vi.fn() } };
  const onChange = vi.fn();
  const rendered = createDateTimeInput(
    library,
    platform,
  )({
    mode: 'time',
    valueMs: 1000,
    zone: 'Pacific/Chatham',
    onChange,
    renderButton: (openDialog) => ({ openDialog }),
  });
  return { rendered, onChange, open: library.DateTimePickerAndroid.open };
}

const expectedOptions = { mode: 'time', value: new Date(1000), timeZoneName: 'Pacific/Chatham' };

test('Android opens its dialog from the button', () => {
  const { rendered, open } = renderInput('android');

  rendered.openDialog();

  expect(open).toHaveBeenCalledExactlyOnceWith(expect.objectContaining(expectedOptions));
});

test('iOS renders its own control, which reports milliseconds', () => {
  const { rendered, onChange } = renderInput('ios');

  rendered.props.onValueChange({}, new Date(5000));

  expect(rendered.props).toMatchObject(expectedOptions);
  expect(onChange).toHaveBeenCalledWith(5000);
});
