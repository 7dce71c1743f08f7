export interface Message {
  to: string;
  /** The sign-in code that the text holds, for the demo inbox. */
  code?: string;
  subject: string;
  text: string;
}

export type Sender = (message: Message) => Promise<void>;

/** How messages leave. A seller without an SMS gateway offers e-mail only. */
export interface Senders {
  email: Sender;
  phone?: Sender;
}
