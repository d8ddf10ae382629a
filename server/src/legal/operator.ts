import { html, type Html } from '../http/page';

/** Who runs this server, as the terms and the privacy page name them. */
export interface Operator {
  name: string;
  email: string;
}

export function renderContactLink({ email }: Operator): Html {
  return html`<a href="mailto:${email}">${email}</a>`;
}
