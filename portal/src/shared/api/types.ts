import type { components, operations } from '../../../../src/shared/api/generated/schema';

export type { paths } from '../../../../src/shared/api/generated/schema';

export type Schemas = components['schemas'];
export type QueryParameters<Operation extends keyof operations> = NonNullable<
  operations[Operation]['parameters']['query']
>;

export type ErrorCode = Schemas['ErrorCode'];
export type Role = Schemas['Role'];
export type Site = Schemas['SiteDetail'];
export type Conveyor = Schemas['ConveyorDetail'];
export type Outcome = Schemas['Outcome'];
export type SiteEvent = Schemas['Event'];
export type AlertDelivery = Schemas['AlertDelivery'];

export interface ListPage<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface CountedPage<Item> extends ListPage<Item> {
  totalCount: number;
}

export interface PageRequest {
  cursor?: string;
  limit: number;
}
