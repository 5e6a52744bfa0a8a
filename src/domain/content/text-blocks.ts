export type TextBlock = { kind: 'paragraph' | 'bullet'; text: string };

const BULLET_PREFIX = '- ';

/**
 * Splits a feed body into paragraphs and "- " bullets. A blank line ends a paragraph; a single
 * line break stays inside it, so that a mailing address keeps its lines.
 */
export function parseTextBlocks(body: string): TextBlock[] {
  const blocks: TextBlock[] = [];
  let openParagraph: TextBlock | null = null;
  for (const line of body.split('\n').map((rawLine) => rawLine.trim())) {
    if (line === '') {
      openParagraph = null;
    } else if (line.startsWith(BULLET_PREFIX)) {
      openParagraph = null;
      blocks.push({ kind: 'bullet', text: line.slice(BULLET_PREFIX.length).trim() });
    } else if (openParagraph) {
      openParagraph.text += `\n${line}`;
    } else {
      openParagraph = { kind: 'paragraph', text: line };
      blocks.push(openParagraph);
    }
  }
  return blocks;
}
