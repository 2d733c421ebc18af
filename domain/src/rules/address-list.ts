import { z } from 'zod';
import { emailField } from '../schemas/auth';

export interface AddressEntry {
  /** The part of the input that the entry was read from. */
  text: string;
  /** Null when the status is `invalid`. */
  email: string | null;
  status: 'new' | 'invalid' | 'repeated';
}

const CELL_PATTERN = /(?:"[^"\t]*"|[^,;\t])+/g;
const HEADING_PATTERN = /^"?((crew|seafarer|personal|contact) )?(e-?)?mails?([ _]?(address(es)?|id))?:?"?$/i;
/** Also matches a mistyped address, which must be reported rather than skipped as a name. */
const ADDRESS_LIKE_PATTERN = /[@<]|\.[a-z]{2,}$/;
/** Captures the content of angle brackets, and consumes a quoted display name before them. */
const BRACKETED_ADDRESS_PATTERN = /(?:"[^"<>]*" ?)?<([^<>]*)>/g;
/** In `ana cruz@example.com`, the first word can be part of the address. */
const SPLIT_ADDRESS_PATTERN = /^[a-z][\w.+-]* [^\s@]+@[^@]*$/;
const SURROUNDING_PUNCTUATION_PATTERN = /^["'“‘([<]{1,5}|["'”’)\]>.,;:!?]{1,5}$/g;
const MAILTO_PATTERN = /^mailto:([^?]*).*/i;

function splitRows(text: string): string[][] {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/ +/g, ' ')
    .split(/[\n\r\u2028\u2029]/)
    .map((line) => (line.match(CELL_PATTERN) ?? []).map((cell) => cell.trim()))
    .map((cells) => cells.filter((cell) => cell !== '' && cell !== '""'))
    .filter((cells) => cells.length > 0);
}

function isAddressLike(text: string): boolean {
  return ADDRESS_LIKE_PATTERN.test(text);
}

function isHeaderRow(cells: string[]): boolean {
  return !cells.some(isAddressLike) && cells.some((cell) => HEADING_PATTERN.test(cell));
}

/** A table has a header of several columns, or several rows that hold other cells beside an address. */
function hasExtraColumns(rows: string[][]): boolean {
  const wideRows = rows.filter((cells) => cells.length > 1 && !cells.every(isAddressLike));
  const hasDisplayNames = wideRows.flat().some((cell) => cell.includes('<'));
  return wideRows.some(isHeaderRow) || (wideRows.length > 1 && !hasDisplayNames);
}

function parseEmail(text: string): string | null {
  const address = text.trim().replace(SURROUNDING_PUNCTUATION_PATTERN, '').replace(MAILTO_PATTERN, '$1');
  // Validation errors are costly to build, and a paste can hold thousands of words.
  return z.regexes.email.test(address) ? (emailField.safeParse(address).data ?? null) : null;
}

/** Returns each address in `cell`, or the whole cell when it holds no valid one. */
function extractCandidates(cell: string): string[] {
  if (!cell.includes('<') && SPLIT_ADDRESS_PATTERN.test(cell)) return [cell];

  const bracketedTexts = Array.from(cell.matchAll(BRACKETED_ADDRESS_PATTERN), ([, content = '']) => content);
  const bracketedEmails = new Set(bracketedTexts.map(parseEmail).filter(Boolean));
  const bareTexts = cell
    .replace(BRACKETED_ADDRESS_PATTERN, ' ')
    .split(/[ ,;|]/)
    .filter((word) => (bracketedTexts.length > 0 ? word.includes('@') : isAddressLike(word)))
    // A mail program repeats the address as the display name of a contact that has none.
    .filter((word) => !bracketedEmails.has(parseEmail(word)));
  const candidates = [...bareTexts, ...bracketedTexts];
  return candidates.some(parseEmail) ? candidates : [cell];
}

function listRowCandidates(cells: string[], isTable: boolean): string[] {
  if (!cells.some(isAddressLike)) return [cells.join(', ')];
  return (isTable ? cells.filter(isAddressLike) : cells).flatMap(extractCandidates);
}

/** Outlook separates recipients with semicolons and leaves `Cruz, Ana <ana@example.com>` unquoted. */
function quoteDisplayNames(text: string): string {
  return text.replace(/(^|;)([\p{L}\p{M} '-]{1,60},[\p{L}\p{M} .'-]{1,60})</gmu, '$1"$2"<');
}

/**
 * Reads spreadsheet rows or a mail program's recipient list, in input order.
 * Only headers, display names and the other columns of a row with an address yield no entry.
 */
export function parseAddressList(text: string): AddressEntry[] {
  const rows = splitRows(quoteDisplayNames(text));
  const isTable = text.includes('\t') || hasExtraColumns(rows);
  const seenEmails = new Set<string>();

  return rows
    .filter((cells) => !isHeaderRow(cells))
    .flatMap((cells) => listRowCandidates(cells, isTable))
    .map((candidate): AddressEntry => {
      const email = parseEmail(candidate);
      if (email === null) return { text: candidate, email, status: 'invalid' };
      const status = seenEmails.has(email) ? 'repeated' : 'new';
      seenEmails.add(email);
      return { text: candidate, email, status };
    });
}
