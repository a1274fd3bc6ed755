import { getNaturalSortKey } from '../utils/text';

const SEPARATOR_PATTERN = /[\s\-_./]/g;
const LEADING_ZEROS_PATTERN = /(^|\D)0+(?=\d)/g;

/** "C-0932" has the compact code "c0932" and the short code "c932". Search matches either. */
export function getStationKeys(code: string) {
  const lowerCaseCode = code.toLowerCase();
  return {
    sortKey: getNaturalSortKey(code),
    compactCode: lowerCaseCode.replace(SEPARATOR_PATTERN, ''),
    shortCode: lowerCaseCode.replace(LEADING_ZEROS_PATTERN, '$1').replace(SEPARATOR_PATTERN, ''),
  };
}
