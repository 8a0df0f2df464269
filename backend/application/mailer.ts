export interface Mail {
  readonly to: string;
  readonly subject: string;
  readonly text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}
