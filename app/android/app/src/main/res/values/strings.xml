<resources>
    <string name="app_name" translatable="false">Belgian Public Transport</string>
    <string name="launcher_name">Transit BE</string>
</resources>
