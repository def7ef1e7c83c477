import { applyReplacement, getRangeExtensions } from '@/services/sources/spreadsheet/total-ranges';

test.each([
  ['=SUM(B2:B9)', '=SUM(B2:B10)'],
  ['=SUM($B$2:$B$9)', '=SUM($B$2:$B$10)'],
  ['=SUMPRODUCT(B2:B9,C2:C9)', '=SUMPRODUCT(B2:B10,C2:C10)'],
  ['=SUMIF(A2:A9;"Food";B2:B9)', '=SUMIF(A2:A10;"Food";B2:B10)'],
  ['=SUM(B2:B9)/SUM(B2:B90)', '=SUM(B2:B10)/SUM(B2:B90)'],
  ['=SUM(B2:B9)+SUM(Tax!B2:B9)', '=SUM(B2:B10)+SUM(Tax!B2:B9)'],
  ['=SUM(B2:B8)', '=SUM(B2:B8)'],
])('a new row 10 changes %s to %s', (formula, expectedFormula) => {
  expect(getRangeExtensions(formula, 9).reduce(applyReplacement, formula)).toBe(expectedFormula);
});
