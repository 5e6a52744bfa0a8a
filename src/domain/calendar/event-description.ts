import { Parser } from 'htmlparser2';

import { parseTextSpans } from '../content/text-spans';

interface EventLink {
  label: string;
  url: string;
}

export interface EventDescription {
  text: string;
  links: EventLink[];
}

// Only known tags mark HTML: plain text from Outlook contains "<https://…>" and "<name@host>".
const HTML_TAG_PATTERN =
  /<\/[a-z][a-z\d]*>|<(a|b|br|div|em|hr|i|img|li|ol|p|span|strong|u|ul)(\s+[\w-]+=[^<>]*|\s*\/?)>/i;
const LAYOUT_TAG_PATTERN = /<(div|p|table)[\s/>]/i;
const ENTITY_PATTERN = /&#?\w+;/g;
const WEB_URL_PATTERN = /^https?:\/\/[^\s/]/i;

const HIDDEN_TAGS = new Set(['script', 'style', 'title']);
const PARAGRAPH_TAG_PATTERN = /^(p|h[1-6]|blockquote|table|hr)$/;
const LINE_TAG_PATTERN = /^(div|li|ol|ul|tr|dd|dt|pre|section|figure)$/;
const BULLET = '- ';

/** Reduces an event's HTML or plain text `description` to plain text and its http(s) links. */
export function parseEventDescription(description: string | null): EventDescription {
  const source = (description ?? '').replace(/\r\n?/g, '\n');
  const { text, links } = HTML_TAG_PATTERN.test(source)
    ? parseHtml(source)
    : { text: decodeEntities(source).trim(), links: [] };

  const linksByUrl = new Map<string, EventLink>();
  for (const link of [...links, ...findBareLinks(text)]) {
    const isWebUrl = WEB_URL_PATTERN.test(link.url) && URL.canParse(link.url);
    if (isWebUrl && !linksByUrl.has(link.url)) linksByUrl.set(link.url, link);
  }
  return { text, links: [...linksByUrl.values()] };
}

/** WordPress strips the tags from a description and leaves its entities. */
function decodeEntities(text: string): string {
  return text.replace(ENTITY_PATTERN, (entity) => {
    const chunks: string[] = [];
    new Parser({ ontext: (chunk) => chunks.push(chunk) }).end(entity);
    return chunks.join('');
  });
}

function parseHtml(html: string): EventDescription {
  // Google mixes inline tags with newlines, which then count as line breaks.
  const keepsNewlines = !LAYOUT_TAG_PATTERN.test(html);
  const lines: string[] = [];
  const links: EventLink[] = [];
  let line = '';
  let linePrefix = '';
  let openLink: EventLink | null = null;
  let isHidden = false;
  let listItemDepth = 0;

  function endLine(): void {
    const content = collapseWhitespace(line);
    lines.push(content && linePrefix + content);
    if (content) linePrefix = '';
    if (openLink) openLink.label += ' ';
    line = '';
  }

  function separateBlock(tagName: string): void {
    const isParagraph = PARAGRAPH_TAG_PATTERN.test(tagName);
    if ((isParagraph || LINE_TAG_PATTERN.test(tagName)) && line.trim()) endLine();
    if (isParagraph && listItemDepth === 0) endLine();
  }

  new Parser({
    onopentag(tagName, attributes) {
      separateBlock(tagName);
      if (HIDDEN_TAGS.has(tagName)) isHidden = true;
      if (tagName === 'br') endLine();
      if (tagName === 'td' || tagName === 'th') line += ' ';
      if (tagName === 'a') openLink = { label: '', url: attributes.href?.trim() ?? '' };
      if (tagName === 'li') {
        listItemDepth++;
        linePrefix = BULLET;
      }
    },
    ontext(chunk) {
      if (isHidden) return;
      if (openLink) openLink.label += chunk;
      const content = line ? chunk : chunk.trimStart();
      const segments = keepsNewlines ? content.split('\n') : [content];
      segments.forEach((segment, index) => {
        if (index > 0) endLine();
        line += segment;
      });
    },
    onclosetag(tagName) {
      separateBlock(tagName);
      if (HIDDEN_TAGS.has(tagName)) isHidden = false;
      if (tagName === 'li') {
        listItemDepth--;
        linePrefix = '';
      }
      if (tagName === 'a' && openLink) {
        links.push({
          label: collapseWhitespace(openLink.label) || openLink.url,
          url: openLink.url,
        });
        openLink = null;
      }
    },
  }).end(html);
  endLine();

  return {
    text: lines
      .join('\n')
      .replace(/\n{3,}/g, '\n\n')
      .trim(),
    links,
  };
}

function collapseWhitespace(text: string): string {
  // No-break spaces are kept, because French punctuation depends on them.
  return text.replace(/[ \t\n]+/g, ' ').trim();
}

function findBareLinks(text: string): EventLink[] {
  return parseTextSpans(text).flatMap((span) =>
    span.kind === 'url' ? { label: span.url, url: span.url } : [],
  );
}
