// Registers the worker's code on the main thread, so that rendering needs no request.
import 'pdfjs-dist/build/pdf.worker.mjs';
import { getDocument, type PDFPageProxy } from 'pdfjs-dist';

const PAGE_WIDTH_PIXELS = 1400;

async function renderPage(page: PDFPageProxy): Promise<string> {
  const scale = PAGE_WIDTH_PIXELS / page.getViewport({ scale: 1 }).width;
  const viewport = page.getViewport({ scale });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: viewport.width,
    height: viewport.height,
  });
  const canvasContext = canvas.getContext('2d');
  if (!canvasContext) throw new Error('getContext("2d") returned null');
  await page.render({ canvasContext, viewport }).promise;
  return canvas.toDataURL();
}

/** Resolves to one image for each page of the PDF in `blob`, as data URLs. */
export async function renderPdf(blob: Blob): Promise<string[]> {
  const pdf = await getDocument({ data: await blob.arrayBuffer(), isEvalSupported: false }).promise;
  try {
    const imageUrls: string[] = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      imageUrls.push(await renderPage(await pdf.getPage(pageNumber)));
    }
    return imageUrls;
  } finally {
    await pdf.destroy();
  }
}
