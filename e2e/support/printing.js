import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

export const POINTS_PER_INCH = 72;
export const MM_PER_INCH = 25.4;

/** Prints a document as a print dialog does by default: its own page size, and no backgrounds. */
export const printInPage = async (page, html) => {
    await page.setContent(html);
    await page.evaluate(() => document.fonts.ready);
    return page.pdf({ preferCSSPageSize: true, printBackground: false });
};

export const htmlToPdf = async (browser, html) => {
    const page = await browser.newPage();
    return printInPage(page, html).finally(() => page.close());
};

/** Calls `read(page, pdfDocument)` with each pdf.js page in turn and collects the answers. */
export const mapPdfPages = async (pdf, read) => {
    const pdfDocument = await getDocument({ data: new Uint8Array(pdf), isEvalSupported: false }).promise;
    try {
        const answers = [];
        for (let number = 1; number <= pdfDocument.numPages; number += 1) {
            answers.push(await read(await pdfDocument.getPage(number), pdfDocument));
        }
        return answers;
    } finally {
        await pdfDocument.destroy();
    }
};

/** One PNG for each page. */
export const pdfToPngs = (pdf, dpi) =>
    mapPdfPages(pdf, async (page, { canvasFactory }) => {
        const viewport = page.getViewport({ scale: dpi / POINTS_PER_INCH });
        const { canvas } = canvasFactory.create(Math.ceil(viewport.width), Math.ceil(viewport.height));
        await page.render({ canvas, viewport }).promise;
        // Not `encode`: it crashes the process if the canvas is collected while it works.
        return canvas.toBuffer('image/png');
    });
