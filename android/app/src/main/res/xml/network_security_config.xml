<!-- Written by `npm run brand`. -->
<network-security-config>
  <!-- Android cannot allow an address range, and a router may have any private address. -->
  <base-config cleartextTrafficPermitted="true" />
  <domain-config cleartextTrafficPermitted="false">
    <domain includeSubdomains="true">help.provider.example</domain>
  </domain-config>
  <domain-config cleartextTrafficPermitted="true">
    <domain includeSubdomains="true">probe.provider.example</domain>
  </domain-config>
</network-security-config>
