import { LinkifyIt } from 'linkify-it';
import tlds from 'tlds' with { type: 'json' };

const linkify = new LinkifyIt({ fuzzyLink: true, fuzzyEmail: true }).tlds(tlds);

const MARKDOWN_LINK = /!?\[([^[\]]*)\]\((?:[^()]|\([^()]*\))*\)/g;
const HTML_ANCHOR_TAG = /<\/?a\b[^<>]*>/gi;
// Covers app schemes and hosts that linkify-it does not recognize.
const URL_WITH_SCHEME = /\b[a-z][a-z\d+-]{0,30}:\/\/[^\s<>]*[^\s<>.,;:!?)\]]/gi;
// "Rinse well.Do not scrub" lacks a space; it does not name the host well.do.
const JOINED_SENTENCES = /^[a-z]+\.(?!Com|Net|Org)[A-Z][a-z]+$/;

function removeBareLinks(text) {
  // linkify-it misses a host next to these characters. Spaces of equal length keep the indexes.
  const spacedText = text.replace(/[`*]|:(?=[a-z])/gi, ' ');
  const matches = (linkify.match(spacedText) ?? []).filter(
    ({ raw }) => !JOINED_SENTENCES.test(raw),
  );
  return matches.reduceRight(
    (result, { index, lastIndex }) => result.slice(0, index) + result.slice(lastIndex),
    text,
  );
}

/** Removes URLs, host names and email addresses. A Markdown or HTML link keeps its label. */
export function removeLinks(text) {
  const result = removeBareLinks(
    text.replace(MARKDOWN_LINK, '$1').replace(HTML_ANCHOR_TAG, '').replace(URL_WITH_SCHEME, ''),
  );
  if (result === text) return text;
  // Tidying can join the remains into another link, so the result is checked again.
  return removeLinks(
    result
      .replace(/\( *\)|< *>|\[ *\]|""|“”|``|\*{4}/g, '')
      .replace(/ {2,}/g, ' ')
      .replace(/ (?=[.,;:!?](?:\s|$))/g, ''),
  );
}

export function hasLink(text) {
  return removeLinks(text) !== text;
}
