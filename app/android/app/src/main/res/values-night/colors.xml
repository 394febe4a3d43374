<resources>
    <color name="app_background">#11151A</color>
</resources>
