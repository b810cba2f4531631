<resources>
  <color name="splashscreen_background">#2350E8</color>
  <color name="iconBackground">#2350E8</color>
  <color name="colorPrimary">#2350E8</color>
  <!-- Tints the date and time dialogs and the text selection handles, which default to teal. -->
  <color name="colorAccent">#2350E8</color>
</resources>