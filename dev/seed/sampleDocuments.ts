import { createNewDocument } from '../../testing/documentFactory';
import { createSamplePdf } from './samplePdf';
import type { SampleFamily } from './seedSteps';

/** Adds a will that stands alone, and three documents that are attached to items. */
export async function addSampleDocuments({ owner, itemIds }: SampleFamily): Promise<void> {
  const samples = [
    createNewDocument({
      file_name: 'Form 16, 2025-26.pdf',
      label: 'tax',
      item_ids: [itemIds.salaryAccount],
      bytes: createSamplePdf([
        { heading: 'Form 16', lines: ['Employer: Sahyadri Software', 'Employee: Meera Sharma'] },
      ]),
    }),
    createNewDocument({
      file_name: 'Sale deed, Kothrud flat.pdf',
      label: 'deed',
      original_location: 'With SBI until the home loan ends',
      item_ids: [itemIds.flat, itemIds.homeLoan],
      bytes: createSamplePdf([
        { heading: 'Sale deed', lines: ['B-704, Shivneri Heights, Paud Road, Pune 411038'] },
      ]),
    }),
    createNewDocument({
      file_name: 'Policy bond.pdf',
      label: 'policy',
      original_location: 'Bank locker, SBI Kothrud',
      item_ids: [itemIds.termInsurance],
      bytes: createSamplePdf([
        {
          heading: 'Policy bond',
          lines: ['Life assured: Meera Sharma', 'Sum assured: Rs. 1,00,00,000'],
        },
        { heading: 'Nomination', lines: ['Arjun Sharma: 60%', 'Ananya Sharma: 40%'] },
      ]),
    }),
    createNewDocument({
      file_name: 'My will.pdf',
      label: 'will',
      original_location: 'Steel cupboard, blue file',
      bytes: createSamplePdf([
        {
          heading: 'Last will and testament',
          lines: [
            'I, Meera Sharma, of Kothrud, Pune, being of sound mind, make this will.',
            'I appoint my husband, Arjun Sharma, as its executor.',
            'I leave everything that I own to Arjun and to our daughter, Ananya.',
          ],
        },
        { heading: 'Witnesses', lines: ['1. Lata Menon', '2. Suresh Kulkarni'] },
      ]),
    }),
  ];

  const { documents, sync } = owner.session;
  for (const sample of samples) {
    await documents.addDocument(sample);
  }
  await documents.flushUploads();
  await sync.syncNow();
}
