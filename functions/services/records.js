import { v5 as createNameBasedUuid } from 'uuid';
import { decodeSnapshot } from '../domain/datetimeFields.js';

const ID_NAMESPACE = '6f0b7c52-3d1e-4c8a-9a57-0c2f5b1e7d43';

/** Returns the same UUID for the same `parts`, which makes creating a document idempotent. */
export const deriveId = (...parts) => createNameBasedUuid(parts.join('/'), ID_NAMESPACE);

const fetchSnapshot = (source, transaction) =>
  transaction ? transaction.get(source) : source.get();

/** Returns the decoded document, or null if it does not exist. */
export const readRecord = async (reference, transaction) =>
  decodeSnapshot(await fetchSnapshot(reference, transaction));

export const readRecords = async (query, transaction) =>
  (await fetchSnapshot(query, transaction)).docs.map(decodeSnapshot);

export const hasRecords = async (query, transaction) =>
  !(await fetchSnapshot(query.limit(1), transaction)).empty;

/** Yields the snapshots of `query`, reading the next page only when the consumer reaches it. */
export async function* iterateSnapshots(query, { pageSize = 100, maxPages = Infinity } = {}) {
  let pageQuery = query.limit(pageSize);
  for (let pageIndex = 0; pageIndex < maxPages; pageIndex += 1) {
    const { docs } = await pageQuery.get();
    yield* docs;
    if (docs.length < pageSize) return;
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}

export async function* iterateRecords(query, pagination) {
  for await (const snapshot of iterateSnapshots(query, pagination)) yield decodeSnapshot(snapshot);
}
