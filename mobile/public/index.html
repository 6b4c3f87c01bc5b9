<!doctype html>
<!-- The server fills in the names in double braces: see server/web/sites/pages.js. -->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="{{headerColour}}" />
    <title>{{appName}}</title>
    <link rel="icon" href="data:," />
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
      /* It stands until the app draws. On a good link that is before its words appear. */
      #rescue {
        flex: 1;
        overflow: auto;
        padding: 16px max(16px, 50% - 240px);
        color: #fff;
        font: 1.125rem/1.3 sans-serif;
      }
      #rescue > * {
        animation: appear 1s step-end;
      }
      @keyframes appear {
        from {
          opacity: 0;
        }
      }
      #rescue h1 {
        margin: 0 0 16px;
        font-size: 1.375rem;
      }
      #rescue a,
      #rescue .radio {
        display: block;
        margin: 0 0 12px;
        padding: 10px 16px;
        border: 2px solid #fff;
        border-radius: 10px;
        color: inherit;
        text-decoration: none;
      }
      #rescue a.emergency {
        border-color: #b3121b;
        background: #b3121b;
      }
      #rescue b {
        display: block;
        font-size: 2rem;
      }
      #rescue b.long {
        font-size: 1.375rem;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <main id="rescue" style="background: {{splashColour}}">
        <h1>In distress · <span lang="fr">En détresse</span></h1>
        <p class="radio"><b>VHF 16</b> MAYDAY</p>
        <a class="emergency" href="tel:196">
          <b>196</b> Sea rescue · <span lang="fr">Secours en mer</span> (France)
        </a>
        <a class="emergency" href="tel:112">
          <b>112</b> Emergencies · <span lang="fr">Urgences</span>
        </a>
        <a href="tel:{{deskPhone}}">
          <b class="long">{{deskNumber}}</b> Breakdown or tow ·
          <span lang="fr">Panne ou remorquage</span>
        </a>
        <p>
          {{appName}} is loading.
          <span lang="fr">Chargement en cours.</span>
        </p>
        <noscript>The app needs JavaScript.</noscript>
      </main>
    </div>
  </body>
</html>
