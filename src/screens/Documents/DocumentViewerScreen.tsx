import type { RootScreenProps } from '../../navigation/types';
import { useDocumentOpener, useVaultDocument } from '../../store/documentStore';
import { UnavailableDocument } from './components/UnavailableDocument';
import { DocumentViewer } from './viewer/DocumentViewer';

/** When access ends, the document leaves the store and unmounting removes its decrypted file. */
export function DocumentViewerScreen({ route }: RootScreenProps<'DocumentViewer'>) {
  const { vaultId, documentId } = route.params;
  const document = useVaultDocument(vaultId, documentId);
  const openFile = useDocumentOpener(vaultId, documentId);
  return document ? (
    <DocumentViewer key={document.id} document={document} openFile={openFile} />
  ) : (
    <UnavailableDocument vaultId={vaultId} />
  );
}
