<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#1a1a1a" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #1a1a1a;
        /* Korean breaks between words, not between syllables. */
        word-break: keep-all;
      }
      #root {
        display: flex;
      }
      /* The ranking list keeps the reader's place itself. */
      div {
        overflow-anchor: none;
      }
      .icon {
        flex-shrink: 0;
        font-family: Icons;
        line-height: 1;
        user-select: none;
      }
      /* For components/ui/Lean.web.tsx. `:where` gives them no weight, so that any other style wins. */
      :where(.box) {
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        box-sizing: border-box;
        min-width: 0;
      }
      :where(.line) {
        text-align: start;
        font-kerning: none;
        font-variant-ligatures: none;
      }
      :where(.lines-1) {
        overflow: hidden;
        text-overflow: ellipsis;
        white-space: nowrap;
      }
      :where(.lines-2) {
        display: -webkit-box;
        -webkit-box-orient: vertical;
        -webkit-line-clamp: 2;
        overflow: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>JavaScript가 필요합니다. This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
