import type { ComponentType } from 'react';

/** An entry of the sidebar, with its pages. `navigation/sections.ts` lists them. */
export interface Section {
  label: string;
  icon: string;
  /** Such as "/events". */
  path: string;
  /** Pages in `setup` are for administrators only. */
  group: 'work' | 'setup';
  /** Loads each page by its path below `path`; the key of the section's own page is "". */
  pages: Record<string, () => Promise<ComponentType>>;
  /** Whether the pages also work for a user who has no site. */
  isSiteOptional?: boolean;
  /** Shown after the label. */
  Badge?: ComponentType;
}
