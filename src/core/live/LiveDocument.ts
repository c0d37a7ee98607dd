import {documentId, onSnapshot, query, where, type DocumentReference} from 'firebase/firestore';
import {LiveSource, rowOf, type SourceOptions} from './LiveSource';

export class LiveDocument extends LiveSource {
  private unsubscribe?: () => void;

  /** `canQuery` says whether the security rules allow a query on the document's collection. */
  constructor(
    options: SourceOptions,
    private readonly reference: DocumentReference,
    private readonly canQuery: boolean,
  ) {
    const cachedRow = options.copy.rowsOf(options.path).get(reference.id);
    super(options, cachedRow ? [cachedRow] : options.copy.read(options.key));
  }

  protected listen() {
    this.unsubscribe = this.canQuery ? this.listenToQuery() : this.listenToDocument();
  }

  protected unlisten() {
    this.unsubscribe?.();
  }

  /**
   * A document listener marks a missing document as deleted at each snapshot's read time, and then
   * ignores a creation that the Firestore emulator delivers after that snapshot. A query does not.
   */
  private listenToQuery() {
    return onSnapshot(
      query(this.reference.parent, where(documentId(), '==', this.reference.id)),
      {includeMetadataChanges: true},
      snapshot => this.receive(snapshot.docs.map(rowOf), {fromCache: snapshot.metadata.fromCache}),
      this.fail,
    );
  }

  private listenToDocument() {
    return onSnapshot(
      this.reference,
      {includeMetadataChanges: true},
      snapshot => {
        const {fromCache, hasPendingWrites} = snapshot.metadata;
        // A local write applies at once, with or without a connection.
        this.receive(snapshot.exists() ? [rowOf(snapshot)] : [], {
          fromCache: fromCache && !hasPendingWrites,
        });
      },
      this.fail,
    );
  }
}
