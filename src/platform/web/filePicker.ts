import type { FilePicker, PickedFile, PickResult } from '../fileTypes';

// Browsers without a HEIC decoder leave these extensions out of `image/*`.
const IMAGE_TYPES = 'image/*,.heic,.heif';

function createPickedFile(file: File): PickedFile {
  const uri = URL.createObjectURL(file);
  return {
    name: file.name,
    mime: file.type || null,
    sizeBytes: file.size,
    uri,
    readRange: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    releaseFile: async () => URL.revokeObjectURL(uri),
  };
}

export function createPickResult(fileList: FileList | null): PickResult {
  const files = Array.from(fileList ?? [], createPickedFile);
  return files.length > 0 ? { status: 'picked', files } : { status: 'cancelled' };
}

/** Browsers open the chooser only within a few seconds of a tap or a key press. */
export function openFileChooser(attributes: Record<string, string>): Promise<PickResult> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  for (const [name, value] of Object.entries(attributes)) {
    input.setAttribute(name, value);
  }
  // Safari sends no `change` event to an input that is outside the document.
  document.body.append(input);

  return new Promise(resolve => {
    const handleClose = () => {
      input.remove();
      resolve(createPickResult(input.files));
    };
    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    input.click();
  });
}

export function createWebFilePicker(): FilePicker {
  return {
    pickImages: () => openFileChooser({ accept: IMAGE_TYPES, multiple: '' }),
    pickDocuments: () =>
      openFileChooser({ accept: `application/pdf,.pdf,${IMAGE_TYPES}`, multiple: '' }),
    // iOS disables files whose extension it does not know when `accept` names that extension.
    pickBackup: () => openFileChooser({}),
    openSystemSettings: null,
  };
}
