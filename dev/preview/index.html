<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Milli preview</title>
    <link rel="icon" href="data:," />
    <style>
      :root {
        color-scheme: light dark;
      }
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        gap: 32px;
        min-height: 100dvh;
        margin: 0;
        background: light-dark(#e9eeee, #1b2021);
        font:
          14px/1.4 system-ui,
          sans-serif;
      }
      /* `contain` keeps fixed-position content inside the frame. */
      #phone {
        display: flex;
        flex: none;
        flex-direction: column;
        width: 390px;
        height: 844px;
        margin: 16px 0 16px 8px;
        border-radius: 20px;
        box-shadow: 0 0 0 8px light-dark(#1b2021, #454e50);
        contain: strict;
      }
      [data-font-scaled] {
        font-size: var(--font-size) !important;
        line-height: var(--line-height) !important;
      }
      #controls {
        flex: 0 1 260px;
        min-width: 0;
      }
      #controls h2,
      dialog h2 {
        margin: 0 0 12px;
        font-size: 18px;
      }
      #controls fieldset {
        display: grid;
        gap: 8px;
        min-width: 0;
        margin: 0 0 12px;
        border: 1px solid light-dark(#b5c0c1, #454e50);
        border-radius: 8px;
      }
      #controls p {
        margin: 0;
      }
      #controls button,
      dialog button {
        padding: 6px 12px;
        font: inherit;
      }
      dialog {
        min-width: 240px;
        border: 0;
        border-radius: 12px;
        overflow-wrap: anywhere;
      }
      dialog::backdrop {
        background: rgb(0 0 0 / 50%);
      }
      dialog dt {
        font-weight: 600;
      }
      dialog dd {
        margin: 0 0 8px;
        white-space: pre-wrap;
      }
      dialog iframe {
        width: min(820px, 75vw);
        height: 70vh;
        border: 0;
      }
      @media (width < 600px) {
        #phone {
          width: 100vw;
          height: 100dvh;
          margin: 0;
          border-radius: 0;
          box-shadow: none;
        }
        #controls {
          display: none;
        }
      }
    </style>
  </head>
  <body>
    <main id="phone"></main>
    <div id="tools" style="display: contents"></div>
  </body>
</html>
