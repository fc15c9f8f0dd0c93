<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark light" />
    <link rel="icon" href="data:," />
    <title>Chalkline support</title>
    <style>
      :root {
        --background: #14181c;
        --surface: #1e2328;
        --border: rgb(255 255 255 / 8%);
        --text: #e8eaee;
        --secondary-text: #aab3c0;
        --primary: #00e054;
      }
      @media (prefers-color-scheme: light) {
        :root {
          --background: #f5f4f1;
          --surface: #ffffff;
          --border: rgb(0 0 0 / 10%);
          --text: #14181c;
          --secondary-text: #596066;
          --primary: #00752a;
        }
      }
      body {
        max-width: 40rem;
        margin: 0 auto;
        padding: 16px 16px 48px;
        background: var(--background);
        color: var(--text);
        font:
          1rem/1.5 Inter,
          system-ui,
          sans-serif;
      }
      svg {
        display: block;
        border-radius: 16px;
        background: #13261f;
      }
      h1 {
        margin: 24px 0 8px;
        font-size: 1.75rem;
        letter-spacing: -0.02em;
      }
      h2 {
        margin: 32px 0 8px;
        font-size: 1.125rem;
      }
      p {
        margin: 0;
        color: var(--secondary-text);
      }
      strong {
        color: var(--text);
        font-weight: 600;
      }
      .card {
        border: 1px solid var(--border);
        border-radius: 12px;
        background: var(--surface);
      }
      p.card {
        padding: 16px;
      }
      details + details {
        border-top: 1px solid var(--border);
      }
      details p {
        padding: 0 16px 16px;
      }
      summary {
        display: flex;
        justify-content: space-between;
        gap: 16px;
        padding: 14px 16px;
        font-weight: 600;
        cursor: pointer;
      }
      summary::-webkit-details-marker {
        display: none;
      }
      summary::after {
        content: '+';
        color: var(--primary);
      }
      details[open] summary::after {
        content: '−';
      }
    </style>
  </head>
  <body>
    <header>
      <svg viewBox="0 0 360 132" fill="none" aria-hidden="true">
        <g stroke="#fff" stroke-opacity="0.3" stroke-width="1.2">
          <path d="M40 0v132M340 0v132M340 8h-70v116h70M340 38h-25v56h25M340 53h7v26h-7" />
          <path d="M270 40a36 36 0 0 0 0 52" />
          <circle cx="40" cy="66" r="36" />
        </g>
        <g stroke="#2ee876" stroke-width="2.5" stroke-linecap="round" stroke-linejoin="round">
          <path d="M62 104l68-66 66 62 88-66" stroke-dasharray="1 7" />
          <path d="M284 34l50 34m-4-11l4 11-12 1" />
        </g>
        <g fill="#2ee876">
          <circle cx="62" cy="104" r="5" />
          <circle cx="130" cy="38" r="5" />
          <circle cx="196" cy="100" r="5" />
          <circle cx="284" cy="34" r="7" fill="#fff" />
        </g>
      </svg>
      <h1>Chalkline support</h1>
      <p>
        Chalkline gives you live football scores, a match timeline, and chalkboards that plot every shot, pass
        and tackle.
      </p>
    </header>
    <main>
      <h2>Independent and fan-made</h2>
      <p>
        We aren’t tied to any club, league or broadcaster. Subscriptions pay for the match data and keep
        Chalkline going, so thank you if you have one.
      </p>

      <h2>Common questions</h2>
      <div class="card">
        <details>
          <summary>What’s free?</summary>
          <p>
            Scores, the timeline and the shots chalkboard. <strong>Full Access</strong> opens every other
            chalkboard, Compare, Build-ups, Second Screen and sharing. <strong>Patron</strong> is the same,
            with a supporter badge. Both run for a year.
          </p>
        </details>
        <details>
          <summary>How do I get my subscription on a new phone?</summary>
          <p>Tap any locked feature, then <strong>Restore purchases</strong>. You don’t need an account.</p>
        </details>
        <details>
          <summary>The score is ahead of my TV</summary>
          <p>
            Set a <strong>TV delay</strong> of up to two minutes on a live match, and Chalkline holds
            everything back until your picture catches up.
          </p>
        </details>
        <details>
          <summary>Why didn’t I get a goal alert?</summary>
          <p>
            Goal alerts arrive only while Chalkline is open. Kick-off alerts arrive even when it’s closed. For
            both, follow the match and allow notifications in your phone’s settings.
          </p>
        </details>
        <details>
          <summary>Why does a match have no chalkboard?</summary>
          <p>For some competitions we get the score, but not every touch of the ball.</p>
        </details>
        <details>
          <summary>Why did a figure change after full time?</summary>
          <p>Matches are checked after the whistle, and we pass the corrections on.</p>
        </details>
        <details>
          <summary>Does it work without a signal?</summary>
          <p>
            Yes. Any match that you’ve opened stays on your phone, and a subscription works offline for seven
            days.
          </p>
        </details>
      </div>

      <h2>Tell us what you think</h2>
      <p class="card">
        In the app, open <strong>Settings</strong> and tap <strong>Send feedback</strong>. We get your message
        and the app’s version, so add your email address if you’d like a reply.
      </p>
    </main>
  </body>
</html>
