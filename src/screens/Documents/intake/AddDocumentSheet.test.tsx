import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useEffect } from 'react';
import { createStore } from 'zustand/vanilla';

import { createFakePlatform } from '../../../../testing/fakes/fakePlatform';
import { renderWithProviders } from '../../../../testing/renderWithProviders';
import type { CameraCaptureProps } from '../../../platform/componentTypes';
import type { AccountState } from '../../../services/account/accountTypes';
import { createDocumentIntakeService } from '../../../services/documents/documentIntakeService';
import type { DocumentState } from '../../../services/documents/documentTypes';
import { AddDocumentSheet } from './AddDocumentSheet';

function DeniedCamera({ onFinish }: CameraCaptureProps) {
  useEffect(() => onFinish({ status: 'permission_denied' }), [onFinish]);
  return null;
}

function renderSheet() {
  const filePicker = {
    pickImages: jest.fn().mockResolvedValue({ status: 'permission_denied' }),
    pickDocuments: jest.fn().mockResolvedValue({ status: 'cancelled' }),
    pickBackup: jest.fn(),
    openSystemSettings: jest.fn().mockResolvedValue(undefined),
  };
  const accountState = createStore(() => ({ phase: { name: 'locked' } }) as AccountState);
  const documentIntake = createDocumentIntakeService(
    { ...createFakePlatform(), filePicker },
    accountState,
  );
  documentIntake.openSheet({ userId: 'owner', target: { type: 'vault' } });
  renderWithProviders(<AddDocumentSheet />, {
    dependencies: { filePicker, components: { CameraCapture: DeniedCamera } },
    services: { documentIntake },
    session: {
      context: { userId: 'owner' },
      documents: { state: createStore(() => ({ vaults: {} }) as DocumentState) },
    },
  });
  return filePicker;
}

it.each([
  ['Take a photo', /camera is needed only to photograph your papers/],
  ['Choose from gallery', /needs your photos only so that you can pick one/],
])('explains the permission when "%s" is denied', async (source, explanation) => {
  renderSheet();

  fireEvent.press(screen.getByText(source));

  expect(await screen.findByText(explanation)).toBeTruthy();
});

it.each([
  ['Choose a file', 'pickDocuments'],
  ['Open Settings', 'openSystemSettings'],
] as const)('offers "%s" after a denial', async (label, methodName) => {
  const filePicker = renderSheet();
  fireEvent.press(screen.getByText('Take a photo'));

  await userEvent.press(await screen.findByRole('button', { name: label }));

  expect(filePicker[methodName]).toHaveBeenCalledTimes(1);
});
