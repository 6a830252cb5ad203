<resources>
    <string name="app_name">ConnectionHelper</string>
</resources>
