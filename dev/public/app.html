<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Peakward</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        display: flex;
        width: 100%;
        height: 100%;
        margin: 0;
        overflow: hidden;
        user-select: none;
      }
      * {
        scrollbar-width: none;
      }
      /* A phone keeps the layout of a covered screen. Without one, a list renders all its rows. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      .browser {
        position: fixed;
        inset: 44px 0 0;
        z-index: 1;
        width: 100%;
        height: calc(100% - 44px);
        border: 0;
        border-radius: 16px 16px 0 0;
        background: #fff;
        box-shadow: 0 0 0 100vh rgb(0 0 0 / 60%);
      }
      #launch {
        position: fixed;
        inset: 0;
        z-index: 1;
        display: grid;
        place-items: center;
        background: #2350e8;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="launch">
      <svg width="180" viewBox="0 0 1024 1024" aria-hidden="true">
        <path
          d="M196 716 372 520l104 100 220-312 132 196"
          fill="none"
          stroke="#fff"
          stroke-width="84"
          stroke-linecap="round"
          stroke-linejoin="round"
        />
      </svg>
    </div>
    <script src="/dev/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
