import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { Button, ConfirmDialog, Dialog, RenameDialog, Sheet, Text } from '../../src/components/ui';
import { useRunCommand } from '../../src/hooks/useRunCommand';
import { createScriptedDevice, pressButton, renderWithDevice } from '../support';

jest.useFakeTimers();

describe('Sheet', () => {
  test('hides the page from screen readers until it is unmounted', async () => {
    const renderPage = (isOpen) => (
      <>
        <Text>Page</Text>
        {isOpen && <Sheet title="Tone" onClose={jest.fn()} />}
      </>
    );
    await renderWithDevice(renderPage(true));
    expect(screen.queryByText('Page')).toBeNull();

    await screen.rerenderAsync(renderPage(false));

    expect(screen.getByText('Page')).toBeOnTheScreen();
    expect(screen.queryByText('Tone', { includeHiddenElements: true })).toBeNull();
  });

  test('asks before it discards typed text', async () => {
    const onClose = jest.fn();
    await renderWithDevice(<Sheet title="Feedback" isDirty onClose={onClose} />);

    await pressButton('Close');
    expect(onClose).not.toHaveBeenCalled();
    await pressButton('Discard');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('stays under an urgent dialog that opened before it', async () => {
    await renderWithDevice(
      <>
        <Dialog title="Consent" isUrgent />
        <Sheet title="Tone" onClose={jest.fn()} />
      </>,
    );

    expect(screen.getByText('Consent')).toBeOnTheScreen();
    expect(screen.queryByText('Tone')).toBeNull();
  });

  test('the back button closes only the top layer', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const [closeSheet, closeDialog] = [jest.fn(), jest.fn()];
    await renderWithDevice(
      <>
        <Sheet title="Tone" onClose={closeSheet} />
        <Dialog title="Question" onClose={closeDialog} />
      </>,
    );

    act(() => void addListener.mock.lastCall[1]());

    expect(closeDialog).toHaveBeenCalledTimes(1);
    expect(closeSheet).not.toHaveBeenCalled();
  });
});

test('a ConfirmDialog stays open when its action fails', async () => {
  const onClose = jest.fn();
  const onConfirm = async () => ({ isOk: false });
  await renderWithDevice(
    <ConfirmDialog title="Forget?" confirmLabel="Forget" onConfirm={onConfirm} onClose={onClose} />,
  );

  await pressButton('Forget');

  expect(onClose).not.toHaveBeenCalled();
});

describe('RenameDialog', () => {
  async function submitName(text, props) {
    const onSubmit = jest.fn();
    await renderWithDevice(
      <RenameDialog
        title="Rename"
        label="Name"
        initialName="Kitchen"
        onSubmit={onSubmit}
        onClose={jest.fn()}
        {...props}
      />,
    );
    await fireEventAsync.changeText(screen.getByLabelText('Name'), text);
    await pressButton('Save');
    return onSubmit;
  }

  test('submits the name without stray spaces', async () => {
    expect(await submitName('  Living   room ')).toHaveBeenCalledWith('Living room');
  });

  test('explains an empty name beside the field', async () => {
    expect(await submitName(' ')).not.toHaveBeenCalled();
    expect(screen.getByText('Enter a name of 1 to 40 characters.')).toBeOnTheScreen();
  });

  test('submits null for an empty name where that is allowed', async () => {
    expect(await submitName(' ', { canBeEmpty: true })).toHaveBeenCalledWith(null);
  });
});

describe('a failed command', () => {
  function TestSyncButton() {
    const runCommand = useRunCommand();
    return <Button label="Test" onPress={() => runCommand('testSync')} />;
  }

  beforeEach(async () => {
    const device = createScriptedDevice({ settings: { language: 'de' } });
    device.commands.testSync.mockRejectedValue(Object.assign(new Error('No network.'), { code: 'notConnected' }));
    await renderWithDevice(<TestSyncButton />, device);
    await pressButton('Test');
  });

  test('shows its error code as a translated toast', () => {
    expect(screen.getByTestId('toast')).toHaveTextContent('Verbinde dich zuerst mit dem WLAN.');
  });

  test('has a toast that goes away by itself', async () => {
    await act(() => jest.advanceTimersByTimeAsync(5000));
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen.queryByTestId('toast')).toBeNull();
  });
});
