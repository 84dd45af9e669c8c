import type { PlanDocument } from '@countdown/core';
import { generatePDF } from 'react-native-html-to-pdf';
import Printer from 'react-native-print';
import Share from 'react-native-share';

/** In points. Only iOS reads it; Android follows the page's own margin. */
const PDF_MARGIN = 45;

export async function printDocument({ name, html }: PlanDocument): Promise<void> {
  await Printer.print({ html, jobName: name });
}

/** With no `directory` the file goes to the cache, which Android's share provider can read. */
export async function savePdf({ name, html }: PlanDocument): Promise<void> {
  const { filePath } = await generatePDF({
    html,
    fileName: name,
    padding: PDF_MARGIN,
    bgColor: '#ffffff',
  });
  await Share.open({
    url: `file://${encodeURI(filePath)}`,
    type: 'application/pdf',
    failOnCancel: false,
  });
}
