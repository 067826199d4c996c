<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Waylark</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        margin: 0;
        background: #d9d9de;
        -webkit-font-smoothing: antialiased;
      }
      /* A desktop window shows the app at phone width. */
      #root {
        display: flex;
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
      }
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
