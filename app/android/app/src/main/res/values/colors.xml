<resources>
    <color name="app_background">#F4F3F0</color>
    <color name="icon_background">#0B5FCC</color>
</resources>
