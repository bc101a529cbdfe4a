<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <script>
      // Paints the saved theme's ground before the app has loaded. The app reports unreadable settings itself.
      (function (themes) {
        var theme = themes[matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light'];
        try {
          theme = themes[JSON.parse(localStorage.getItem('settings')).data.theme] || theme;
        } catch {}
        document.documentElement.style.backgroundColor = theme.ground;
        document.documentElement.style.color = theme.text;
      })(APP_THEMES);
    </script>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #failure {
        position: fixed;
        inset: 35% 24px auto;
        font:
          15px/1.4 system-ui,
          sans-serif;
        text-align: center;
      }
      #failure a {
        display: inline-block;
        padding: 12px;
        color: inherit;
      }
    </style>
  </head>
  <body>
    <noscript>Color Palette Studio needs JavaScript.</noscript>
    <div id="root"></div>
    <div id="failure" role="alert" hidden>
      <h1>Could not start</h1>
      <p id="failure-message"></p>
      <a href="">Try again</a>
    </div>
  </body>
</html>
