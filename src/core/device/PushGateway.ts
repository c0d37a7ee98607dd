export interface PushNotification {
  text: string;
  /** The app's address of the record that it is about. */
  link: string;
  /** True when the person tapped it, and false when it arrived while they were in the app. */
  wasOpened: boolean;
}

/** Delivery of notifications to this device. No push vendor is built in: an entry hands one in. */
export interface PushGateway {
  register(member: {uid: string; workspaceId: string}): Promise<void>;
  /** Returns a function that stops listening. */
  onNotification(handler: (notification: PushNotification) => void): () => void;
  unregister(): Promise<void>;
}
