import escapeHtml from 'escape-html';
import type { FastifyReply } from 'fastify';

export interface Html {
  readonly markup: string;
}

/** A template tag that escapes every interpolated string. */
export function html(strings: TemplateStringsArray, ...values: (string | Html)[]): Html {
  const parts = values.map((value) =>
    typeof value === 'string' ? escapeHtml(value) : value.markup,
  );
  return { markup: String.raw({ raw: strings }, ...parts) };
}

const STYLE = html`<style>
  * {
    box-sizing: border-box;
  }
  body {
    margin: 0;
    background: #f1f4f5;
    color: #0b2231;
    font:
      1.0625rem/1.45 system-ui,
      sans-serif;
  }
  header {
    padding: 1rem;
    background: #0b2231;
    color: #fff;
    font-weight: 600;
    text-align: center;
  }
  main {
    max-width: 34rem;
    margin: auto;
    padding: 1rem;
    overflow-wrap: anywhere;
  }
  h1 {
    font-size: 1.75rem;
    line-height: 1.2;
  }
  h2 {
    font-size: 1.25rem;
  }
  li {
    margin: 0.5rem 0;
  }
  a {
    color: #00607a;
  }
  label {
    display: block;
    font-weight: 600;
  }
  input,
  button,
  .button {
    width: 100%;
    min-height: 3rem;
    padding: 0 0.75rem;
    border-radius: 0.5rem;
    font: inherit;
  }
  input {
    margin: 0.25rem 0 1rem;
    border: 1px solid #748893;
    font-weight: 400;
  }
  button,
  .button {
    border: 0;
    background: #00607a;
    color: #fff;
    font-weight: 600;
  }
  .button {
    display: grid;
    place-items: center;
    margin: 0.75rem 0;
    text-decoration: none;
  }
  button.danger {
    background: #c21f1f;
  }
  [role='alert'] {
    padding: 0.75rem;
    border-radius: 0.5rem;
    background: #fce9e7;
  }
</style>`;

/** Sends a web page in the product's look. */
export function sendPage(reply: FastifyReply, title: string, content: Html): FastifyReply {
  const page = html`<!doctype html>
    <html lang="en-NZ">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Offline Fishing Chart</title>
        ${STYLE}
      </head>
      <body>
        <header>Offline Fishing Chart</header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;
  return reply.type('text/html; charset=utf-8').send(page.markup);
}
