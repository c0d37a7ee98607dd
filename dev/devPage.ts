import {html} from 'hono/html';

/** The frame of the pages that the stand-ins show to a developer. */
export async function devPage(title: string, body: ReturnType<typeof html>): Promise<string> {
  const page = await html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title} · Hilanda stand-ins</title>
        <style>
          body {
            font: 15px/1.5 system-ui;
            color: #111827;
            background: #f3f4f6;
            max-width: 640px;
            margin: auto;
            padding: 16px;
          }
          section {
            background: #fff;
            border-radius: 16px;
            padding: 16px;
            margin: 12px 0;
          }
          h2 {
            font-size: 16px;
            margin: 0 0 8px;
          }
          nav a {
            margin-right: 16px;
          }
          label {
            display: block;
            margin-bottom: 8px;
          }
          input,
          select {
            display: block;
            box-sizing: border-box;
            width: 100%;
            font: inherit;
            padding: 8px;
            border: 1px solid #8892a4;
            border-radius: 8px;
          }
          button {
            font: inherit;
            color: #fff;
            background: #2563eb;
            border: 0;
            border-radius: 20px;
            padding: 8px 16px;
            margin: 4px 4px 0 0;
          }
          iframe {
            width: 100%;
            height: 380px;
            border: 0;
          }
          .bubble {
            background: #f3f4f6;
            border-radius: 16px;
            padding: 8px 12px;
            margin: 8px 0;
            overflow-wrap: anywhere;
          }
        </style>
      </head>
      <body>
        <nav>
          <a href="/">Write as a customer</a><a href="/mail">Mail</a
          ><a href="/providers">Meta and DNS</a>
        </nav>
        <h1>${title}</h1>
        ${body}
      </body>
    </html>`;
  return String(page);
}
