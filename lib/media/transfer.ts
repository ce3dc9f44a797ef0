import type { PutOptions } from './media-store';

export interface Transfer extends PutOptions {
  url: string;
  headers: Record<string, string>;
}

export interface Reply {
  status: number;
  body: string;
}
