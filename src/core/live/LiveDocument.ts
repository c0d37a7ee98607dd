import {onSnapshot, type DocumentReference} from 'firebase/firestore';
import {LiveSource, rowOf, type SourceOptions} from './LiveSource';

export class LiveDocument extends LiveSource {
  private unsubscribe?: () => void;

  constructor(
    options: SourceOptions,
    private readonly reference: DocumentReference,
  ) {
    const cached = options.copy.rowsOf(options.path).get(reference.id);
    super(options, cached ? [cached] : options.copy.read(options.key));
  }

  protected listen() {
    this.unsubscribe = onSnapshot(
      this.reference,
      {includeMetadataChanges: true},
      snapshot => {
        const {fromCache, hasPendingWrites} = snapshot.metadata;
        // The user's own change counts at once, with or without a connection.
        this.receive(snapshot.exists() ? [rowOf(snapshot)] : [], {
          fromCache: fromCache && !hasPendingWrites,
        });
      },
      this.fail,
    );
  }

  protected unlisten() {
    this.unsubscribe?.();
  }
}
