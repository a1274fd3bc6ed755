export interface LabelTarget {
  siteId: string;
  kind: 'conveyor' | 'station';
  id: string;
}

// Some camera apps change the scheme's letter case, or append a slash or a query.
const LABEL_PREFIX_PATTERN = /^beltround:\/\/sites\//i;
const TARGET_PATTERN = /^(\d+)\/(conveyor|station)s\/(\d+)\/?(?:[?#].*)?$/;

/** False for other apps' codes, and for the sign-in redirect, `beltround://auth`. */
export function isLabelLink(text: string): boolean {
  return LABEL_PREFIX_PATTERN.test(text);
}

/** Null unless `link` has one of the two forms that the server prints. */
export function parseLabelLink(link: string): LabelTarget | null {
  if (!isLabelLink(link)) return null;
  const [, siteId, kind, id] = TARGET_PATTERN.exec(link.replace(LABEL_PREFIX_PATTERN, '')) ?? [];
  return siteId && id ? { siteId, kind: kind as LabelTarget['kind'], id } : null;
}
