<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="apple-mobile-web-app-capable" content="yes" />
    <title>Wingcue</title>
    <script src="asset:main.js" defer></script>
    <link rel="stylesheet" href="asset:main.css" />
    <link rel="preload" href="asset:barlow-bold.woff2" as="font" crossorigin />
    <link rel="icon" href="asset:icon.svg" />
  </head>
  <body>
    <noscript
      >Wingcue needs JavaScript. Turn it on, then reload this page.</noscript
    >
    <div id="screen"></div>
    <audio id="chime" src="asset:chime.wav" preload="none"></audio>

    <!-- Icons from Lucide (ISC licence). Safari 12.0 needs the xlink prefix. -->
    <svg class="sprite" aria-hidden="true">
      <path
        id="icon-monitor"
        d="M4 3h16a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H4a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2M8 21h8M12 17v4"
      />
      <path
        id="icon-phone"
        d="M8 2h8a2 2 0 0 1 2 2v16a2 2 0 0 1-2 2H8a2 2 0 0 1-2-2V4a2 2 0 0 1 2-2M12 18h.01"
      />
      <path
        id="icon-fullscreen"
        d="M8 3H5a2 2 0 0 0-2 2v3M21 8V5a2 2 0 0 0-2-2h-3M3 16v3a2 2 0 0 0 2 2h3M16 21h3a2 2 0 0 0 2-2v-3"
      />
      <path
        id="icon-bell"
        d="M10.3 21a2 2 0 0 0 3.4 0M3.3 15.3A1 1 0 0 0 4 17h16a1 1 0 0 0 .7-1.7C19.4 14 18 12.5 18 8A6 6 0 0 0 6 8c0 4.5-1.4 6-2.7 7.3"
      />
      <path
        id="icon-vibrate"
        d="m2 8 2 2-2 2 2 2-2 2M22 8l-2 2 2 2-2 2 2 2M10 5h4a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2h-4a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2"
      />
      <path
        id="icon-leave"
        d="m16 17 5-5-5-5M21 12H9M9 21H5a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2h4"
      />
      <path
        id="icon-hourglass"
        d="M5 22h14M5 2h14M17 22v-5L7 7V2M7 22v-5L17 7V2"
      />
      <path
        id="icon-alert"
        d="M12 2a10 10 0 0 1 0 20 10 10 0 0 1 0-20M12 8v4M12 16h.01"
      />
    </svg>

    <template id="page">
      <div class="page">
        <div class="page-content">
          <header class="brand">
            <img src="asset:icon.svg" alt="" />Wingcue
          </header>
          <main class="columns" data-part="columns"></main>
        </div>
      </div>
    </template>

    <template id="hero">
      <section class="hero">
        <div class="sample-stage numerals" aria-hidden="true">
          <span class="sample-timer">5:00</span>
          <span class="sample-page">1 / 40</span>
        </div>
        <p class="hero-title">Make this screen a stage display</p>
        <p>Time, page and notes, run from a phone.</p>
      </section>
    </template>

    <template id="landing">
      <section class="card">
        <div class="code-tile">
          <h1 class="overline">Join session</h1>
          <p class="numerals" data-part="code"></p>
        </div>
        <button
          class="button primary"
          data-part="continue"
          data-testid="continue-in-browser"
        >
          <svg class="icon" viewBox="0 0 24 24">
            <use xlink:href="#icon-monitor" />
          </svg>
          Continue in browser
        </button>
        <button class="button secondary" data-part="open-app">
          <svg class="icon" viewBox="0 0 24 24">
            <use xlink:href="#icon-phone" />
          </svg>
          Open in app
        </button>
        <p class="caption centered" data-part="explanation"></p>
        {{if or .AppStoreURL .PlayStoreURL}}
        <nav class="stores" aria-label="Get the app">
          <p class="caption centered">Don’t have the app?</p>
          <div class="button-row">
            {{if .AppStoreURL}}
            <a class="button compact" href="{{.AppStoreURL}}">App Store</a>
            {{end}} {{if .PlayStoreURL}}
            <a class="button compact" href="{{.PlayStoreURL}}">Google Play</a>
            {{end}}
          </div>
        </nav>
        {{end}}
      </section>
    </template>

    <template id="join-form">
      <form class="card" novalidate autocomplete="off">
        <div>
          <h1>Join session</h1>
          <p class="caption">The host has the code and PIN under Share.</p>
        </div>
        <div
          class="banner"
          role="alert"
          data-part="notice"
          data-testid="join-error"
          hidden
        >
          <svg class="icon" viewBox="0 0 24 24">
            <use xlink:href="#icon-alert" />
          </svg>
          <div>
            <strong data-part="title"></strong>
            <p data-part="message"></p>
          </div>
        </div>
        <div>
          <label class="overline" for="code">Code</label>
          <input
            id="code"
            class="numerals"
            data-part="code"
            aria-describedby="code-error"
            autocapitalize="characters"
            autocorrect="off"
            spellcheck="false"
            enterkeyhint="next"
          />
          <p
            id="code-error"
            class="field-error"
            role="alert"
            data-part="code-error"
          ></p>
        </div>
        <div>
          <label class="overline" for="pin">PIN</label>
          <input
            id="pin"
            type="password"
            data-part="pin"
            aria-describedby="pin-error"
            inputmode="numeric"
            pattern="[0-9]*"
            autocomplete="one-time-code"
            enterkeyhint="go"
          />
          <p
            id="pin-error"
            class="field-error"
            role="alert"
            data-part="pin-error"
          ></p>
        </div>
        <button class="button primary" data-part="submit"></button>
      </form>
    </template>

    <template id="status">
      <section class="card status">
        <div class="icon-tile" data-part="tile">
          <svg class="icon" viewBox="0 0 24 24"><use data-part="icon" /></svg>
        </div>
        <div role="status" data-part="notice">
          <h1 data-part="title"></h1>
          <p class="status-message" data-part="message"></p>
        </div>
        <div class="code-tile">
          <p class="overline">Code</p>
          <p class="numerals" data-part="code"></p>
        </div>
        <button class="button primary" data-part="retry">Try again</button>
        <button class="button secondary" data-part="fullscreen">
          <svg class="icon" viewBox="0 0 24 24">
            <use xlink:href="#icon-fullscreen" />
          </svg>
          <span data-part="label"></span>
        </button>
        <button class="button" data-part="cancel">Use another code</button>
      </section>
    </template>

    <template id="display">
      <main class="display always-dark">
        <div class="stage" data-part="stage" data-testid="stage"></div>
        <div class="controls" data-part="controls" data-testid="stage-controls">
          <div class="toolbar" data-part="toolbar">
            <button class="tool" data-part="fullscreen">
              <svg class="icon" viewBox="0 0 24 24">
                <use xlink:href="#icon-fullscreen" />
              </svg>
              <span data-part="label"></span>
            </button>
            <button class="tool" role="switch" data-part="chime">
              <svg class="icon" viewBox="0 0 24 24">
                <use xlink:href="#icon-bell" />
              </svg>
              Chime
            </button>
            <button class="tool" role="switch" data-part="vibration">
              <svg class="icon" viewBox="0 0 24 24">
                <use xlink:href="#icon-vibrate" />
              </svg>
              Vibrate
            </button>
            <button class="tool" data-part="leave">
              <svg class="icon" viewBox="0 0 24 24">
                <use xlink:href="#icon-leave" />
              </svg>
              Leave
            </button>
          </div>
          <div
            class="card confirmation"
            role="alertdialog"
            aria-labelledby="leave-title"
            data-part="confirmation"
            hidden
          >
            <div class="centered">
              <h1 id="leave-title">Leave this session?</h1>
              <p class="caption">You’ll need the link or PIN to come back.</p>
            </div>
            <div class="button-row">
              <button class="button compact" data-part="stay">Stay</button>
              <button
                class="button compact destructive"
                data-part="confirm-leave"
              >
                Leave
              </button>
            </div>
          </div>
        </div>
      </main>
    </template>

    <template id="sleep-hint">
      <div class="hint always-dark" role="status">
        <p>
          This browser can’t keep the screen awake. Turn off sleep in the
          device’s settings.
        </p>
        <button class="button compact secondary" data-part="dismiss">OK</button>
      </div>
    </template>
  </body>
</html>
