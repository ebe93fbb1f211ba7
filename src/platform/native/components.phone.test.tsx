import { render } from '@testing-library/react-native';

import { fakePhone } from '../../../testing/phone/fakePhone';
import { answerDatePicker, findPdfView, sendPdfMessage } from '../../../testing/phone/nativeViews';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { DatePicker } from './DatePicker';
import { RootProvider } from './layoutComponents';
import { PdfViewer } from './PdfViewer';

describe('PdfViewer', () => {
  function renderViewer() {
    const handlers = { onPageChange: jest.fn(), onError: jest.fn() };
    render(<PdfViewer uri="file:///cache/my%20will.pdf" password="ABCD" zoom={2} {...handlers} />);
    return handlers;
  }

  test('hands the path, password and zoom to the native view', async () => {
    renderViewer();

    expect((await findPdfView()).props).toMatchObject({
      path: '/cache/my will.pdf',
      password: 'ABCD',
      scale: 2,
    });
  });

  test('reports the first page when the document loads', async () => {
    const { onPageChange } = renderViewer();

    await sendPdfMessage('loadComplete|5|595|842|[]');

    expect(onPageChange).toHaveBeenLastCalledWith(1, 5);
  });

  test('keeps the page number when a zoom reloads the document', async () => {
    const { onPageChange } = renderViewer();
    await sendPdfMessage('pageChanged|3|5');

    await sendPdfMessage('loadComplete|5|595|842|[]');

    expect(onPageChange).toHaveBeenLastCalledWith(3, 5);
  });

  test.each([
    ['Password required or incorrect password.', 'password_required'],
    ['Load pdf failed. path=/cache/password.pdf', 'damaged'],
  ])('reports "%s" as %s', async (message, cause) => {
    const { onError } = renderViewer();

    await sendPdfMessage(`error|${message}`);

    expect(onError).toHaveBeenCalledWith(cause);
  });
});

describe('DatePicker', () => {
  async function chooseDate(date: Date | null) {
    const handlers = { onSelect: jest.fn(), onDismiss: jest.fn() };
    await answerDatePicker(
      () => renderWithProviders(<DatePicker value="2027-01-10" {...handlers} />),
      date,
    );
    return handlers;
  }

  test.each([
    ['just after midnight', new Date(2031, 2, 31, 0, 1)],
    ['just before midnight', new Date(2031, 2, 31, 23, 59)],
  ])('returns the local calendar date of a selection %s', async (_, date) => {
    const { onSelect } = await chooseDate(date);

    expect(onSelect.mock.calls).toEqual([['2031-03-31']]);
  });

  test('reports a dismissal', async () => {
    const { onDismiss } = await chooseDate(null);

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
});

test('RootProvider hides the splash screen', () => {
  renderWithProviders(<RootProvider />);

  expect(fakePhone.isSplashVisible).toBe(false);
});
