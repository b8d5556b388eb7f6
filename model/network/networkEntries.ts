import { createTextMatcher, sortByText } from '../common/textSearch';
import type { RecordTables } from '../sync/RecordTable';
import { getBlockId } from './block';
import { getOtherUserId, type Connection } from './connection';
import type { Musician } from './musician';

type NetworkTables = Pick<
  RecordTables,
  'block' | 'connection' | 'contact' | 'musician'
>;

/** How a musician relates to the user, in the order of display. */
const RELATIONS = [
  'incoming',
  'connected',
  'outgoing',
  'contact',
  'none',
] as const;
export type Relation = (typeof RELATIONS)[number];

export interface NetworkEntry extends Musician {
  relation: Relation;
  /** Undefined for the relations `contact` and `none`. */
  connection: Connection | undefined;
}

/** A declined request still reads as outgoing to its sender, who is not told of the answer. */
function getRelation(connection: Connection, userId: string): Relation {
  if (connection.status === 'accepted') {
    return 'connected';
  }
  return connection.ownerId === userId ? 'outgoing' : 'incoming';
}

/** Returns the connections by the other user's id, without the requests that `userId` declined. */
function indexConnections(
  tables: NetworkTables,
  userId: string,
): Map<string, Connection> {
  return new Map(
    tables.connection
      .listAll()
      .filter(
        ({ status, ownerId }) => status !== 'declined' || ownerId === userId,
      )
      .map(connection => [getOtherUserId(connection, userId), connection]),
  );
}

function listLinkedContacts(tables: NetworkTables): Musician[] {
  return tables.contact
    .listAll()
    .flatMap(({ linkedUserId: id, name }) =>
      id === null ? [] : { id, name, instruments: [], areaName: '' },
    );
}

/** Returns the known musicians that match `query`, and `searchResults`, by relation and name. */
export function listNetworkEntries(
  tables: NetworkTables,
  userId: string,
  query: string,
  searchResults: readonly Musician[],
): NetworkEntry[] {
  const matchesQuery = createTextMatcher(query);
  const connections = indexConnections(tables, userId);
  const linkedContacts = listLinkedContacts(tables);
  const contactIds = new Set(linkedContacts.map(({ id }) => id));
  const knownMatches = [
    ...linkedContacts.filter(({ id }) => !tables.musician.getById(id)),
    ...tables.musician.listAll().filter(({ id }) => connections.has(id)),
  ].filter(({ name, instruments, areaName }) =>
    matchesQuery([name, ...instruments, areaName].join(' ')),
  );
  // The server's order puts the user's own area first, so search results are not sorted.
  const musiciansById = new Map(
    [...sortByText(knownMatches, ({ name }) => name), ...searchResults].map(
      musician => [musician.id, musician],
    ),
  );

  const entries = [...musiciansById.values()]
    .filter(({ id }) => !tables.block.getById(getBlockId(userId, id)))
    .map((musician): NetworkEntry => {
      const connection = connections.get(musician.id);
      const fallback = contactIds.has(musician.id) ? 'contact' : 'none';
      const relation = connection ? getRelation(connection, userId) : fallback;
      return { ...musician, relation, connection };
    });
  return RELATIONS.flatMap(relation =>
    entries.filter(entry => entry.relation === relation),
  );
}
