import { PageSizes, PDFDocument, type PDFFont, type PDFPage, rgb, StandardFonts } from 'pdf-lib';

import type { Language } from '@/domain/preferences';

import { SAMPLE_PDF_TEXT, type Worksheet } from './sample-pdf-text';

export type SamplePdf = { fileName: string; title: string; language: Language; sizeBytes: number };

// Coordinates are in points, from the bottom left corner of the page.
const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.Letter;
const MARGIN = 56;
const COLUMN = { x: MARGIN, maxWidth: PAGE_WIDTH - 2 * MARGIN };

const NAVY = rgb(0.12, 0.25, 0.4);
const BLUE = rgb(0.36, 0.58, 0.76);
const PALE_BLUE = rgb(0.92, 0.94, 0.97);
const AMBER = rgb(0.95, 0.71, 0.27);
const GREY = rgb(0.27, 0.31, 0.35);
const WHITE = rgb(1, 1, 1);

function drawCover(page: PDFPage, { title, language }: SamplePdf, font: PDFFont): void {
  const { publisher, worksheets } = SAMPLE_PDF_TEXT[language];
  page.drawRectangle({ x: 0, y: 290, width: PAGE_WIDTH, height: PAGE_HEIGHT - 290, color: NAVY });
  page.drawCircle({ x: 470, y: 400, size: 62, color: AMBER });
  for (const [index, color] of [BLUE, PALE_BLUE, WHITE].entries()) {
    const wavePath = `M 0 0 q 51 -26 102 0 ${'t 102 0 '.repeat(7)} v 70 H 0 Z`;
    page.drawSvgPath(wavePath, { x: -index * 70, y: 380 - index * 34, color });
  }
  page.drawText(publisher.toUpperCase(), { ...COLUMN, y: 710, size: 16, color: AMBER });
  page.drawText(title, { ...COLUMN, y: 640, size: 48, lineHeight: 54, font, color: WHITE });
  for (const [index, { heading }] of worksheets.entries()) {
    page.drawText(`${index + 1}.  ${heading}`, { ...COLUMN, y: 220 - index * 42, size: 24 });
  }
}

function drawWorksheet(
  page: PDFPage,
  worksheet: Worksheet,
  notesLabel: string,
  font: PDFFont,
): void {
  page.drawRectangle({ x: MARGIN, y: 726, width: 64, height: 8, color: AMBER });
  page.drawText(worksheet.heading, { ...COLUMN, y: 672, size: 40, font, color: NAVY });
  page.drawText(worksheet.introduction, { ...COLUMN, y: 626, size: 21, lineHeight: 30 });
  for (const [index, step] of worksheet.steps.entries()) {
    const y = 526 - index * 52;
    page.drawSquare({ x: MARGIN, y: y - 4, size: 22, borderColor: NAVY, borderWidth: 2 });
    page.drawText(step, { x: MARGIN + 38, y, size: 21 });
  }
  page.drawRectangle({ x: MARGIN, y: 90, width: COLUMN.maxWidth, height: 230, color: PALE_BLUE });
  page.drawText(notesLabel, { x: MARGIN + 20, y: 282, size: 22, font, color: NAVY });
}

/** Returns a cover and three worksheets, padded to just under `sample.sizeBytes`. */
export async function buildSamplePdf(sample: SamplePdf): Promise<Uint8Array> {
  const { notice, notes, worksheets } = SAMPLE_PDF_TEXT[sample.language];
  const pdf = await PDFDocument.create();
  const bodyFont = await pdf.embedFont(StandardFonts.Helvetica);
  const headingFont = await pdf.embedFont(StandardFonts.TimesRomanBold);

  function addPage(): PDFPage {
    const page = pdf.addPage(PageSizes.Letter);
    page.setFont(bodyFont);
    page.setFontColor(GREY);
    page.drawText(notice, { ...COLUMN, y: 44, size: 14 });
    return page;
  }

  pdf.setTitle(sample.title);
  drawCover(addPage(), sample, headingFont);
  for (const worksheet of worksheets) drawWorksheet(addPage(), worksheet, notes, headingFont);

  // The padding is a stream that no page refers to.
  const streamOverheadBytes = 200;
  const paddingBytes = sample.sizeBytes - (await pdf.save()).length - streamOverheadBytes;
  pdf.context.register(pdf.context.stream(new Uint8Array(paddingBytes)));
  return pdf.save();
}
