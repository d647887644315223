<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Hushtape preview</title>
    <link rel="icon" href="data:,">
    <link rel="stylesheet" href="./preview/frame.css">
  </head>
  <body>
    <iframe title="Hushtape" allow="microphone; autoplay"></iframe>
    <aside>
      <h1>Hushtape preview</h1>
      <p>The phone app with this browser's microphone and storage. Reloading the page is like the phone killing the app.</p>
      <p id="note" role="status"></p>
      <form id="launch-controls">
        <fieldset>
          <legend>Restart with</legend>
          <label>Scenario <select name="scenario"><option value="">None (real audio)</option></select></label>
          <label>Ads <select name="adMode"><option value="">Default</option></select></label>
          <label>Text size <select name="textScale"><option value="">100%</option><option value="2">200%</option></select></label>
        </fieldset>
      </form>
      <form id="device-controls">
        <fieldset>
          <legend>Phone</legend>
          <label>In a call <input type="checkbox" name="isInCall"></label>
          <label>Storage almost full <input type="checkbox" name="isStorageLow"></label>
          <label>Microphone denied <input type="checkbox" name="isMicrophoneDenied"></label>
          <label>Fingerprint matches <input type="checkbox" name="isFingerprintAccepted"></label>
          <button type="button" id="background-button">Leave the app for 1 minute</button>
        </fieldset>
      </form>
    </aside>
    <script type="module" src="./preview/frame-entry.js"></script>
  </body>
</html>
