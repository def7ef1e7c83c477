// The parts of Notion's responses that Pinrow reads.

export type RichText = readonly { readonly plain_text: string }[];

export interface NotionList<Item> {
  /** A result that the connection may not read holds only its id. */
  readonly results: readonly (Item | { readonly id: string })[];
  readonly next_cursor: string | null;
  readonly request_status?: { readonly type: 'complete' | 'incomplete' };
}

/** A file, a cover or an icon. One of its sources is present. */
export interface NotionFile {
  readonly name?: string;
  readonly file?: { readonly url: string };
  readonly external?: { readonly url: string };
  readonly custom_emoji?: { readonly url: string };
  readonly emoji?: string;
}

export interface NotionUser {
  readonly name?: string | null;
  readonly person?: { readonly email?: string };
}

interface NotionDate {
  readonly start: string;
  readonly end: string | null;
}

export interface NotionPlace {
  readonly lat: number;
  readonly lon: number;
  readonly name?: string | null;
  readonly address?: string | null;
}

interface Option {
  readonly name: string;
}

interface PayloadsByType {
  title: RichText;
  rich_text: RichText;
  number: number | null;
  checkbox: boolean;
  select: Option | null;
  status: Option | null;
  multi_select: readonly Option[];
  date: NotionDate | null;
  created_time: string;
  last_edited_time: string;
  url: string | null;
  email: string | null;
  phone_number: string | null;
  people: readonly NotionUser[];
  created_by: NotionUser;
  last_edited_by: NotionUser;
  files: readonly NotionFile[];
  relation: readonly { readonly id: string }[];
  formula: PropertyValue;
  rollup: PropertyValue;
  unique_id: { readonly prefix: string | null; readonly number: number | null };
  place: NotionPlace | null;
  verification: { readonly state: string } | null;
  // Only formulas and rollups give the remaining types.
  string: string | null;
  boolean: boolean | null;
  array: readonly PropertyValue[];
}

/** `{ type: 'number', number: 5 }`: the payload's key is the type's name. */
export type PropertyValue = {
  [Type in keyof PayloadsByType]: { readonly type: Type } & Pick<PayloadsByType, Type>;
}[keyof PayloadsByType];

export interface PropertySchema {
  /** Already percent-encoded. */
  readonly id: string;
  readonly name: string;
  readonly type: string;
  readonly number?: { readonly format: string };
  readonly select?: { readonly options: readonly Option[] };
  readonly status?: { readonly options: readonly Option[] };
  readonly multi_select?: { readonly options: readonly Option[] };
  readonly relation?: { readonly data_source_id: string };
  readonly formula?: { readonly expression: string };
}

export interface NotionDataSource {
  readonly id: string;
  readonly title: RichText;
  readonly last_edited_time: string;
  readonly in_trash: boolean;
  readonly parent: { readonly database_id: string };
  readonly properties: Readonly<Record<string, PropertySchema>>;
}

export interface NotionDatabase {
  readonly id: string;
  readonly title: RichText;
  readonly description: RichText;
  readonly last_edited_time: string;
  readonly in_trash: boolean;
  readonly data_sources: readonly { readonly id: string; readonly name: string }[];
}

export interface NotionPage {
  readonly id: string;
  readonly cover: NotionFile | null;
  readonly icon: NotionFile | null;
  readonly properties: Readonly<Record<string, PropertyValue & { readonly id: string }>>;
}
