import { screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../testing/renderWithProviders';
import { PrintButton } from './PrintButton';

async function pressPrintButton(printHtml: jest.Mock) {
  renderWithProviders(
    <PrintButton label="Print" jobName="Job" renderHtml={() => '<p>Page</p>'} />,
    {
      dependencies: { printer: { printHtml } },
    },
  );
  await userEvent.press(await screen.findByRole('button', { name: 'Print' }));
}

describe('PrintButton', () => {
  it('sends the rendered page to the printer', async () => {
    const printHtml = jest.fn().mockResolvedValue(undefined);

    await pressPrintButton(printHtml);

    expect(printHtml).toHaveBeenCalledWith('<p>Page</p>', 'Job');
  });

  it('shows an error when the print dialog does not open', async () => {
    await pressPrintButton(jest.fn().mockRejectedValue(new Error('No print service')));

    expect(await screen.findByText(/Printing didn’t start/)).toBeTruthy();
  });
});
