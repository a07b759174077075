import {
  collection,
  type Firestore,
  getDocsFromServer,
  limit,
  type Query,
  query,
  type QueryConstraint,
  type QueryDocumentSnapshot,
  startAfter,
  where,
} from 'firebase/firestore';
import pLimit from 'p-limit';

import type { CachedCollection } from '../database';

/** Larger pages stall the JavaScript thread while the SDK decodes them. */
export const PAGE_SIZE = 100;

/** Most queries match fewer documents than this, and so need one round trip. */
const FIRST_PAGE_SIZE = 10;

export interface Page {
  documents: QueryDocumentSnapshot[];
  /** The last document of a full page. The last page has none. */
  nextPageAfter: QueryDocumentSnapshot | undefined;
}

/**
 * Reads one company's documents in pages. The SDK decodes all the pages that arrive together in one
 * JavaScript task, so only small first pages are requested concurrently.
 */
export class PageReader {
  private readonly runExclusively = pLimit(1);

  constructor(
    private readonly firestore: Firestore,
    private readonly companyId: string,
  ) {}

  buildQuery(name: CachedCollection, constraints: QueryConstraint[]): Query {
    return query(collection(this.firestore, name), where('companyId', '==', this.companyId), ...constraints);
  }

  readPage(name: CachedCollection, constraints: QueryConstraint[]): Promise<Page> {
    return this.runExclusively(() => this.requestPage(name, constraints, PAGE_SIZE));
  }

  /** Requests each page after `onPage` has resolved for the previous one. */
  async readAllPages(
    name: CachedCollection,
    constraints: QueryConstraint[],
    onPage: (page: Page) => Promise<void>,
  ): Promise<void> {
    let page = await this.requestPage(name, constraints, FIRST_PAGE_SIZE);
    await onPage(page);
    while (page.nextPageAfter) {
      page = await this.readPage(name, [...constraints, startAfter(page.nextPageAfter)]);
      await onPage(page);
    }
  }

  private async requestPage(
    name: CachedCollection,
    constraints: QueryConstraint[],
    pageSize: number,
  ): Promise<Page> {
    const { docs } = await getDocsFromServer(this.buildQuery(name, [...constraints, limit(pageSize)]));
    return { documents: docs, nextPageAfter: docs[pageSize - 1] };
  }
}
