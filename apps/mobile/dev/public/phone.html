<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Chord Sheet Setlist</title>
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        background: #8a867f;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 32px);
        border: 0;
        border-radius: 20px;
      }
    </style>
  </head>
  <body>
    <iframe title="Chord Sheet Setlist" src="/"></iframe>
  </body>
</html>
