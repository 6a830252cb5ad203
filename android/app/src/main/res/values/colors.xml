<!-- Written by `npm run brand`. -->
<resources>
  <color name="page">#f8f9fa</color>
  <color name="primary">#1a73e8</color>
  <color name="icon_background">#1a73e8</color>
</resources>
