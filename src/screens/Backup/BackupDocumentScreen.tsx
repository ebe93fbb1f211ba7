import type { RootScreenProps } from '../../navigation/types';
import type { StoredDocument } from '../../services/backup/readBackup';
import { useStoredDocumentOpener } from '../../store/backupStore';
import { DocumentViewer } from '../Documents/viewer/DocumentViewer';
import { BackupFileLoader } from './components/BackupFileLoader';
import { MissingRecord } from './components/MissingRecord';

export function BackupDocumentScreen({ route }: RootScreenProps<'BackupDocument'>) {
  return (
    <BackupFileLoader>
      {({ documents }) => {
        const document = documents.find(({ id }) => id === route.params.documentId);
        return document ? <StoredDocumentViewer document={document} /> : <MissingRecord />;
      }}
    </BackupFileLoader>
  );
}

function StoredDocumentViewer({ document }: { document: StoredDocument }) {
  return <DocumentViewer document={document} openFile={useStoredDocumentOpener(document)} />;
}
