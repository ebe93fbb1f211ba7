/** Drives the native views, which render as empty host components under Jest. */
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { fakePhone } from './fakePhone';

function findNativeView(viewName: string) {
  return waitFor(() => screen.UNSAFE_root.find(node => node.type === viewName));
}

export function findPdfView() {
  return findNativeView('RNPDFPdfView');
}

/** `message` is in the native view's format, such as `pageChanged|2|5` or `error|...`. */
export async function sendPdfMessage(message: string) {
  fireEvent(await findPdfView(), 'change', { nativeEvent: { message } });
}

/** Calls `openPicker` and answers the date picker with `date`, or dismisses it if that is null. */
export async function answerDatePicker(openPicker: () => void, date: Date | null) {
  fakePhone.androidDateSelection = date;
  openPicker();
  if (Platform.OS === 'android') {
    return act(async () => {});
  }
  if (date !== null) {
    const nativeEvent = { timestamp: date.getTime(), utcOffset: 0 };
    fireEvent(await findNativeView('RNDateTimePicker'), 'change', { nativeEvent });
  }
  fireEvent.press(screen.getByRole('button', { name: date === null ? 'Close' : 'Done' }));
}
