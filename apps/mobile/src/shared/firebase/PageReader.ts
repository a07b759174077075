import type { CollectionName } from '@eixo/domain';
import {
  collection,
  getDocs,
  limit,
  query,
  type QueryConstraint,
  type QueryDocumentSnapshot,
  startAfter,
  where,
} from 'firebase/firestore/lite';
import pLimit from 'p-limit';

import type { DataServices } from '../services/services';
import { sendRequest } from './requests';

/** A page is decoded in one JavaScript task, so a larger one delays taps and rendering. */
const DEFAULT_PAGE_SIZE = 200;

/** Collections of large documents. */
const PAGE_SIZES: Partial<Record<CollectionName, number>> = { photos: 5, taxDocumentContents: 40 };

const PAGE_TIMEOUT_MS = 60_000;

/** Android's HTTP client sends five requests per host at a time; one is left for the user's writes. */
const MAX_CONCURRENT_REQUEST_COUNT = 4;

export interface Page {
  documents: QueryDocumentSnapshot[];
  /** The last document of a full page. The last page has none. */
  nextPageAfter: QueryDocumentSnapshot | undefined;
}

/** Reads one company's documents from the server in pages. */
export class PageReader {
  private readonly limitConcurrency = pLimit(MAX_CONCURRENT_REQUEST_COUNT);

  constructor(
    private readonly services: DataServices,
    private readonly companyId: string,
  ) {}

  async readPage(name: CollectionName, constraints: QueryConstraint[]): Promise<Page> {
    const pageSize = PAGE_SIZES[name] ?? DEFAULT_PAGE_SIZE;
    const pageQuery = query(
      collection(this.services.firebase.firestore, name),
      where('companyId', '==', this.companyId),
      ...constraints,
      limit(pageSize),
    );
    const { docs } = await this.limitConcurrency(() =>
      sendRequest(this.services, () => getDocs(pageQuery), PAGE_TIMEOUT_MS),
    );
    return { documents: docs, nextPageAfter: docs[pageSize - 1] };
  }

  /** Calls `onPage` for one page at a time, in order, and requests the next page meanwhile. */
  async readAllPages(
    name: CollectionName,
    constraints: QueryConstraint[],
    onPage: (page: Page) => Promise<void>,
  ): Promise<void> {
    let page = await this.readPage(name, constraints);
    while (page.nextPageAfter) {
      [page] = await Promise.all([
        this.readPage(name, [...constraints, startAfter(page.nextPageAfter)]),
        onPage(page),
      ]);
    }
    await onPage(page);
  }
}
