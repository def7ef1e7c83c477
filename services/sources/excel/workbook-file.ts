import { strToU8, zipSync } from 'fflate';

import type { CellValue } from '@/engine/table/table';
import type { TemplateColumn, TemplateTable } from '@/engine/templates/template-table';
import { getCellAddress } from '@/services/sources/spreadsheet/a1-notation';
import {
  getNumberPattern,
  getTemplateFormula,
  getTemplateValue,
} from '@/services/sources/spreadsheet/template-cells';

const SCHEMA_URL = 'http://schemas.openxmlformats.org';
const MAIN_NAMESPACE = `${SCHEMA_URL}/spreadsheetml/2006/main`;
const RELATIONSHIP_NAMESPACE = `${SCHEMA_URL}/officeDocument/2006/relationships`;
const PART_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';

export const XLSX_CONTENT_TYPE = `${PART_TYPE_PREFIX}.sheet`;

/** Format 14 is the short date of the reader's locale, and 49 is text. */
const BUILT_IN_FORMAT_IDS: Partial<Record<TemplateColumn['type'], number>> = {
  date: 14,
  phone: 49,
};
const FIRST_CUSTOM_FORMAT_ID = 164;
const HEADER_STYLE_INDEX = 1;
const FIRST_COLUMN_STYLE_INDEX = 2;
const COLUMN_WIDTH = 22;
const MAX_SHEET_NAME_LENGTH = 31;

function escapeXml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function createCell(attributes: string, value: CellValue): string {
  if (typeof value === 'string') {
    return `<c ${attributes} t="inlineStr"><is><t>${escapeXml(value)}</t></is></c>`;
  }
  const type = typeof value === 'boolean' ? 'b' : 'n';
  return value === null ? '' : `<c ${attributes} t="${type}"><v>${Number(value)}</v></c>`;
}

function createExampleRow(table: TemplateTable, rowIndex: number): string {
  const sheetRowIndex = rowIndex + 1;
  const cells = table.columns.map((column, columnIndex) => {
    const address = getCellAddress(sheetRowIndex, columnIndex);
    const attributes = `r="${address}" s="${FIRST_COLUMN_STYLE_INDEX + columnIndex}"`;
    const formula = getTemplateFormula(table, rowIndex, column);
    return formula === null
      ? createCell(attributes, getTemplateValue(table, rowIndex, column))
      : `<c ${attributes}><f>${formula}</f></c>`;
  });
  return `<row r="${sheetRowIndex + 1}">${cells.join('')}</row>`;
}

function createWorksheet(table: TemplateTable): string {
  const columns = table.columns.map((_, index) => {
    const range = `min="${index + 1}" max="${index + 1}"`;
    const style = FIRST_COLUMN_STYLE_INDEX + index;
    return `<col ${range} width="${COLUMN_WIDTH}" style="${style}" customWidth="1"/>`;
  });
  const headerCells = table.columns.map(({ name }, index) =>
    createCell(`r="${getCellAddress(0, index)}" s="${HEADER_STYLE_INDEX}"`, name),
  );
  const rows = table.rows.map((_, rowIndex) => createExampleRow(table, rowIndex));
  return `<worksheet xmlns="${MAIN_NAMESPACE}">
    <sheetViews><sheetView workbookViewId="0">
      <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
    </sheetView></sheetViews>
    <cols>${columns.join('')}</cols>
    <sheetData><row r="1">${headerCells.join('')}</row>${rows.join('')}</sheetData>
  </worksheet>`;
}

function createStyles(table: TemplateTable): string {
  const customFormats: string[] = [];
  const columnStyles = table.columns.map((column) => {
    const pattern = getNumberPattern(table, column);
    let formatId = BUILT_IN_FORMAT_IDS[column.type] ?? 0;
    if (pattern !== null) {
      formatId = FIRST_CUSTOM_FORMAT_ID + customFormats.length;
      customFormats.push(`<numFmt numFmtId="${formatId}" formatCode="${escapeXml(pattern)}"/>`);
    }
    return `<xf numFmtId="${formatId}" fontId="0" xfId="0" applyNumberFormat="1"/>`;
  });
  return `<styleSheet xmlns="${MAIN_NAMESPACE}">
    <numFmts count="${customFormats.length}">${customFormats.join('')}</numFmts>
    <fonts count="2">
      <font><sz val="11"/><name val="Calibri"/></font>
      <font><b/><sz val="11"/><name val="Calibri"/></font>
    </fonts>
    <fills count="2">
      <fill><patternFill patternType="none"/></fill>
      <fill><patternFill patternType="gray125"/></fill>
    </fills>
    <borders count="1"><border/></borders>
    <cellStyleXfs count="1"><xf/></cellStyleXfs>
    <cellXfs count="${FIRST_COLUMN_STYLE_INDEX + columnStyles.length}">
      <xf numFmtId="0" fontId="0" xfId="0"/>
      <xf numFmtId="0" fontId="1" xfId="0" applyFont="1"/>
      ${columnStyles.join('')}
    </cellXfs>
    <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
  </styleSheet>`;
}

function createWorkbook(table: TemplateTable, markerName: string): string {
  const sheetName = table.sheetName.replace(/[/\\?*:[\]]/g, ' ').slice(0, MAX_SHEET_NAME_LENGTH);
  return `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">
    <bookViews><workbookView/></bookViews>
    <sheets><sheet name="${escapeXml(sheetName)}" sheetId="1" r:id="worksheet"/></sheets>
    <definedNames><definedName name="${markerName}">1</definedName></definedNames>
    <calcPr fullCalcOnLoad="1"/>
  </workbook>`;
}

function createRelationships(targetsByType: Record<string, string>): string {
  const relationships = Object.entries(targetsByType).map(
    ([type, target]) =>
      `<Relationship Id="${type}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${SCHEMA_URL}/package/2006/relationships">
    ${relationships.join('')}
  </Relationships>`;
}

const CONTENT_TYPES = `<Types xmlns="${SCHEMA_URL}/package/2006/content-types">
  <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
  <Default Extension="xml" ContentType="application/xml"/>
  <Override PartName="/xl/workbook.xml" ContentType="${PART_TYPE_PREFIX}.sheet.main+xml"/>
  <Override PartName="/xl/worksheets/sheet1.xml" ContentType="${PART_TYPE_PREFIX}.worksheet+xml"/>
  <Override PartName="/xl/styles.xml" ContentType="${PART_TYPE_PREFIX}.styles+xml"/>
</Types>`;

/** Writes `table` as an .xlsx file (ECMA-376) that has the defined name `markerName`. */
export function createWorkbookFile(table: TemplateTable, markerName: string): Uint8Array {
  const encodePart = (xml: string): Uint8Array => strToU8(XML_DECLARATION + xml);
  const workbookTargets = { worksheet: 'worksheets/sheet1.xml', styles: 'styles.xml' };
  return zipSync({
    '[Content_Types].xml': encodePart(CONTENT_TYPES),
    '_rels/.rels': encodePart(createRelationships({ officeDocument: 'xl/workbook.xml' })),
    'xl/_rels/workbook.xml.rels': encodePart(createRelationships(workbookTargets)),
    'xl/workbook.xml': encodePart(createWorkbook(table, markerName)),
    'xl/styles.xml': encodePart(createStyles(table)),
    'xl/worksheets/sheet1.xml': encodePart(createWorksheet(table)),
  });
}
