<!-- Written by `npm run brand`. -->
<resources>
  <string name="app_name" formatted="false">Connection Helper</string>
  <string name="asset_statements" formatted="false">[{\"include\":\"https://help.provider.example/.well-known/assetlinks.json\"}]</string>
</resources>
