<resources>
  <color name="splashscreen_background">#2350E8</color>
  <color name="iconBackground">#2350E8</color>
  <color name="colorPrimary">#2350E8</color>
</resources>