<!-- Written by `npm run brand`. -->
<resources>
  <color name="page">#121212</color>
  <color name="primary">#4a9eff</color>
  <color name="icon_background">#1a73e8</color>
</resources>
