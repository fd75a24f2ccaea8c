<!doctype html>
<html lang="pt-BR">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Botijá</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        background: #d9d4c7;
      }
      #root {
        position: relative;
        display: flex;
        width: 100%;
        height: 100%;
        overflow: clip;
      }
      /* A text field draws its own focus border. */
      input,
      textarea {
        outline: none;
      }
      /* In a desktop window, the app is framed at a phone's size. */
      @media (min-width: 480px) {
        #root {
          width: 390px;
          max-height: 844px;
          border-radius: 28px;
          box-shadow: 0 16px 48px #2e231340;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
