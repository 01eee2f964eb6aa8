import type { Writable } from 'node:stream';

const CHUNK_CHARACTERS = 128 * 1024;

/** Sends a page's JSON in chunks, so that one is compressed while the database makes the next. */
export class PageWriter {
  private unsent = '{';
  private separator = '';

  constructor(private readonly response: Writable) {}

  beginList(name: string): void {
    this.unsent += `"${name}":[`;
    this.separator = '';
  }

  addRecord(json: string): void {
    this.unsent += this.separator + json;
    this.separator = ',';
    if (this.unsent.length < CHUNK_CHARACTERS) return;
    // A page is small enough to wait in memory, so a slow caller holds no database connection.
    this.response.write(this.unsent);
    this.unsent = '';
  }

  endList(): void {
    this.unsent += '],';
  }

  /** With the fields that follow the lists. */
  end(fields: object): void {
    this.response.end(this.unsent + JSON.stringify(fields).slice(1));
  }
}
