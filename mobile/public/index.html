<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <!-- With resizes-content, the keyboard shrinks the page and so cannot cover an input. -->
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: rgb(var(--page));
        /* Each Quicksand file is already of its weight. Only the fonts of other scripts need font-weight. */
        font-synthesis: none;
      }
      #root {
        display: flex;
      }
      /* Screens behind the open one leave the keyboard's reach, but keep their layout so that going back is quick. */
      [aria-hidden='true'] .screen {
        content-visibility: hidden;
      }
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
      }
      .letters {
        position: relative;
        line-height: normal;
        white-space: pre-wrap;
        overflow-wrap: break-word;
        text-align: start;
      }
      .one-line,
      .some-lines {
        max-width: 100%;
        overflow: hidden;
        text-overflow: ellipsis;
      }
      .one-line {
        white-space: nowrap;
      }
      .some-lines {
        display: -webkit-box;
        -webkit-box-orient: vertical;
      }
      [data-drawn]::before {
        content: attr(data-drawn);
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root" role="main"></div>
  </body>
</html>
