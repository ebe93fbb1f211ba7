import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { AppError } from '../domain/errors';
import { OfflineContext } from '../hooks/useIsOffline';
import type { DocumentService } from '../services/documents/documentTypes';
import type { VaultSession } from '../services/session/vaultSession';
import { VaultSessionContext } from './appContext';
import { useDocumentOpener, useOpenedDocument } from './documentStore';

function createFile() {
  return { uri: 'file:///will.pdf', shareFile: jest.fn(), removeFile: jest.fn() };
}

function renderOpenedDocument(
  openDocument: DocumentService['openDocument'],
  connection = { isOffline: false },
) {
  const session = { documents: { openDocument } } as VaultSession;
  function Providers({ children }: PropsWithChildren) {
    return (
      <VaultSessionContext value={session}>
        <OfflineContext value={connection.isOffline}>{children}</OfflineContext>
      </VaultSessionContext>
    );
  }
  return renderHook(() => useOpenedDocument(useDocumentOpener('vault', 'document')), {
    wrapper: Providers,
  });
}

it('removes the decrypted file when the viewer closes', async () => {
  const file = createFile();
  const { result, unmount } = renderOpenedDocument(async () => file);
  await waitFor(() => expect(result.current.openState.status).toBe('opened'));

  await act(async () => unmount());

  await waitFor(() => expect(file.removeFile).toHaveBeenCalledTimes(1));
});

it('cancels the download when the viewer closes', () => {
  let signal: AbortSignal | undefined;
  const { unmount } = renderOpenedDocument((_vaultId, _documentId, options) => {
    signal = options?.signal;
    return new Promise(() => undefined);
  });

  unmount();

  expect(signal?.aborted).toBe(true);
});

it('resumes the download when the connection returns', async () => {
  const connection = { isOffline: true };
  const openDocument = jest
    .fn()
    .mockRejectedValueOnce(new AppError('network_unavailable', 'The device is offline'))
    .mockResolvedValue(createFile());
  const { result, rerender } = renderOpenedDocument(openDocument, connection);
  await waitFor(() => expect(result.current.openState.status).toBe('failed'));

  connection.isOffline = false;
  rerender(undefined);

  await waitFor(() => expect(result.current.openState.status).toBe('opened'));
});
