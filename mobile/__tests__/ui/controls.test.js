import NativeSlider from '@react-native-community/slider';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { Slider, Stepper } from '../../src/components/ui';
import { pressButton, renderWithDevice } from '../support';

jest.useFakeTimers();

const advanceTime = (ms) => act(() => jest.advanceTimersByTime(ms));

describe('Slider', () => {
  const onChange = jest.fn();
  const getSlider = () => screen.getByLabelText('Volume');
  const dragThrough = (values) =>
    values.forEach((value) => fireEvent(screen.UNSAFE_getByType(NativeSlider), 'valueChange', value));

  beforeEach(async () => {
    onChange.mockClear();
    await renderWithDevice(<Slider label="Volume" value={50} onChange={onChange} />);
  });

  test('sends only the first and last value of a quick drag', () => {
    dragThrough([51, 55, 60, 70]);
    advanceTime(100);

    expect(onChange.mock.calls).toEqual([[51], [70]]);
  });

  test('ignores the echo of an earlier value during a drag', async () => {
    dragThrough([51, 70]);
    await screen.rerenderAsync(<Slider label="Volume" value={51} onChange={onChange} />);

    expect(getSlider()).toHaveAccessibilityValue({ now: 70 });
  });

  test('returns to the stored value when the change is not accepted', () => {
    dragThrough([70]);
    advanceTime(1100);

    expect(getSlider()).toHaveAccessibilityValue({ now: 50 });
  });

  test('draws 0 in the middle of a signed range', async () => {
    await screen.rerenderAsync(<Slider label="Volume" value={0} min={-10} max={10} onChange={onChange} />);

    expect(screen.UNSAFE_getByType(NativeSlider).props).toMatchObject({ minimumValue: 0, value: 10, maximumValue: 20 });
  });

  test('sends a pending value when it is unmounted', async () => {
    dragThrough([51, 70]);
    await screen.unmountAsync();

    expect(onChange).toHaveBeenLastCalledWith(70);
  });

  test.each([
    ['ArrowRight', 51],
    ['PageDown', 40],
    ['Home', 0],
    ['End', 100],
  ])('the %s key moves it to %i', (key, expectedValue) => {
    fireEvent(getSlider(), 'keyDown', { key, preventDefault: jest.fn() });

    expect(onChange).toHaveBeenCalledWith(expectedValue);
  });

  test("a screen reader's swipe moves it by a twentieth", () => {
    fireEvent(getSlider(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(onChange).toHaveBeenCalledWith(45);
  });
});

describe('Stepper', () => {
  async function renderStepper(value) {
    const onChange = jest.fn();
    await renderWithDevice(
      <Stepper
        label="Offset"
        value={value}
        min={-200}
        max={200}
        unit="ms"
        decrementLabel="Later"
        incrementLabel="Earlier"
        onChange={onChange}
      />,
    );
    return onChange;
  }

  function submitText(text) {
    fireEvent.changeText(screen.getByLabelText('Offset'), text);
    fireEvent(screen.getByLabelText('Offset'), 'submitEditing');
  }

  test('repeats while a button is held, and stops on release', async () => {
    const onChange = await renderStepper(0);
    const button = screen.getByRole('button', { name: 'Earlier' });

    fireEvent(button, 'longPress');
    for (let stepIndex = 0; stepIndex < 5; stepIndex += 1) advanceTime(60);
    fireEvent(button, 'pressOut');
    advanceTime(500);

    expect(onChange).toHaveBeenLastCalledWith(5);
  });

  test('stops at its limit', async () => {
    const onChange = await renderStepper(200);

    await pressButton('Earlier');

    expect(onChange).not.toHaveBeenCalled();
  });

  test.each([
    ['+35 ms', 35],
    [' −12,4', -12],
  ])('reads the typed text "%s" as %i', async (text, expectedValue) => {
    const onChange = await renderStepper(0);

    submitText(text);

    expect(onChange).toHaveBeenCalledWith(expectedValue);
  });

  test.each(['250', 'soon', ''])('names the range when "%s" is typed', async (text) => {
    const onChange = await renderStepper(0);

    submitText(text);

    expect(screen.getByText('Enter a number from -200 to 200.')).toBeOnTheScreen();
    expect(onChange).not.toHaveBeenCalled();
  });
});
