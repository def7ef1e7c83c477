import { strFromU8, unzipSync } from 'fflate';

import { writeSheetCell } from '@/dev/provider-servers/sheet-cells';
import { parseNumberPattern } from '@/dev/provider-servers/spreadsheet-cells';
import {
  createSheet,
  type StoredCell,
  type StoredFormat,
  type StoredSheet,
} from '@/dev/provider-servers/store';
import { parseColumnLetters } from '@/services/sources/spreadsheet/a1-notation';
import { convertSerialToIso } from '@/services/sources/spreadsheet/serial-date';

const SHORT_DATE_FORMAT_ID = '14';

interface XmlElement {
  attributes: Record<string, string>;
  content: string;
}

function decodeEntities(text: string): string {
  return text.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(Number(code)));
}

function findElements(xml: string, name: string): XmlElement[] {
  const pattern = new RegExp(`<${name}\\b([^>]*?)(?:/>|>(.*?)</${name}>)`, 'gs');
  return [...xml.matchAll(pattern)].map(([, attributeText, content = '']) => {
    const pairs = [...attributeText.matchAll(/(\w+)="([^"]*)"/g)];
    const attributes = Object.fromEntries(
      pairs.map(([, key, text]) => [key, decodeEntities(text)]),
    );
    return { attributes, content };
  });
}

function parseStyles(xml: string): Partial<StoredFormat>[] {
  const customFormats = findElements(xml, 'numFmt').map(({ attributes }) => attributes);
  return findElements(findElements(xml, 'cellXfs')[0].content, 'xf').map(({ attributes }) => {
    if (attributes.numFmtId === SHORT_DATE_FORMAT_ID) {
      return { type: 'date' };
    }
    const customFormat = customFormats.find(({ numFmtId }) => numFmtId === attributes.numFmtId);
    return customFormat ? parseNumberPattern(customFormat.formatCode) : {};
  });
}

function parseCell({ attributes, content }: XmlElement, format: Partial<StoredFormat>): StoredCell {
  const text = decodeEntities(content.replace(/<[^>]*>/g, ''));
  if (content.startsWith('<f>')) {
    return { ...format, value: null, formula: `=${text}` };
  }
  if (attributes.t !== 'n') {
    return { value: attributes.t === 'b' ? text === '1' : text };
  }
  return {
    ...format,
    value: format.type === 'date' ? convertSerialToIso(Number(text)) : Number(text),
  };
}

/** Reads the subset of the .xlsx format that the app writes. Throws on any other content. */
export function parseWorkbook(content: Uint8Array): { sheet: StoredSheet; definedNames: string[] } {
  const parts = unzipSync(content);
  const workbook = strFromU8(parts['xl/workbook.xml']);
  const formats = parseStyles(strFromU8(parts['xl/styles.xml']));
  const { name } = findElements(workbook, 'sheet')[0].attributes;
  const sheet = createSheet('excel', { name, columns: [], rows: [] });
  for (const element of findElements(strFromU8(parts['xl/worksheets/sheet1.xml']), 'c')) {
    const [letters, rowNumber] = element.attributes.r.split(/(\d+)/);
    const position = { rowIndex: Number(rowNumber) - 1, columnIndex: parseColumnLetters(letters) };
    writeSheetCell(
      'excel',
      sheet,
      position,
      parseCell(element, formats[Number(element.attributes.s)]),
    );
  }
  const definedNames = findElements(workbook, 'definedName').map(
    ({ attributes }) => attributes.name,
  );
  return { sheet, definedNames };
}
