<resources>
  <color name="background">#F9FAF9</color>
  <color name="primary">#047857</color>
</resources>
