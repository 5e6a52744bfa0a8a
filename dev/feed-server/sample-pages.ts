const STYLES = `
  body { margin: 0; font: 17px/1.55 system-ui, sans-serif; color: #1c2733; background: #fff; }
  header { padding: 28px 20px; color: #fff; background: #1f3f66; }
  h1 { margin: 6px 0 0; font: 700 30px/1.15 Georgia, serif; }
  h2 { margin: 24px 0 4px; font: 700 21px Georgia, serif; }
  small { letter-spacing: 0.08em; text-transform: uppercase; }
  article { padding: 4px 20px 24px; }
  a { display: block; margin-top: 10px; padding: 13px 16px; border-radius: 6px; font-weight: 600;
      color: #1f3f66; background: #eaf0f7; text-decoration: none; }
`;

export function buildPage(title: string, bodyHtml: string): string {
  return `<!doctype html>
    <html lang="en">
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title}</title>
    <style>${STYLES}</style>
    <header><small>Fictional sample page</small><h1>${title}</h1></header>
    <article>${bodyHtml}</article>`;
}

/** The HTML of each page, by file name. The links lead to a page, a PDF and another app. */
export const SAMPLE_PAGES = {
  'programs.html': buildPage(
    'Programs at Harbourview Family Centre',
    `<p>Drop in for coffee, borrow a deployment kit, or meet families who have been through it.</p>
    <h2>This season</h2>
    <p>Story time on Tuesdays, a parcel-packing table on Thursdays and a potluck every month.</p>
    <a href="hours.html">Opening hours</a>
    <a href="program-calendar.pdf">Program calendar (PDF)</a>
    <a href="tel:+19025550142">Call 902-555-0142</a>`,
  ),
  'hours.html': buildPage(
    'Opening hours',
    `<p>Monday to Friday, 8:30 a.m. to 4:30 p.m.</p>
    <a href="programs.html">All programs</a>`,
  ),
};
