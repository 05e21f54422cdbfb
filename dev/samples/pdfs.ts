import { PDF_MIME } from '@/domain/files';

import { A4_POINTS, createMarksheet } from './documents';
import { drawText, fillBackground, photographPicture, type Picture } from './drawing';

/** A4 at 300 DPI. */
const SCAN_WIDTH_PX = 2480;
const NOTICE_TITLE = 'Specimen Recruitment Notice';
const NOTICE_PARAGRAPH =
  'Candidates should read every instruction before they apply. Upload a recent photograph, a ' +
  'signature on white paper and each certificate within the size that the form allows. Keep a ' +
  'copy of the submitted form. This notice is a specimen and describes no real examination.';
const NOTICE_SECTIONS = [
  'Important dates',
  'Eligibility',
  'How to apply',
  'Documents',
  'Examination',
  'Results',
];
const PARAGRAPHS_PER_PAGE = 7;

// The single-file build, because Metro resolves the main entry's tslib 1 to a broken ES wrapper.
const importPdfLib = () => import('pdf-lib/dist/pdf-lib.min.js');

const toPdfBlob = (bytes: Uint8Array) => new Blob([bytes.slice()], { type: PDF_MIME });

export async function createMarksheetPdf(): Promise<Blob> {
  const { PDFDocument } = await importPdfLib();
  const pdf = await PDFDocument.create();
  for (const classNumber of [10, 12]) {
    const scan = await photographPicture(createMarksheet(classNumber), SCAN_WIDTH_PX);
    const image = await pdf.embedJpg(await scan.arrayBuffer());
    pdf.addPage([A4_POINTS.width, A4_POINTS.height]).drawImage(image, A4_POINTS);
  }
  return toPdfBlob(await pdf.save());
}

export async function createNoticePdf(): Promise<Blob> {
  const { PDFDocument } = await importPdfLib();
  const pdf = await PDFDocument.create();
  NOTICE_SECTIONS.forEach((section, pageIndex) => {
    const page = pdf.addPage([A4_POINTS.width, A4_POINTS.height]);
    page.drawText(NOTICE_TITLE, { x: 60, y: 780, size: 12 });
    page.drawText(`${pageIndex + 1}. ${section}`, { x: 60, y: 730, size: 30 });
    for (let index = 0; index < PARAGRAPHS_PER_PAGE; index++) {
      const text = `${pageIndex + 1}.${index + 1} ${NOTICE_PARAGRAPH}`;
      page.drawText(text, { x: 60, y: 680 - index * 88, size: 12, lineHeight: 17, maxWidth: 475 });
    }
  });
  return toPdfBlob(await pdf.save());
}

export const noticeCover: Picture = {
  ...A4_POINTS,
  draw(context) {
    fillBackground(context, this, '#ffffff', '#ffffff');
    drawText(context, NOTICE_TITLE, 50, 170, { size: 34, isBold: true });
    NOTICE_SECTIONS.forEach((section, index) =>
      drawText(context, `${index + 1}. ${section}`, 50, 240 + index * 50, { size: 30 }),
    );
  },
};
