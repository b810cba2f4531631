<resources>
  <color name="colorAccent">#9DB4FF</color>
</resources>
