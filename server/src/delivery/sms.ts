export interface TextMessage {
  /** E.164. */
  to: string;
  text: string;
}

export interface Sms {
  sendText(message: TextMessage): Promise<void>;
}
