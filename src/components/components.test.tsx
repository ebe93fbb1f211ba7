import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';

import { renderWithProviders } from '../../testing/renderWithProviders';
import { pressButton } from '../../testing/userActions';
import { AppError } from '../domain/errors';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { OfflineContext } from '../hooks/useIsOffline';
import { useIsOverlayOpen } from '../hooks/useIsOverlayOpen';
import { en } from '../i18n/en';
import {
  ActionMenu,
  Button,
  ConfirmDialog,
  ErrorNotice,
  IconButton,
  Screen,
  Text,
  TextField,
} from '.';

beforeEach(() => jest.useFakeTimers());

async function finishAnimations() {
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

describe('a button with an asynchronous action', () => {
  function SaveButton({ onSave }: { onSave: () => Promise<void> }) {
    const save = useAsyncAction(onSave);
    return (
      <>
        <Button label="Save" isBusy={save.isBusy} onPress={save.run} />
        <ErrorNotice message={save.errorMessage} />
      </>
    );
  }

  it('ignores a second press while the action runs', async () => {
    const onSave = jest.fn(() => new Promise<void>(() => {}));
    renderWithProviders(<SaveButton onSave={onSave} />);

    await pressButton('Save');
    await pressButton('Save');

    expect(onSave).toHaveBeenCalledTimes(1);
  });

  it("shows a failure in the user's words", async () => {
    const onSave = () => Promise.reject(new AppError('timeout', 'saveItem timed out'));
    renderWithProviders(<SaveButton onSave={onSave} />);

    await pressButton('Save');

    expect(screen.getByText(en.errors.timeout)).toBeOnTheScreen();
  });
});

describe('ActionMenu', () => {
  function Menu({ onDelete }: { onDelete: () => void }) {
    const [isVisible, setIsVisible] = useState(true);
    return (
      <>
        <Text>{useIsOverlayOpen() ? 'open' : 'closed'}</Text>
        <ActionMenu
          isVisible={isVisible}
          title="Term plan"
          actions={[{ label: 'Delete', icon: 'delete', onPress: onDelete }]}
          onClose={() => setIsVisible(false)}
        />
      </>
    );
  }

  it('runs the chosen action only after iOS has dismissed the sheet', async () => {
    const onDelete = jest.fn();
    renderWithProviders(<Menu onDelete={onDelete} />);
    await pressButton('Delete');
    await finishAnimations();
    expect(onDelete).not.toHaveBeenCalled();

    fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');

    expect(onDelete).toHaveBeenCalledTimes(1);
  });

  it('no longer counts as open after Android Back', async () => {
    renderWithProviders(<Menu onDelete={jest.fn()} />);
    expect(screen.getByText('open')).toBeOnTheScreen();

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    await finishAnimations();

    expect(screen.getByText('closed')).toBeOnTheScreen();
  });
});

it('keeps a busy ConfirmDialog open on Android Back', async () => {
  const onCancel = jest.fn();
  const text = { title: 'Delete?', message: 'It is final.', confirmLabel: 'Delete' };
  renderWithProviders(
    <ConfirmDialog {...text} isVisible isBusy onConfirm={jest.fn()} onCancel={onCancel} />,
  );
  await finishAnimations();

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onCancel).not.toHaveBeenCalled();
});

it("reads a TextField's error with the field", async () => {
  renderWithProviders(<TextField label="Title" hint="Any name" error="Enter a title" />);

  expect(await screen.findByHintText('Enter a title')).toHaveAccessibleName('Title');
});

it("includes an IconButton's badge in its name", async () => {
  renderWithProviders(
    <IconButton icon="bell" label="Notifications" badgeCount={2} onPress={jest.fn()} />,
  );

  expect(await screen.findByRole('button')).toHaveAccessibleName('Notifications, 2 new');
});

it('shows the offline banner on a Screen', async () => {
  renderWithProviders(
    <OfflineContext value>
      <Screen title="Vault" />
    </OfflineContext>,
  );

  expect(await screen.findByText('Offline – changes will sync')).toBeOnTheScreen();
});
