<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Quipstash</title>
    <link rel="stylesheet" href="./style.css" />
    <script type="module" src="./main.ts"></script>
  </head>
  <body>
    <header>
      <img src="../../../../frontend/assets/logo.svg" alt="" width="32" height="32" />
      <h1>Quipstash</h1>
      <button id="unpair" type="button" class="text" hidden>Unpair</button>
    </header>
    <main>
      <form id="pairing" hidden>
        <p>On your phone, open Quipstash and go to Settings, then Browser extension, to get a code.</p>
        <label for="code">Pairing code</label>
        <input
          id="code"
          placeholder="XXXX-XXXX"
          autocomplete="off"
          spellcheck="false"
          aria-describedby="pairing-error"
        />
        <p id="pairing-error" role="alert"></p>
        <button id="pair">Pair this browser</button>
      </form>
      <div id="paired" hidden>
        <p id="unpairing-error" role="alert"></p>
        <p>Paired. Right-click a picture or video and choose <strong>Save to Quipstash</strong>.</p>
        <h2 id="saves-heading">Recent saves</h2>
        <p id="no-saves" class="card">Nothing yet.</p>
        <ul id="saves" class="card" aria-labelledby="saves-heading" tabindex="0"></ul>
        <div id="site-access" hidden>
          <p>Some sites' media can be saved only with access to all sites.</p>
          <button id="allow-sites" type="button" class="text">Allow</button>
        </div>
      </div>
    </main>
    <template id="save-template">
      <li>
        <strong></strong>
        <p class="detail"></p>
        <p class="source"></p>
      </li>
    </template>
  </body>
</html>
