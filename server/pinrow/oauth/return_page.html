<!doctype html>
<html lang="$language">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Pinrow</title>
    <style>
      body {
        display: grid;
        place-content: center;
        gap: 8px;
        min-height: 90vh;
        margin: 0 24px;
        font-family: system-ui, sans-serif;
        text-align: center;
      }
      a {
        padding: 16px 32px;
        border-radius: 14px;
        background: CanvasText;
        color: Canvas;
        font-weight: 600;
        text-decoration: none;
      }
      a:active {
        opacity: 0.7;
      }
    </style>
  </head>
  <body>
    <h1>$title</h1>
    <a href="$return_url">$button_label</a>
  </body>
</html>
